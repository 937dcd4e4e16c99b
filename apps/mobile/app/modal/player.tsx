export { PlayerScreen as default } from '../../src/player/PlayerScreen';
