import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '../components/DialogHost';
import { ToastHost } from '../components/ToastHost';
import { useTheme, useThemeChoice } from '../theme';

/** What surrounds every screen: the theme as the system and the navigator need it, dialogs and toasts. */
export function Shell({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const choice = useThemeChoice((state) => state.choice);

  // Keyboards, pickers and scroll bars are drawn by the system, which must be told.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(colors.page);
  }, [choice, scheme, colors]);

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
        <DialogHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
