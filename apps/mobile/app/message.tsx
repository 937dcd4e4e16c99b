export { MessageScreen as default } from '../src/newsletters/MessageScreen';
