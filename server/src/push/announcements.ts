import { SECOND, repeatEvery, type PushMessage, type Stop } from '@earshot/protocol';
import { sql } from 'kysely';
import { Client } from 'pg';
import type { ServerParts } from '../core/context';
import type { Database } from '../core/database';

/** What one server process tells all the others, through LISTEN and NOTIFY. */
export type Announcement =
  | { type: 'inbox' | 'account'; userId: string }
  | { type: 'helpers'; exceptUserId: string; payload: PushMessage };

export const CHANNEL = 'earshot_push';

export const announce = async (db: Database, announcement: Announcement): Promise<void> => {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(announcement)})`.execute(db);
};

interface Listener {
  onAnnouncement(announcement: Announcement): void;
  /** Announcements made while disconnected are lost, so everything must be looked at again. */
  onConnected(): void;
}

export const listenForAnnouncements = async (
  { clock, log }: Pick<ServerParts, 'clock' | 'log'>,
  databaseUrl: string,
  listener: Listener,
): Promise<Stop> => {
  let stop: Stop;

  const connect = async (): Promise<void> => {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5 * SECOND,
      query_timeout: 5 * SECOND,
    });
    let isOver = false;
    const end = (): void => {
      isOver = true;
      stopChecking();
      void client.end();
    };
    const reconnect = (err: unknown): void => {
      if (isOver) return;
      log.warn({ err }, 'push lost its database connection');
      end();
      stop = clock.after(SECOND / 2, () => void connect());
    };
    // A connection that only listens would never notice that the other end has gone.
    const stopChecking = repeatEvery(clock, 10 * SECOND, () => {
      client.query('select').catch(reconnect);
    });
    stop = end;
    client.on('error', reconnect);
    client.on('notification', ({ payload = '' }) =>
      listener.onAnnouncement(JSON.parse(payload) as Announcement),
    );
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      listener.onConnected();
    } catch (error) {
      reconnect(error);
    }
  };

  await connect();
  return () => stop();
};
