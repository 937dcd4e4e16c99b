import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SPACE } from '../theme';

interface Props {
  gap?: keyof typeof SPACE;
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'md', wrap, style, children }: Props) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[gap],
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]}>{children}</View>;
}
