import { Redirect } from 'expo-router';
import { FIRST_SCREEN, useStage } from '../src/shell/stage';

export default function NotFound() {
  return <Redirect href={FIRST_SCREEN[useStage()]} />;
}
