export { SourcesScreen as default } from '../../src/sources/SourcesScreen';
