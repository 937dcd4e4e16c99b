import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, FONT, TYPE, type TypeName, useTheme, type Weight } from '../theme';

interface Props extends TextProps {
  variant?: TypeName;
  color?: ColorName;
  weight?: Weight;
  center?: boolean;
  /** Takes the rest of a row, and wraps inside it. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'ink', weight, center, grow, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        TYPE[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT[weight] },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
