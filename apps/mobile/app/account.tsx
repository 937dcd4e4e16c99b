export { AccountScreen as default } from '../src/settings/AccountScreen';
