import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { RADIUS, useTheme } from '../theme';

export function AppleButton({ onPress }: { onPress: () => void }) {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      accessibilityRole="button"
      accessibilityLabel="Sign in with Apple"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.button}
      style={{ height: 48 }}
      onPress={onPress}
    />
  );
}
