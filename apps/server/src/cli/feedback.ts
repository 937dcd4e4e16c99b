import { readConfig } from '../config/config.ts';
import { askServer } from '../operator/ask.ts';

/** As JSON, which escapes the control characters that a listener could aim at the operator's terminal. */
export async function printFeedback(flags: { count: string }): Promise<void> {
  const count = Number(flags.count);
  if (!Number.isSafeInteger(count) || count < 1) throw new Error('--count must be a whole number above 0.');
  const entries = await askServer(readConfig(process.env).dataDir, 'feedback', count);
  console.log(JSON.stringify(entries, null, 2));
}
