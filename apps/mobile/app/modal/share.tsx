export { ShareScreen as default } from '../../src/share/ShareScreen';
