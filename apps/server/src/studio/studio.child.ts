import { openStudio, type StudioSettings } from '@daybrief/studio';

export default function openStudioCalls(settings: StudioSettings, onWarning: (message: string) => void) {
  return openStudio({ ...settings, onWarning });
}
