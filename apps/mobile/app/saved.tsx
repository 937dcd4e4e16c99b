export { SavedScreen as default } from '../src/saved/SavedScreen';
