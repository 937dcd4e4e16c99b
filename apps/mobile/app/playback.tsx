export { PlaybackScreen as default } from '../src/audio/PlaybackScreen';
