import type { Config } from '../config/config.ts';
import { originForOtherDevices } from '../http/origin.ts';

export const feedAddress = (config: Config, origin: string, feedToken: string) =>
  `${originForOtherDevices(config, origin)}/feed/${feedToken}.xml`;
