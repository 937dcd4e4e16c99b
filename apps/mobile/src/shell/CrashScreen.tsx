import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState, Screen } from '../components';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Screen title="Daybrief">
      <EmptyState
        icon="error-outline"
        title="Something went wrong"
        body="Your episodes and your place in them are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
