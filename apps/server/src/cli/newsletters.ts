import type { Item, Scope } from '@daybrief/studio';
import { type Mail, readMail } from '@daybrief/studio/read';
import { messageOf, readInputFile } from './inputs.ts';
import type { ProgressDisplay } from './progress.ts';

/** Saved messages as items. One that cannot be read, or is no newsletter, is named and passed over. */
export async function readNewsletters(files: string[], scope: Scope, progress: ProgressDisplay): Promise<Item[]> {
  const items: Item[] = [];
  for (const file of new Set(files)) {
    try {
      const first = await readMail(await readInputFile(file));
      for (const [index, mail] of [first, ...first.others].entries()) {
        const id = index === 0 ? file : `${file}, message ${index + 1}`;
        if (mail.isVerification) progress.say(`Skipped ${id}: It asks to confirm a subscription.`);
        else if (mail.isTransactional) progress.say(`Skipped ${id}: It is a receipt or an account notice.`);
        else items.push(itemOf(mail, id, scope));
      }
    } catch (error) {
      progress.say(`Skipped ${file}: ${messageOf(error)}`);
    }
  }
  return items;
}

function itemOf({ subject, text, senderName }: Mail, id: string, scope: Scope): Item {
  return { id, kind: 'mail', title: subject, url: null, publishedAt: null, text, sourceTitle: senderName, scope };
}
