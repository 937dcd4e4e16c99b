export { ImportScreen as default } from '../../src/sources/opml/ImportScreen';
