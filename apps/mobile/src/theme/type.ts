import type { TextStyle } from 'react-native';

/** One font file per weight: Android does not choose among a family's files by `fontWeight`. */
export const FONT = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
} as const;
export type Weight = keyof typeof FONT;

const face = (fontSize: number, weight: Weight, lineHeight: number) => ({
  fontFamily: FONT[weight],
  fontSize,
  lineHeight,
});

export const TYPE = {
  display: face(32, 700, 40),
  screenTitle: face(22, 700, 28),
  dialogTitle: face(20, 700, 26),
  sheetTitle: face(18, 700, 24),
  listHeading: face(17, 700, 22),
  rowTitle: face(16, 700, 22),
  cardTitle: face(16, 600, 22),
  episodeTitle: face(15, 600, 20),
  button: face(15, 600, 20),
  reading: face(15, 400, 22),
  body: face(14, 400, 20),
  supporting: face(13, 400, 18),
  meta: face(12, 400, 16),
  tabLabel: face(12, 600, 16),
  sectionLabel: { ...face(12, 700, 16), textTransform: 'uppercase', letterSpacing: 0.9 },
  clock: { ...face(11, 400, 14), fontVariant: ['tabular-nums'] },
  badge: { ...face(10, 700, 14), textTransform: 'uppercase', letterSpacing: 0.4 },
} satisfies Record<string, TextStyle>;
export type TypeName = keyof typeof TYPE;
