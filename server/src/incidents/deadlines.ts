import { DAY, DURATIONS, MINUTE } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { prepared, type Database } from '../core/database';
import type { Job } from '../core/loop';
import { isDue, plus } from '../core/time';
import { closeIncident } from './closing';
import { fanOut, review } from './fanOut';
import { loadFiles, saveFiles, type IncidentFile } from './incidentFile';
import { contactsTold, tell, tellOwner } from './tell';

const REMINDERS_AFTER = [3 * MINUTE, 10 * MINUTE];
const DRILL_TAKES_ANSWERS_FOR = DAY;

// Small, so that the first texts of a burst are on their way while the rest are being written.
const BATCH = 50;

const nextReminder = ({ activatedAt, now }: IncidentFile): Date | null =>
  REMINDERS_AFTER.map(wait => plus(activatedAt ?? now, wait)).find(at => at > now) ?? null;

const expiryOf = ({ source, lastSignalAt }: IncidentFile): Date =>
  plus(lastSignalAt, source === 'drill' ? DRILL_TAKES_ANSWERS_FOR : DURATIONS.silenceUntilExpiry);

export const activate = (file: IncidentFile): void => {
  file.state = 'active';
  file.activatedAt = file.now;
  file.expiresAt = expiryOf(file);
  tellOwner(file);
  // The hidden incident behind a cover is the one that tells people.
  if (file.coverForId) return;
  fanOut(file);
  if (file.source !== 'drill' && !file.paced) file.remindAt = nextReminder(file);
};

const meetDeadlines = async (db: Database, file: IncidentFile): Promise<void> => {
  const { now } = file;
  if (file.state === 'pending') activate(file);
  if (file.coverForId) file.reviewAt = null;
  if (isDue(file.repeatAt, now)) fanOut(file);
  if (isDue(file.reviewAt, now)) review(file);
  if (isDue(file.remindAt, now)) {
    tell(file, 'reminder', contactsTold(file));
    file.remindAt = nextReminder(file);
  }
  // Fixes do not move this deadline as they come, which would rewrite its index every time.
  if (isDue(file.expiresAt, now)) file.expiresAt = expiryOf(file);
  if (isDue(file.expiresAt, now)) await closeIncident(db, file, 'expired', null);
};

const lockDue = prepared<{ now: Date }, { id: string }>(
  ({ now }) => sql`
    select id from incidents where due_at <= ${now}
    order by due_at limit ${sql.lit(BATCH)} for no key update skip locked`,
);

export const incidentDeadlinesJob = (context: Context): Job => ({
  name: 'incidents',
  deadline: () => sql`select min(due_at) from incidents`,
  run: () =>
    context.db.transaction().execute(async db => {
      const ids = (await lockDue(db, { now: context.now() })).map(({ id }) => id);
      if (ids.length === 0) return false;
      const files = await loadFiles(context, db, ids);
      for (const file of files) await meetDeadlines(db, file);
      await saveFiles(db, files);
      return true;
    }),
});
