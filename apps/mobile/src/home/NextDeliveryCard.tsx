import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import { Button, Card, Icon, Row, Text, Touchable, useNow } from '../components';
import { generateEpisode } from '../episodes/actions';
import { useEpisodes } from '../episodes/store';
import { useAccount } from '../session/store';
import { outlook, showSettings } from '../show/data';
import { describeDay, describeShow, nextOf, placeOf } from '../show/wording';

export function NextDeliveryCard() {
  const now = useNow();
  const account = useAccount();
  const show = useFresh(showSettings).data;
  const noneUnderWay = useEpisodes((state) => state.episodes.every(({ status }) => status === 'failed'));
  const coming = useFresh(outlook).data;
  const next = coming && nextOf(coming, now);
  const [time, day] = next ? [next.localTime, describeDay(next, coming, now)] : ['--:--', 'Not known yet'];
  return (
    <Card label="Next delivery">
      <Touchable
        namedByText
        label={`Next delivery: ${day} at ${time}. Open Show Settings`}
        onPress={() => router.navigate('/show-settings')}
      >
        <Row>
          <View style={styles.text}>
            <Text variant="display">{time}</Text>
            <Text variant="cardTitle">{day}</Text>
            {show && (
              <Text variant="supporting" color="inkSoft">
                {describeShow(show)}
              </Text>
            )}
            {coming && (
              <Text variant="supporting" color="inkSoft">
                {placeOf(coming.timezone)} time
              </Text>
            )}
          </View>
          <Icon name="chevron-right" label="Show Settings" />
        </Row>
      </Touchable>
      {!account?.firstEpisodeAt && noneUnderWay && (
        <Button label="Generate first episode now" onPress={generateEpisode} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
