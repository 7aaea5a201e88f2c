import { SECOND, type PushMessage, type Stop } from '@earshot/protocol';
import DataLoader from 'dataloader';
import { setImmediate } from 'node:timers/promises';
import type { ServerParts } from '../core/context';
import { announce, listenForAnnouncements } from './announcements';
import type { ConnectedPhone, PushGateway } from './pushGateway';
import { addToInboxes, readInboxes, removeFromInbox, type Posting } from './queries';

interface Connection {
  deviceId: string;
  phone: ConnectedPhone;
  /** What the inbox held at the last reading, all of which this connection has been given. */
  handedOver: Set<string>;
  reading: Promise<void>;
}

// Between slices the event loop is free, so that a probe to every helper delays no text.
const BROADCAST_SLICE = 50;

/** Our own push service: an inbox in PostgreSQL, emptied over whichever process has the socket. */
export const createSocketGateway = async (
  parts: Pick<ServerParts, 'db' | 'clock' | 'log'>,
  databaseUrl: string,
): Promise<PushGateway & { close: Stop }> => {
  const { db, clock, log } = parts;
  const connectionsByUser = new Map<string, Connection[]>();
  const connectionsOf = (userId: string): Connection[] => connectionsByUser.get(userId) ?? [];
  const allConnections = (): Connection[] => [...connectionsByUser.values()].flat();

  const batching = { cache: false, maxBatchSize: 500 };
  const inboxes = new DataLoader((ids: readonly string[]) => readInboxes(db, ids), batching);
  const postings = new DataLoader(async (batch: readonly Posting[]) => {
    await addToInboxes(db, batch);
    return batch.map(() => undefined);
  }, batching);

  // One reading after another, so that an older one cannot repeat what a newer one sent.
  const handOverInbox = (connection: Connection): void => {
    connection.reading = connection.reading
      .then(async () => {
        if (!connectionsOf(connection.phone.userId).includes(connection)) return;
        const messages = await inboxes.load(connection.deviceId);
        for (const message of messages) {
          if (!connection.handedOver.has(message.id)) {
            connection.phone.receive(JSON.stringify(message));
          }
        }
        connection.handedOver = new Set(messages.map(({ id }) => id));
      })
      .catch((err: unknown) => {
        log.error({ err }, 'an inbox could not be read');
        clock.after(SECOND, () => handOverInbox(connection));
      });
  };

  const broadcast = async (exceptUserId: string, payload: PushMessage): Promise<void> => {
    const json = JSON.stringify(payload);
    let sent = 0;
    for (const { phone } of allConnections()) {
      if (!phone.isHelper || phone.userId === exceptUserId) continue;
      phone.receive(json);
      if (++sent % BROADCAST_SLICE === 0) await setImmediate();
    }
  };

  let broadcasting = Promise.resolve();
  const close = await listenForAnnouncements(parts, databaseUrl, {
    onAnnouncement(announcement) {
      if (announcement.type === 'helpers') {
        const { exceptUserId, payload } = announcement;
        broadcasting = broadcasting.then(() => broadcast(exceptUserId, payload));
      } else if (announcement.type === 'inbox') {
        connectionsOf(announcement.userId).forEach(handOverInbox);
      } else {
        connectionsOf(announcement.userId).forEach(({ phone }) => phone.recheck());
      }
    },
    onConnected() {
      for (const connection of allConnections()) {
        handOverInbox(connection);
        connection.phone.recheck();
      }
    },
  });

  return {
    close,
    register(deviceId, phone) {
      const connection: Connection = {
        deviceId,
        phone,
        handedOver: new Set(),
        reading: Promise.resolve(),
      };
      connectionsByUser.set(phone.userId, [...connectionsOf(phone.userId), connection]);
      handOverInbox(connection);
      return {
        acknowledge: messageId => removeFromInbox(db, deviceId, messageId),
        leave() {
          const others = connectionsOf(phone.userId).filter(other => other !== connection);
          if (others.length > 0) connectionsByUser.set(phone.userId, others);
          else connectionsByUser.delete(phone.userId);
        },
      };
    },
    send: (userId, payload) => postings.load({ userId, payload }),
    sendToHelpers: (exceptUserId, payload) =>
      announce(db, { type: 'helpers', exceptUserId, payload }),
    accountChanged: userId => announce(db, { type: 'account', userId }),
  };
};
