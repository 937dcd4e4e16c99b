import type { Page } from 'playwright-core';
import { answerDialog, press } from './page.ts';

export const feedbackBox = (page: Page) => page.getByLabel('What would make your show better?');

/** From a screen that has the button: Account or Onboarding. */
export async function signOut(page: Page): Promise<void> {
  await press(page, 'Sign out');
  await answerDialog(page, 'Sign out');
}
