export { LibraryScreen as default } from '../../src/library/LibraryScreen';
