import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FONT, RADIUS, SPACE, themedStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** A search field shows its icon in place of a visible label. */
  icon?: IconName;
  error?: string | null;
  trailing?: ReactNode;
}

/** The keyboard settings for a field that takes a web address. */
export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
} as const;

export function Field({ label, icon, error, trailing, ...input }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="supporting" weight={500} color="inkSoft">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          {...input}
          aria-label={label}
          placeholderTextColor={colors.inkSoft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="supporting" color="danger">
      {message}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box shows focus, so the browser's own outline is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONT[400],
    fontSize: 15,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 220, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
