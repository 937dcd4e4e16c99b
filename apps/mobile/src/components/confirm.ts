import { create } from 'zustand';

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Draws the confirming button in the accent colour, not as a danger. */
  harmless?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Asks before something that cannot be undone. `Alert.alert` would do nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: null });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
