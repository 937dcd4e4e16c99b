import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** True once the listener has refused the microphone or speech recognition. Asks nothing. */
export async function isMicrophoneDenied(): Promise<boolean> {
  return (await ExpoSpeechRecognitionModule.getPermissionsAsync()).status === 'denied';
}

export async function askForMicrophone(): Promise<boolean> {
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted;
}

/** On iOS the recogniser leaves the audio session set for a call, which would play the show at a call's quality. */
export function releaseMicrophone(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({ category: 'playback', categoryOptions: [], mode: 'spokenAudio' });
}
