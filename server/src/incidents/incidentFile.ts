import type { TrailFix } from '@earshot/protocol';
import { sql, type Selectable } from 'kysely';
import { fieldsOf, recordColumns } from '../core/batching';
import type { Context } from '../core/context';
import { prepared, type Database } from '../core/database';
import { jsonRows } from '../core/sqlPieces';
import type { IncidentsTable, RecipientsTable } from '../core/tables';
import { startProbes, type Probe } from '../helpers/probes';
import { enqueue, type Outgoing } from '../notifications/outbox';
import { listPoliceNumbers } from '../police/queries';
import { currentFloorHint, newestFix } from './sqlPieces';

export type Addressee = Pick<RecipientsTable, 'name' | 'phone' | 'onOwnersPhone'>;

export interface Recipient extends Addressee, Pick<RecipientsTable, 'id' | 'role'> {
  token: string;
}

interface IncidentRecord extends Selectable<IncidentsTable> {
  timeZone: string;
  ownerRegion: string | null;
  fix: TrailFix | null;
  currentHint: string | null;
  contacts: Addressee[];
  /** The account behind each number that has the app. */
  appUsers: Record<string, string>;
  recipients: Recipient[];
}

/** A locked incident with all that its rules need. They change it, and `saveFiles` stores it. */
export interface IncidentFile extends IncidentRecord {
  now: Date;
  publicUrl: string;
  /** The gateway forwards replies, so a text may ask for one. */
  hearsReplies: boolean;
  policeNumbers: Map<string, string>;
  newRecipients: Recipient[];
  outgoing: Outgoing[];
  probe?: Probe;
}

const selectFiles = prepared<{ ids: string[] }, IncidentRecord>(
  ({ ids }) => sql`
    select i.*, u.time_zone, u.region_code as owner_region,
      ${newestFix} as fix, ${currentFloorHint} as current_hint,
      ${jsonRows(sql`
        select name, phone, is_own_number as "onOwnersPhone" from contacts
        -- A text that rings in the wearer's own pocket could give them away.
        where owner_id = u.id and not (is_own_number and i.about_owner and i.source <> 'drill')
        order by position`)} as contacts,
      (select coalesce(json_object_agg(phone, user_id), '{}') from app_links
        where owner_id = u.id and user_id is not null) as app_users,
      ${jsonRows(sql`
        select id, role, name, phone, token, on_owners_phone as "onOwnersPhone" from recipients
        where incident_id = i.id and role <> 'shared'`)} as recipients
    from incidents i join users u on u.id = i.owner_id
    where i.id = any(${ids}) order by i.seq`,
);

/** Lock the incidents in an earlier statement, so that this one sees all that came before. */
export const loadFiles = async (
  context: Context,
  db: Database,
  ids: string[],
): Promise<IncidentFile[]> => {
  const police = await listPoliceNumbers(db);
  const shared = {
    now: context.now(),
    publicUrl: context.settings.PUBLIC_URL,
    hearsReplies: context.settings.SMS_REPLY_SECRET !== undefined,
    policeNumbers: new Map(police.map(({ regionCode, smsNumber }) => [regionCode, smsNumber])),
  };
  const files = await selectFiles(db, { ids });
  return files.map(file => Object.assign(file, shared, { newRecipients: [], outgoing: [] }));
};

const CHANGEABLE = {
  state: 'text',
  activatedAt: 'timestamptz',
  closedAt: 'timestamptz',
  pinAt: 'timestamptz',
  forced: 'boolean',
  hiddenAt: 'timestamptz',
  shownAs: 'text',
  anchor: 'jsonb',
  fannedOutAt: 'timestamptz',
  repeatAt: 'timestamptz',
  remindAt: 'timestamptz',
  reviewAt: 'timestamptz',
  expiresAt: 'timestamptz',
  scrubAt: 'timestamptz',
  eraseTrailAt: 'timestamptz',
} satisfies Partial<Record<keyof IncidentsTable, string>>;

const updateFiles = prepared<{ ids: string[]; files: string; recipients: string }, never>(p => {
  const columns = Object.entries(fieldsOf('file', CHANGEABLE));
  return sql`
    with added as (
      insert into recipients (incident_id, id, role, name, phone, token, on_owners_phone)
      select * from json_to_recordset(${p.recipients}) as recipient("incidentId" uuid, id uuid,
        role text, name text, phone text, token text, "onOwnersPhone" boolean)
    )
    update incidents
    set ${sql.join(columns.map(([name, value]) => sql`${sql.ref(name)} = ${value}`))}
    from json_to_recordset(${p.files})
      as file(id uuid, ${recordColumns(CHANGEABLE)})
    where incidents.id = any(${p.ids}) and incidents.id = file.id`;
});

export const saveFiles = async (db: Database, files: IncidentFile[]): Promise<void> => {
  const [first] = files;
  if (!first) return;
  await updateFiles(db, {
    ids: files.map(({ id }) => id),
    files: JSON.stringify(files, ['id', ...Object.keys(CHANGEABLE), 'lat', 'lng']),
    recipients: JSON.stringify(
      files.flatMap(file => file.newRecipients.map(added => ({ ...added, incidentId: file.id }))),
    ),
  });
  const probes = files.flatMap(({ probe }) => probe ?? []);
  const probePushes = await startProbes(db, probes, first.now);
  await enqueue(db, [...files.flatMap(({ outgoing }) => outgoing), ...probePushes], first.now);
};
