import { readConfig } from '../config/config.ts';
import { askServer } from '../operator/ask.ts';

const HOURS_IN_A_YEAR = 8760;

export async function printDeliveries(flags: { hours: string }): Promise<void> {
  const hours = Number(flags.hours);
  if (!(hours > 0 && hours <= HOURS_IN_A_YEAR)) throw new Error(`--hours must be from 1 to ${HOURS_IN_A_YEAR}.`);
  console.log(JSON.stringify(await askServer(readConfig(process.env).dataDir, 'deliveries', hours), null, 2));
}
