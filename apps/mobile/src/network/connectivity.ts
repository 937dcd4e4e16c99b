import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { serverUrl, useChosenServer } from './server';

interface Connectivity {
  /** The device has a network. */
  connected: boolean;
  /** It has a network and the server has not failed its last probe. */
  online: boolean;
  /** Mobile data, or a network that the system marks as costly. */
  metered: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ connected: true, online: true, metered: true }));

export const useOnline = (): boolean => useConnectivity((state) => state.online);

export function onReconnect(handler: () => void): () => void {
  return useConnectivity.subscribe((now, before) => {
    if (now.online && !before.online) handler();
  });
}

/** iOS reports no change of network to an app in the background, so it has to be asked. */
export async function refreshConnectivity(): Promise<void> {
  await NetInfo.refresh().catch(console.warn);
}

function watch(): void {
  const server = serverUrl();
  // By default the library probes a third party. Configuring it also drops its listeners.
  NetInfo.configure({
    reachabilityUrl: `${server}/health/api`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShouldRun: () => server !== null,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable, details }) => {
    const connected = isConnected !== false;
    useConnectivity.setState({
      connected,
      online: connected && (server === null || isInternetReachable !== false),
      metered: type === 'cellular' || details?.isConnectionExpensive === true,
    });
  });
}

watch();
useChosenServer.subscribe(watch);
