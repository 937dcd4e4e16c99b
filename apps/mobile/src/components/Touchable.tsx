import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  label: string;
  /** For a row of several lines. A browser then names it by the words that it shows, as voice control expects. */
  namedByText?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped is one of these, so it has a role, a label and a pressed look. */
export function Touchable({ label, namedByText, role = 'button', disabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={namedByText && Platform.OS === 'web' ? undefined : label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
    />
  );
}
