export { AboutScreen as default } from '../src/settings/AboutScreen';
