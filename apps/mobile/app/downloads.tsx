export { DownloadsScreen as default } from '../src/downloads/DownloadsScreen';
