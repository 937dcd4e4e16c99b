import { ExpoSpeechRecognitionModule as Recognizer, useSpeechRecognitionEvent } from 'expo-speech-recognition';
import { useEffect, useRef, useState } from 'react';
import { toast } from '../components';
import { onForeground } from '../navigation/foreground';
import { playback, useNowPlaying } from '../playback/playback';
import { askForMicrophone, isMicrophoneDenied, releaseMicrophone } from './microphone';

const DENIALS = ['not-allowed', 'service-not-allowed'];

/** Listens for one utterance. `onHeard` is given the whole of it so far, each time it grows. */
export function useDictation() {
  const [available, setAvailable] = useState(false);
  const [listening, setListening] = useState(false);
  const hearer = useRef<((utterance: string) => void) | null>(null);

  useEffect(() => {
    const check = async () => setAvailable(Recognizer.isRecognitionAvailable() && !(await isMicrophoneDenied()));
    void check();
    const stopChecking = onForeground(() => void check());
    return () => {
      stopChecking();
      if (hearer.current) Recognizer.abort();
    };
  }, []);

  function deny() {
    setAvailable(false);
    toast('Dictation needs the microphone. You can still type.', 'info');
  }

  function finished() {
    hearer.current = null;
    setListening(false);
  }

  useSpeechRecognitionEvent('result', ({ results: [best] }) => best?.transcript && hearer.current?.(best.transcript));
  useSpeechRecognitionEvent('end', finished);
  useSpeechRecognitionEvent('error', ({ error }) => {
    finished();
    if (DENIALS.includes(error)) deny();
    else if (error !== 'aborted') toast("Didn't catch that. Try again, or type.", 'info');
  });

  async function start(onHeard: (utterance: string) => void) {
    if (!(await askForMicrophone())) return deny();
    // Or the show itself would be transcribed.
    if (useNowPlaying.getState().status !== 'paused') await playback()?.pause();
    // Not a hook, so that it also hears the end when the screen has gone.
    const ending = Recognizer.addListener('end', () => {
      ending.remove();
      releaseMicrophone();
    });
    hearer.current = onHeard;
    setListening(true);
    Recognizer.start({ lang: 'en-US', interimResults: true, addsPunctuation: true });
  }

  /** Stops at once; words still on their way are dropped. */
  function cancel() {
    if (hearer.current) Recognizer.abort();
    finished();
  }

  return { available, listening, start, stop: () => Recognizer.stop(), cancel };
}
