import { confirm, Sheet, SheetRow, toast } from '../components';
import { useDownloadChoice } from '../downloads/choice';
import { deleteEpisode } from '../episodes/actions';
import type { ListedEpisode } from '../episodes/list';
import { playback } from '../playback/playback';
import { usePlace } from '../playback/positions';

interface Props {
  episode: ListedEpisode;
  onClose: () => void;
  onDeleted?: () => void;
}

export function EpisodeMenu({ episode: { id, title, status }, onClose, onDeleted }: Props) {
  const download = useDownloadChoice(id);
  const isPlayed = usePlace(id, (place) => place.completed);
  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };

  async function deleteIfSure() {
    const isSure = await confirm({
      title: 'Delete this episode?',
      body: 'It goes from your Library, your private feed and all your devices. This cannot be undone.',
      confirmLabel: 'Delete',
    });
    if (!isSure || !(await deleteEpisode(id))) return;
    onDeleted?.();
    toast('Episode deleted');
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {status === 'ready' && (
        <>
          <SheetRow
            icon={isPlayed ? 'remove-done' : 'check'}
            label={isPlayed ? 'Mark as unplayed' : 'Mark as played'}
            onPress={closing(() => playback()?.markPlayed(id, !isPlayed))}
          />
          <SheetRow icon={download.icon} label={download.label} onPress={closing(download.onPress)} />
        </>
      )}
      <SheetRow icon="delete-outline" label="Delete episode" onPress={closing(deleteIfSure)} />
    </Sheet>
  );
}
