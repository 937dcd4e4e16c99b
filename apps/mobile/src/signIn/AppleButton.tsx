import { Button } from '../components';

export function AppleButton({ onPress }: { onPress: () => void }) {
  return <Button kind="apple" icon="apple" label="Sign in with Apple" onPress={onPress} />;
}
