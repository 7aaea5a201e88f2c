import type { Network } from '../../../mobile/src/types/device.types';
import type { RunningPhone } from './runningPhone';

export type Wire = Pick<Network, 'fetch' | 'openSocket'>;

/** A real connection to the server, which airplane mode cuts. */
export const simulateNetwork = (phone: RunningPhone, wire: Wire): Network => {
  const isOnline = (): boolean => phone.isAlive() && !phone.handset().isAirplaneMode;
  return {
    fetch: (url, init) =>
      isOnline() ? wire.fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    openSocket(url, listener) {
      if (!isOnline())
        return { send() {}, close: phone.clock.after(0, () => listener.onClose(undefined)) };
      const socket = wire.openSocket(url, listener);
      const stopWatching = phone.watch(isOnline, () => listener.onClose(undefined));
      return {
        send: socket.send,
        close() {
          stopWatching();
          socket.close();
        },
      };
    },
    onConnectionChange(listener) {
      listener(isOnline());
      return phone.watch(isOnline, listener);
    },
  };
};
