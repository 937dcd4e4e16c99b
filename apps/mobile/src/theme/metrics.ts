import type { ViewStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  badge: 4,
  segment: 10,
  field: 12,
  button: 14,
  tile: 16,
  card: 20,
  dialog: 24,
  round: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const TABLET_WIDTH = 600;

/** The layout is one centred column at every window size. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: TABLET_WIDTH, alignSelf: 'center' };

export const CENTERED: ViewStyle = { alignItems: 'center', justifyContent: 'center' };

export const SHADOW: ViewStyle = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.2)' };
