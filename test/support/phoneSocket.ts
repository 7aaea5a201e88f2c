import { once } from 'node:events';
import WebSocket from 'ws';
import { waitFor } from '../../bench/rig/waiting';
import { afterThisTest } from './cleanUp';

/** A real connection to /push. With a token, it is signed in when this returns. */
export const connectPhone = async (
  serverUrl: string,
  token?: string,
  options?: WebSocket.ClientOptions,
) => {
  const socket = new WebSocket(`${serverUrl}/push`, options);
  afterThisTest(() => socket.terminate());
  const messages = [];
  let pongs = 0;
  socket.on('message', data => {
    const message = JSON.parse(String(data));
    if (message.pong) pongs += 1;
    else messages.push(message);
  });
  const phone = {
    socket,
    messages,
    closeCode: new Promise(resolve => socket.on('close', resolve)),
    send: (message: object) => socket.send(JSON.stringify(message)),
    /** The server takes a phone's messages in turn, so a pong means that it has dealt with them all. */
    async settle() {
      const before = pongs;
      phone.send({ ping: true });
      await waitFor('a pong', () => pongs > before);
    },
    received: (count: number) =>
      waitFor(`${count} pushes`, () => messages.length >= count && messages),
  };
  await once(socket, 'open');
  if (token) {
    phone.send({ token });
    await phone.settle();
  }
  return phone;
};
