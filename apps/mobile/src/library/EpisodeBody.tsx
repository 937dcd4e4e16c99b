import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from '../components';
import { useDownloadState } from '../downloads/store';
import { longDate } from '../episodes/format';
import type { ListedEpisode } from '../episodes/list';
import { useConnectivity } from '../network/connectivity';
import { checkPlayable, openPlayer } from '../playback/controls';
import { useEpisodeLabel } from './episodeParts';

interface Props {
  episode: ListedEpisode;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a row or card that opens the Player, once the episode is ready. */
export function EpisodeBody({ episode, onLongPress, style, children }: Props) {
  const label = useEpisodeLabel(episode, longDate(episode.date));
  if (episode.status !== 'ready') return <View style={style}>{children}</View>;
  return (
    <Touchable
      label={label}
      namedByText
      onPress={() => checkPlayable(episode.id) && openPlayer(episode.id)}
      onLongPress={onLongPress}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function useIsOutOfReach({ id, status }: ListedEpisode): boolean {
  const isConnected = useConnectivity((state) => state.connected);
  return useDownloadState(id) !== 'done' && !isConnected && status === 'ready';
}
