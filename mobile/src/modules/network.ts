import type NetInfo from '@react-native-community/netinfo';
import type { Device, Network } from '../types/device.types';

interface Libraries {
  netInfo: typeof NetInfo;
  fetch: Network['fetch'];
  WebSocket: typeof WebSocket;
}

export const openSocketWith =
  (WebSocket: Libraries['WebSocket']): Network['openSocket'] =>
  (url, listener) => {
    const socket = new WebSocket(url);
    let isWanted = true;
    // Android ignores a close while connecting, and opens the socket all the same.
    socket.onopen = () => (isWanted ? listener.onOpen() : socket.close());
    socket.onmessage = ({ data }) => isWanted && listener.onMessage(String(data));
    socket.onclose = ({ code }) => listener.onClose(code);
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close() {
        isWanted = false;
        socket.close();
      },
    };
  };

export const createNetwork = (
  { netInfo, fetch, WebSocket }: Libraries,
  { serverUrl }: Pick<Device, 'serverUrl'>,
): Network => {
  // Before any listener, or an iPhone would probe a Google host every minute.
  netInfo.configure({ reachabilityUrl: `${serverUrl}/health/reachable` });

  return {
    fetch,
    openSocket: openSocketWith(WebSocket),
    // Either is null until it is known, and the unknown is worth a try.
    onConnectionChange: listener =>
      netInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
