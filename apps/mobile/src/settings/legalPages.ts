import { useConnectivity } from '../api/connectivity';
import { OFFLINE_MESSAGE } from '../api/error';
import { serverUrl } from '../api/server';
import { openPage, toast } from '../components';

/** They are the server's own pages, since its operator is the one who holds the data. */
export function openLegalPage(page: 'privacy' | 'terms'): void {
  if (useConnectivity.getState().online) openPage(`${serverUrl()}/${page}`);
  else toast(OFFLINE_MESSAGE, 'error');
}
