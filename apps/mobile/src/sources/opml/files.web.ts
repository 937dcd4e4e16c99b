import { EXPORT_NAME, type OpmlFiles } from './types';

export const opmlFiles: OpmlFiles = {
  // The picker gives a data address.
  read: async ({ base64 = '' }) => base64.split(',')[1] ?? '',
  async offer(opml) {
    const href = `data:text/x-opml;charset=utf-8,${encodeURIComponent(opml)}`;
    Object.assign(document.createElement('a'), { href, download: EXPORT_NAME }).click();
  },
};
