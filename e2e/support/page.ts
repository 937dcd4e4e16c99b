import { setTimeout as delay } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** Controls are found as a screen reader finds them: by role and whole name. */
export const control = (within: Page | Locator, role: Role, name: Name) =>
  within.getByRole(role, { name, exact: true });

export const press = (within: Page | Locator, name: Name) => control(within, 'button', name).click();

export const openTab = (page: Page, name: string) => control(page, 'tab', name).click();

export const answerDialog = (page: Page, name: string) => press(page.getByRole('dialog'), name);

export const seeText = (page: Page, text: Name) => page.getByText(text).filter({ visible: true }).first().waitFor();

export const seeHeading = (page: Page, name: Name) => control(page, 'heading', name).waitFor();

export const seeToast = (page: Page, hasText: Name) => page.getByRole('alert').filter({ hasText }).first().waitFor();

export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Drags a slider's thumb to a fraction of its track. */
export async function dragSlider(page: Page, name: string, fraction: number): Promise<void> {
  const slider = control(page, 'slider', name);
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) throw new Error(`The slider "${name}" is not on screen`);
  await page.mouse.down();
  await page.mouse.move(box.x + (box.width - 1) * fraction, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Runs `check` until it stops throwing. */
export async function eventually<Result>(check: () => Promise<Result>, patienceMs = 30_000): Promise<Result> {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(100);
    }
  }
}
