import { confirm, type IconName } from '../components';
import { downloadByHand, removeDownload } from './actions';
import { useDownloadState } from './store';

async function removeIfSure(episodeId: string) {
  const isSure = await confirm({
    title: 'Remove this download?',
    body: 'The episode stays in your Library, and needs a connection to play.',
    confirmLabel: 'Remove',
  });
  if (isSure) await removeDownload(episodeId);
}

const CHOICES = {
  none: { icon: 'file-download', label: 'Download', act: downloadByHand },
  downloading: { icon: 'close', label: 'Cancel download', act: removeDownload },
  done: { icon: 'file-download-done', label: 'Remove download', act: removeIfSure },
  failed: { icon: 'refresh', label: 'Retry download', act: downloadByHand },
} satisfies Record<string, { icon: IconName; label: string; act(episodeId: string): unknown }>;

/** The one thing that can be done with an episode's download now. */
export function useDownloadChoice(episodeId: string) {
  const stored = useDownloadState(episodeId);
  const state = stored === undefined || stored === 'removed' ? 'none' : stored;
  const { icon, label, act } = CHOICES[state];
  return { state, icon, label, onPress: () => void act(episodeId) };
}
