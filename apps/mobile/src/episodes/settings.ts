import { z } from 'zod';
import { storedState } from '../storage/storedState';

const schema = z.object({ hidePlayed: z.boolean(), playNext: z.boolean() });

/** How this device lists and plays episodes. */
export const useListeningSettings = storedState('device', 'listening', schema, { hidePlayed: false, playNext: false });
