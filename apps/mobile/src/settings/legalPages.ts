import { openPage, toast } from '../components';
import { useConnectivity } from '../network/connectivity';
import { OFFLINE_MESSAGE } from '../network/error';
import { serverUrl } from '../network/server';

/** They are the server's own pages, since its operator is the one who holds the data. */
export function openLegalPage(page: 'privacy' | 'terms'): void {
  if (useConnectivity.getState().online) openPage(`${serverUrl()}/${page}`);
  else toast(OFFLINE_MESSAGE, 'error');
}
