import type { EpisodeStatus } from '@daybrief/contract';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Icon, IconButton, ProgressBar, Row, Spinner, Text } from '../components';
import { downloadByHand } from '../downloads/actions';
import { useDownloadState } from '../downloads/store';
import { retryEpisode } from '../episodes/actions';
import { minutes } from '../episodes/format';
import { isBeingMade, type ListedEpisode } from '../episodes/list';
import { usePlace } from '../playback/positions';
import { PlayButton } from '../player/buttons';
import { CENTERED, TOUCH_TARGET, useTheme } from '../theme';

type Props = { episode: ListedEpisode };

const STATUS_LABELS: Record<EpisodeStatus, string> = {
  queued: 'Queued',
  fetching: 'Fetching',
  scripting: 'Scripting',
  rendering: 'Rendering',
  ready: 'Ready',
  failed: 'Failed',
};

export function StatusBadge({ episode: { status } }: Props) {
  const settledKind = status === 'ready' ? 'accent' : 'danger';
  const isSettled = status === 'ready' || status === 'failed';
  return <Badge label={STATUS_LABELS[status]} kind={isSettled ? settledKind : 'tint'} />;
}

/** Only the row whose position moves is redrawn. */
function useProgress({ id, durationSec }: ListedEpisode) {
  const heardSec = usePlace(id, ({ positionSec }) => Math.floor(positionSec));
  const isPlayed = usePlace(id, (place) => place.completed);
  const isStarted = heardSec > 0 && heardSec < durationSec;
  return { isPlayed, isStarted, fraction: heardSec / durationSec, leftSec: durationSec - heardSec };
}

export function EpisodeProgress({ episode }: Props) {
  const { isStarted, fraction } = useProgress(episode);
  if (episode.progress) return <ProgressBar label="Made so far" fraction={episode.progress.share} />;
  return isStarted ? <ProgressBar label="Played so far" fraction={fraction} /> : null;
}

/** The length, or what is left of it, and the marks for played and downloaded. */
export function LengthAndMarks({ episode }: Props) {
  const { isPlayed, isStarted, leftSec } = useProgress(episode);
  const download = useDownloadState(episode.id);
  if (episode.progress) {
    return (
      <Text variant="meta" color="inkSoft">
        About {minutes(episode.progress.secondsLeft)} left
      </Text>
    );
  }
  if (episode.status !== 'ready') return null;
  return (
    <Row gap="xs">
      <Text variant="meta" color="inkSoft">
        {isStarted ? `${minutes(leftSec)} left` : minutes(episode.durationSec)}
      </Text>
      {isPlayed && <Icon name="check" label="Played" size={16} color="good" />}
      {download === 'done' && <Icon name="file-download" label="Downloaded" size={16} color="accent" />}
      {download === 'downloading' && (
        <View style={styles.smallSpinner}>
          <Spinner label="Downloading" />
        </View>
      )}
    </Row>
  );
}

/** Everything that a row shows, for a screen reader. */
export function useEpisodeLabel(episode: ListedEpisode, date: string): string {
  const { isPlayed, isStarted, leftSec } = useProgress(episode);
  const isDownloaded = useDownloadState(episode.id) === 'done';
  const length = isStarted ? `${minutes(leftSec)} left` : minutes(episode.durationSec);
  const facts =
    episode.status === 'ready' ? [length, isPlayed && 'played', isDownloaded && 'downloaded'] : [episode.failureReason];
  return [episode.title, date, STATUS_LABELS[episode.status], ...facts].filter(Boolean).join(', ');
}

export function FailureReason({ episode }: Props) {
  if (episode.status !== 'failed') return null;
  return (
    <Text variant="supporting" color="danger">
      {episode.failureReason}
      {episode.retriesLeft <= 0 && ' No retries are left.'}
    </Text>
  );
}

/** Play, a spinner while the episode is made, or Retry. */
export function EpisodeAction({ episode }: Props) {
  const { accent, accentInk } = useTheme().colors;
  const hasFailedDownload = useDownloadState(episode.id) === 'failed';
  if (isBeingMade(episode)) {
    return (
      <View style={styles.action}>
        <Spinner label="Making the episode" />
      </View>
    );
  }
  if (episode.status === 'failed') {
    return (
      episode.retriesLeft > 0 && <Button kind="secondary" label="Retry" onPress={() => retryEpisode(episode.id)} />
    );
  }
  return (
    <Row gap="xs">
      {hasFailedDownload && (
        <IconButton icon="refresh" color="danger" label="Retry download" onPress={() => downloadByHand(episode.id)} />
      )}
      <PlayButton episode={episode} size={40} iconSize={24} fill={accent} ink={accentInk} named />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET },
  smallSpinner: { ...CENTERED, width: 16, height: 16, transform: [{ scale: 0.65 }] },
});
