import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../src/services';
import { useSharing } from '../src/share/useSharing';
import { Shell } from '../src/shell/Shell';
import { useStage } from '../src/shell/stage';
import { listenForSignInLinks } from '../src/signIn/arrivingLink';
import { useFontsSettled } from '../src/theme/fonts';

export { CrashScreen as ErrorBoundary } from '../src/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();
listenForSignInLinks();

export default function RootLayout() {
  const settled = useFontsSettled();
  useEffect(() => {
    if (settled) void SplashScreen.hideAsync();
  }, [settled]);
  if (!settled) return null;
  return (
    <Shell>
      <Screens />
    </Shell>
  );
}

const MODAL = { presentation: 'modal' } as const;

/** A screen that the listener's stage does not allow gives way to the first one that it does. */
function Screens() {
  const stage = useStage();
  useServices(stage === 'listening');
  useSharing(stage === 'listening');
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'listening'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="show-settings" />
        <Stack.Screen name="account" />
        <Stack.Screen name="about" />
        <Stack.Screen name="message" />
        <Stack.Screen name="playback" />
        <Stack.Screen name="downloads" />
        <Stack.Screen name="choices" />
        <Stack.Screen name="saved" />
        <Stack.Screen name="search" />
        <Stack.Screen name="modal/player" options={MODAL} />
        <Stack.Screen name="modal/share" options={MODAL} />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'signedOut'}>
        <Stack.Screen name="modal/upgrade" options={MODAL} />
        <Stack.Screen name="modal/import" options={MODAL} />
      </Stack.Protected>
    </Stack>
  );
}
