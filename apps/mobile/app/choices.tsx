export { ChoicesScreen as default } from '../src/steering/ChoicesScreen';
