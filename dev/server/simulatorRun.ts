import { sql } from 'kysely';
import type { Database } from '../../server/src/core/database';
import { SetupError } from '../../server/src/core/settings';
import type { ControlState } from '../simulator/world/control';

/** Kept beside the data, so that after a restart the clock does not run backwards over it. */
interface Run extends Pick<ControlState, 'runId' | 'tokens'> {
  clockOffset: number;
}

/** Test logins and a made-up police number must never land in a real server's database. */
export const claimForSimulator = async (db: Database): Promise<void> => {
  const { rows } = await sql`
    select where to_regclass('users') is not null and to_regclass('simulator') is null`.execute(db);
  if (rows.length > 0 && (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    throw new SetupError(
      'This database holds accounts that the simulator did not make.\nName another one in DATABASE_URL: it is created if it is missing.',
    );
  }
  await sql`
    create table if not exists simulator (
      run_id uuid not null default gen_random_uuid(), tokens json not null, clock_offset float8 not null
    )`.execute(db);
};

export const readRun = async (db: Database): Promise<Run | undefined> =>
  (await sql<Run>`table simulator`.execute(db)).rows[0];

export const startRun = async (
  db: Database,
  { tokens, clockOffset }: Omit<Run, 'runId'>,
): Promise<void> => {
  await sql`
    insert into simulator (tokens, clock_offset) values (${JSON.stringify(tokens)}, ${clockOffset})
  `.execute(db);
};

export const saveClockOffset = async (db: Database, clockOffset: number): Promise<void> => {
  await sql`update simulator set clock_offset = ${clockOffset}`.execute(db);
};

export const eraseRun = async (db: Database): Promise<void> => {
  await sql`delete from simulator; delete from users; delete from allowances`.execute(db);
};
