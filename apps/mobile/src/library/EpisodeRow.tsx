import { memo } from 'react';
import { View } from 'react-native';
import { IconButton, Row, Text } from '../components';
import { shortDate } from '../episodes/format';
import { isBeingMade, type ListedEpisode } from '../episodes/list';
import { SPACE, TOUCH_TARGET, themedStyles } from '../theme';
import { EpisodeBody, useIsOutOfReach } from './EpisodeBody';
import { EpisodeAction, EpisodeProgress, FailureReason, LengthAndMarks, StatusBadge } from './episodeParts';

interface Props {
  episode: ListedEpisode;
  onMenu: (episode: ListedEpisode) => void;
}

export const EpisodeRow = memo(function EpisodeRow({ episode, onMenu }: Props) {
  const styles = useStyles();
  const isOutOfReach = useIsOutOfReach(episode);
  return (
    <View style={styles.rule}>
      <Row style={isOutOfReach && styles.dimmed}>
        <EpisodeBody episode={episode} onLongPress={() => onMenu(episode)} style={styles.body}>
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
        <View style={styles.actions}>
          <EpisodeAction episode={episode} />
          {isBeingMade(episode) ? (
            <View style={styles.noMenu} />
          ) : (
            <IconButton icon="more-vert" label={`Options for ${episode.title}`} onPress={() => onMenu(episode)} />
          )}
        </View>
      </Row>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.rule },
  actions: { flexDirection: 'row', alignItems: 'center' },
  noMenu: { width: TOUCH_TARGET },
  dimmed: { opacity: 0.5 },
  body: { flex: 1, gap: SPACE.sm, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
  date: { flexGrow: 1 },
}));
