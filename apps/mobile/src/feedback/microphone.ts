import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

/** True once the listener has refused the microphone or speech recognition. Asks nothing. */
export async function isMicrophoneDenied(): Promise<boolean> {
  return (await ExpoSpeechRecognitionModule.getPermissionsAsync()).status === 'denied';
}

export async function askForMicrophone(): Promise<boolean> {
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted;
}
