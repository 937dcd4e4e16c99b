import { offersSchema } from '@daybrief/contract';
import { z } from 'zod';
import { storedState } from '../storage/storedState';

/** What the last feedback seemed to ask for, until the listener takes it or turns it down. */
export const useOffers = storedState('account', 'offers', z.object({ offers: offersSchema }), { offers: [] });
