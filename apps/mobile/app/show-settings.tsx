export { ShowSettingsScreen as default } from '../src/show/ShowSettingsScreen';
