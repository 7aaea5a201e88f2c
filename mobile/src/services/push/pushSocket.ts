import {
  DURATIONS,
  SOCKET_SIGNED_OUT,
  repeatEvery,
  stopAll,
  type PhoneMessage,
  type Stop,
} from '@earshot/protocol';
import type { Device } from '../../types/device.types';
import { retryDelay } from '../retryDelay';

interface Listener {
  onMessage(text: string, reply: (message: PhoneMessage) => void): void;
  onSignedOut(): void;
}

/** Holds one signed-in socket open until stopped, through whatever closes or silences it. */
export const holdPushSocket = (device: Device, token: string, listener: Listener): Stop => {
  const { clock, network } = device;
  let failures = 0;
  let isConnecting = false;
  let hangUp: Stop = () => {};

  const connect = (): void => {
    hangUp();
    let isCurrent = true;
    let wasHeard = false;
    isConnecting = true;

    const send = (message: PhoneMessage): void => socket.send(JSON.stringify(message));
    const retry = (): void => {
      hangUp();
      // Spread out, so that a restarted server is not met by every phone at once.
      hangUp = clock.after(retryDelay(failures++) * (0.5 + Math.random() / 2), connect);
    };

    const socket = network.openSocket(`${device.serverUrl.replace(/^http/, 'ws')}/push`, {
      onOpen() {
        send({ token });
        send({ ping: true });
      },
      onMessage(text) {
        wasHeard = true;
        failures = 0;
        listener.onMessage(text, send);
      },
      onClose(code) {
        if (!isCurrent) return;
        retry();
        if (code === SOCKET_SIGNED_OUT) listener.onSignedOut();
      },
    });

    // React Native sends no pings of its own, so a dead connection would look open for ever.
    const stopHeartbeat = repeatEvery(clock, DURATIONS.heartbeat, () => {
      if (!wasHeard) return retry();
      wasHeard = false;
      send({ ping: true });
    });

    hangUp = () => {
      isCurrent = isConnecting = false;
      stopHeartbeat();
      socket.close();
    };
  };

  connect();
  const connectIfWaiting = (isWorthATry: boolean): void => {
    if (isWorthATry && !isConnecting) connect();
  };
  const stops = [
    network.onConnectionChange(connectIfWaiting),
    device.background.onVisibilityChange(connectIfWaiting),
    () => hangUp(),
  ];
  return stopAll(stops);
};
