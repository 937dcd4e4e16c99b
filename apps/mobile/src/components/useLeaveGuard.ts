import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useLeave } from '../navigation/useLeave';
import { confirm, useQuestion } from '.';

/** Asks before unsaved changes are lost. Returns the way to leave without being asked, for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const leave = useLeave();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Discard changes?',
      body: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    // The save may have ended while the question was up, and then there is nothing left to discard.
    useQuestion.getState().open?.answer(false);
    saved.current = true;
    leave();
  };
}
