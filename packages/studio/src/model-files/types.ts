/** One file of a repository on the model hub. */
export interface ModelFile {
  repo: string;
  path: string;
  /** A commit of the repository that is known to hold this very file. */
  revision?: string;
  sha256?: string;
  bytes?: number;
}

export interface ModelOptions {
  modelsDir: string;
  onDownload?: (download: { name: string; doneBytes: number; totalBytes: number }) => void;
  signal?: AbortSignal;
}
