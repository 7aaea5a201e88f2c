import {
  MINUTE,
  SECOND,
  SOCKET_SIGNED_OUT,
  phoneMessageSchema,
  type PhoneMessage,
  type PushMessage,
} from '@earshot/protocol';
import websocket, { type WebSocket } from '@fastify/websocket';
import { findSignIn } from '../auth/signIns';
import type { Api, Context } from '../core/context';
import type { ConnectedPhone, PushRegistration } from './pushGateway';

/** What the socket needs from the subjects that sit above push. */
interface PushHooks {
  onDelivered(messageId: string): Promise<void>;
  openProbesFor(userId: string): Promise<PushMessage[]>;
}

const SIGN_IN_WITHIN = 5 * SECOND;
const MOST_MESSAGE_BYTES = 1024;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const readMessage = (text: string): PhoneMessage | undefined => {
  try {
    return phoneMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
};

const serveSocket = (socket: WebSocket, context: Context, hooks: PushHooks): void => {
  let token: string | undefined;
  let phone: ConnectedPhone | undefined;
  let registration: PushRegistration | undefined;
  let steps = Promise.resolve();
  let stepsWaiting = 0;
  const stopWaiting = context.clock.after(SIGN_IN_WITHIN, () => socket.close(POLICY_VIOLATION));

  // One at a time, and reading no more meanwhile, so that one phone cannot flood the database.
  const inTurn = (step: () => Promise<void>): void => {
    stepsWaiting += 1;
    socket.pause();
    steps = steps
      .then(step)
      .catch((err: unknown) => {
        context.log.warn({ err }, 'a socket was closed after a failure');
        socket.close(TRY_AGAIN_LATER);
      })
      .finally(() => --stepsWaiting === 0 && socket.resume());
  };

  const checkSignIn = async (): Promise<void> => {
    const signIn = await findSignIn(context, token ?? '');
    if (!signIn) return socket.close(SOCKET_SIGNED_OUT);
    if (socket.readyState !== socket.OPEN) return;
    stopWaiting();
    phone ??= {
      userId: signIn.userId,
      isHelper: false,
      receive: json => socket.send(json),
      recheck: () => inTurn(checkSignIn),
    };
    registration ??= context.push.register(signIn.phoneId, phone);
    const becameHelper = signIn.helperOptIn && !phone.isHelper;
    phone.isHelper = signIn.helperOptIn;
    if (!becameHelper) return;
    for (const probe of await hooks.openProbesFor(signIn.userId)) {
      socket.send(JSON.stringify(probe));
    }
  };

  context.metrics.sockets.inc();
  socket.on('close', () => {
    context.metrics.sockets.dec();
    stopWaiting();
    registration?.leave();
  });
  socket.on('message', data => {
    const message = readMessage(String(data));
    if (message && 'token' in message && token === undefined) {
      token = message.token;
      inTurn(checkSignIn);
    } else if (!message || 'token' in message || token === undefined) {
      socket.close(POLICY_VIOLATION);
    } else if ('ping' in message) {
      inTurn(async () => socket.send('{"pong":true}'));
    } else {
      inTurn(async () => {
        if (await registration?.acknowledge(message.ack)) await hooks.onDelivered(message.ack);
      });
    }
  });
};

export const pushRoutes = async (api: Api, context: Context, hooks: PushHooks): Promise<void> => {
  await api.register(websocket, {
    options: { maxPayload: MOST_MESSAGE_BYTES },
    errorHandler: (_, socket) => socket.terminate(),
    // Waiting for the goodbye of a phone that has lost its signal would hold up a shutdown.
    preClose: async () => api.websocketServer.clients.forEach(socket => socket.terminate()),
  });
  // Public, because the token comes as the first message and so stays out of every URL.
  api.get('/push', { websocket: true, config: { isPublic: true } }, (socket, request) => {
    request.socket.setKeepAlive(true, MINUTE);
    serveSocket(socket, context, hooks);
  });
};
