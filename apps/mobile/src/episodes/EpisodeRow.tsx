import { memo } from 'react';
import { View } from 'react-native';
import { Row, Text } from '../components';
import { SPACE, themedStyles } from '../theme';
import { EpisodeBody, useIsOutOfReach } from './EpisodeBody';
import { shortDate } from './format';
import type { ListedEpisode } from './merge';
import { EpisodeAction, EpisodeProgress, FailureReason, LengthAndMarks, StatusBadge } from './parts';

interface Props {
  episode: ListedEpisode;
  onHold: (episode: ListedEpisode) => void;
}

export const EpisodeRow = memo(function EpisodeRow({ episode, onHold }: Props) {
  const styles = useStyles();
  const isOutOfReach = useIsOutOfReach(episode);
  return (
    <View style={styles.rule}>
      <Row style={[styles.row, isOutOfReach && styles.dimmed]}>
        <EpisodeBody episode={episode} onLongPress={() => onHold(episode)} style={styles.body}>
          <Text variant="episodeTitle" numberOfLines={2}>
            {episode.title}
          </Text>
          <FailureReason episode={episode} />
          <EpisodeProgress episode={episode} />
          <Row gap="sm" wrap>
            <StatusBadge episode={episode} />
            <Text variant="meta" color="inkSoft" style={styles.date}>
              {shortDate(episode.date)}
            </Text>
            <LengthAndMarks episode={episode} />
          </Row>
        </EpisodeBody>
        <EpisodeAction episode={episode} />
      </Row>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.rule },
  row: { paddingRight: SPACE.lg },
  dimmed: { opacity: 0.5 },
  body: { flex: 1, gap: SPACE.sm, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
  date: { flexGrow: 1 },
}));
