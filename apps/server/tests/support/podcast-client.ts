import { execFileSync, spawnSync } from 'node:child_process';

const PYTHON = '/usr/bin/python3';
const PARSE_EACH = `
import io, json, sys, podcastparser
feeds = json.loads(sys.stdin.buffer.read())
print(json.dumps([podcastparser.parse('http://localhost/feed.xml', io.BytesIO(feed.encode())) for feed in feeds]))`;

export interface Podcast {
  title: string;
  cover_url: string;
  episodes: {
    guid: string;
    title: string;
    description_html?: string;
    total_time: number;
    enclosures: { url: string; file_size: number; mime_type: string }[];
    chapters?: { start: number; title: string }[];
  }[];
}

const isInstalled = spawnSync(PYTHON, ['-c', 'import podcastparser']).status === 0;

/** Test options. In CI a missing parser is a failure. */
export const needsPodcastClient = { skip: !isInstalled && !process.env.CI && 'python3-podcastparser is not installed' };

/** Reads feeds with gPodder's parser, which throws on XML that is not well formed. */
export function readAsPodcastClient(feeds: string[]): Podcast[] {
  const input = JSON.stringify(feeds);
  return JSON.parse(
    execFileSync(PYTHON, ['-c', PARSE_EACH], { input, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26 }),
  );
}
