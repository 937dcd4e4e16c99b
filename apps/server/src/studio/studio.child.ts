import { openStudio, type StudioSettings } from '@daybrief/studio';

export default function openStudioCalls(settings: StudioSettings, _onWarning: (message: string) => void) {
  return openStudio(settings);
}
