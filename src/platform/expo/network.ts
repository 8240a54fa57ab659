import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/platform/PlatformServices';

export function createNetwork(): Network {
  // The reachability probe polls a third party by default. The app needs only the system's connection state:
  // each request reports an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    // isConnected is null while the state is unknown, which must not block requests.
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
