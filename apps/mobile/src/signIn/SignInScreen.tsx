import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFresh } from '../api/resource';
import { serverInfo } from '../api/serverInfo';
import { Button, FieldError, KeyboardAware, OfflineBanner, Scroll, Spinner, Text } from '../components';
import { serverUrl } from '../network/server';
import { CENTERED, COLUMN, RADIUS, SPACE } from '../theme';
import { AppleButton } from './AppleButton';
import { offersApple } from './apple';
import { useArrivingLink } from './arrivingLink';
import { LinkForm } from './LinkForm';
import { signInByLink, signInWithApple, useSignIn } from './signIn';

export function SignInScreen() {
  const link = useArrivingLink((state) => state.link);
  useEffect(() => {
    if (!link) return;
    useArrivingLink.setState({ link: null });
    void signInByLink(link);
  }, [link]);

  return (
    <KeyboardAware>
      <SafeAreaView style={styles.page}>
        <OfflineBanner />
        <Scroll>
          <View style={styles.hero}>
            <Image
              aria-hidden
              accessibilityIgnoresInvertColors
              source={require('../../assets/icon.png')}
              style={styles.mark}
            />
            <Text role="heading" variant="display">
              Daybrief
            </Text>
            <Text variant="reading" color="inkSoft" center style={styles.promise}>
              What you already read, as a radio show that's waiting each morning.
            </Text>
          </View>
          <WayIn />
        </Scroll>
      </SafeAreaView>
    </KeyboardAware>
  );
}

function WayIn() {
  const { data: server, failed, retry } = useFresh(serverInfo);
  const { busy, cause } = useSignIn();
  if (server && offersApple(server)) {
    return (
      <View style={styles.actions}>
        <FieldError message={cause} />
        {busy ? <Spinner label="Signing in" /> : <AppleButton onPress={() => void signInWithApple(server)} />}
      </View>
    );
  }
  if (!server && !failed) return <Spinner />;
  return (
    <>
      <LinkForm />
      {!server && serverUrl() && <Button kind="plain" label="Try the server again" onPress={retry} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { ...COLUMN, flex: 1 },
  hero: { ...CENTERED, flexGrow: 1, gap: SPACE.sm, paddingVertical: SPACE.xxxl },
  mark: { width: 64, height: 64, borderRadius: RADIUS.card, marginBottom: SPACE.sm },
  promise: { maxWidth: 280 },
  actions: { minHeight: 48, justifyContent: 'center', gap: SPACE.md, marginBottom: SPACE.lg },
});
