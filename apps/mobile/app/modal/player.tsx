export { PlayerScreen as default } from '../../src/audio/player/PlayerScreen';
