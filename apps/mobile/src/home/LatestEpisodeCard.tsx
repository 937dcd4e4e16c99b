import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Artwork, Card, Row, Text } from '../components';
import { shortDate } from '../episodes/format';
import { useEpisodes } from '../episodes/store';
import { EpisodeBody } from '../library/EpisodeBody';
import { EpisodeAction, EpisodeProgress, FailureReason, LengthAndMarks, StatusBadge } from '../library/episodeParts';
import { SPACE } from '../theme';

export function LatestEpisodeCard() {
  const episode = useEpisodes(({ episodes }) => episodes[0]);
  const isNarrow = useWindowDimensions().width < 360;
  if (!episode) return null;
  return (
    <Card label="Latest episode">
      <EpisodeBody episode={episode} style={styles.body}>
        <Artwork date={episode.date} size={isNarrow ? 72 : 100} />
        <View style={styles.text}>
          <Text variant="meta" color="inkSoft">
            {shortDate(episode.date)}
          </Text>
          <Text variant="cardTitle" numberOfLines={3}>
            {episode.title}
          </Text>
        </View>
      </EpisodeBody>
      <FailureReason episode={episode} />
      <Row gap="lg">
        <View style={styles.status}>
          <Row gap="sm" wrap>
            <StatusBadge episode={episode} />
            <LengthAndMarks episode={episode} />
          </Row>
          <EpisodeProgress episode={episode} />
        </View>
        <EpisodeAction episode={episode} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  text: { flex: 1, gap: SPACE.xs },
  status: { flex: 1, gap: SPACE.sm },
});
