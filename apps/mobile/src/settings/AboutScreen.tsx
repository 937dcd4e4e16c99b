import { Image, StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { Button, Card, CopyRow, Row, Screen, Scroll, Text } from '../components';
import { serverUrl } from '../network/server';
import { RADIUS } from '../theme';
import { openLegalPage } from './legalPages';

export const VERSION = `Version ${appConfig.expo.version}`;

export function AboutScreen() {
  return (
    <Screen title="About" leading="back">
      <Scroll>
        <Row gap="lg">
          <Image
            aria-hidden
            accessibilityIgnoresInvertColors
            source={require('../../assets/icon.png')}
            style={styles.mark}
          />
          <View style={styles.name}>
            <Text role="heading" variant="screenTitle">
              Daybrief
            </Text>
            <Text color="inkSoft">{VERSION}</Text>
          </View>
        </Row>
        <Card label="How your show is made">
          <Text variant="reading">
            Your server reads your sources, writes a script and voices it with open models. Nothing goes to an AI
            service.
          </Text>
          <Text variant="reading">
            Software can get a story wrong, so every episode's show notes link to what it was made from.
          </Text>
          <Text color="inkSoft">The voices are synthetic, from the Kokoro model. The typeface is Inter.</Text>
        </Card>
        <Card label="Your server">
          <CopyRow name="server address" value={serverUrl() ?? ''} />
          <Button kind="secondary" icon="open-in-new" label="Privacy" onPress={() => openLegalPage('privacy')} />
          <Button kind="secondary" icon="open-in-new" label="Terms of use" onPress={() => openLegalPage('terms')} />
        </Card>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { width: 64, height: 64, borderRadius: RADIUS.card },
  name: { flex: 1 },
});
