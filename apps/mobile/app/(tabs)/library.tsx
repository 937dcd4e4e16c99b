export { LibraryScreen as default } from '../../src/episodes/LibraryScreen';
