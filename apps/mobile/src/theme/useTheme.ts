import { StyleSheet, useColorScheme } from 'react-native';
import { z } from 'zod';
import { storedState } from '../storage/storedState';
import { COLORS, type Colors, type Scheme } from './colors';

const choiceSchema = z.enum(['system', 'light', 'dark']);
export type ThemeChoice = z.infer<typeof choiceSchema>;

export const useThemeChoice = storedState('device', 'theme', z.object({ choice: choiceSchema }), { choice: 'system' });

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useThemeChoice((state) => state.choice);
  const scheme = choice === 'system' ? system : choice;
  return { scheme, colors: COLORS[scheme] };
}

/** Builds a style sheet for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (colors: Colors) => Sheet) {
  const sheets = { light: StyleSheet.create(build(COLORS.light)), dark: StyleSheet.create(build(COLORS.dark)) };
  // biome-ignore lint/correctness/noComponentHookFactories: called once per module, so each hook keeps its identity
  return function useStyles(): Sheet {
    return sheets[useTheme().scheme];
  };
}
