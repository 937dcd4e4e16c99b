export { PlaybackScreen as default } from '../src/settings/PlaybackScreen';
