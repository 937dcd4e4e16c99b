import type { ShowDraft } from '@daybrief/contract';
import { resource } from '../api/resource';

export const showSettings = resource('getShowSettings');
export const outlook = resource('getOutlook');
export const timeZones = resource('listTimeZones');
export const voices = resource('listVoices');

/** What each card of the show's form is given. */
export interface ShowCardProps {
  show: ShowDraft;
  onChange: (show: ShowDraft) => void;
}
