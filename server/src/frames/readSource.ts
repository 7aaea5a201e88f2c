import { DAY, HOUR } from '@earshot/protocol';
import { sql } from 'kysely';
import { batchedLookUp } from '../core/batching';
import type { Sql } from '../core/database';
import { intervalOf, isoOf, jsonRows } from '../core/sqlPieces';
import { ownerName } from '../incidents/sqlPieces';
import type { LabelledPlace } from './floorHint';
import type { History } from './judgePresses';

/** A button or an owner's phone, with all that is needed to judge its signals. */
export interface Source extends History {
  ownerId: string;
  revision: string;
  buttonId: string | null;
  who: string;
  aboutOwner: boolean;
  askHelpers: boolean;
  places: LabelledPlace[];
  /** The relay has already raised its day's share of alarms for this owner. */
  relayIsPaced: boolean;
}

export interface SourceQuery {
  relayId: string;
  keys: string[];
  now: Date;
}

const QUERY_TYPES = { relayId: 'uuid', keys: 'text[]', now: 'timestamptz' };

const ALARMS_BEFORE_PACING = 10;

const selectSource = (
  { relayId, keys, now }: Record<keyof SourceQuery, Sql>,
  source: { columns: Sql; from: Sql; owns: Sql },
): Sql => {
  const since = (ms: number): Sql => sql`${now} - ${intervalOf(ms)}`;
  const itsIncidents = sql`from incidents i where i.owner_id = u.id and (${source.owns})`;
  return sql`
    select u.id as owner_id, u.revision, ${source.columns},
      ${jsonRows(sql`
        select key, ${isoOf('first_heard_at')} as at from presses
        where owner_id = u.id and key = any(${keys}) and first_heard_at > ${since(HOUR)}`)} as presses,
      ${jsonRows(sql`
        select id, hidden_at is not null as "isHidden", cover_for_id as "coverForId", anchor, paced
        ${itsIncidents} and closed_at is null order by activates_at`)} as open,
      (select max(pin_at) ${itsIncidents} and pin_at > ${since(HOUR)}) as pin_at,
      ${jsonRows(sql`
        select name, floor_label as "floorLabel", match from places
        where owner_id = u.id order by seq`)} as places,
      (select count(*) >= ${sql.lit(ALARMS_BEFORE_PACING)} from incidents
        where opened_by = ${relayId} and owner_id = u.id and activated_at > ${since(DAY)}
      ) as relay_is_paced
    from ${source.from}`;
};

// One person's emergency is one incident, whether their button or their phone raised it.
export const readButtonSource = batchedLookUp<SourceQuery & { buttonId: string }, Source>(
  { ...QUERY_TYPES, buttonId: 'text' },
  params =>
    selectSource(params, {
      columns: sql`b.id as button_id, b.carried_by_owner as about_owner, b.ask_helpers,
      case when b.carried_by_owner then ${ownerName} else b.assignee_label end as who`,
      from: sql`buttons b join users u on u.id = b.owner_id where b.id = ${params.buttonId}`,
      owns: sql`i.button_id = b.id or (b.carried_by_owner and i.about_owner
      and (i.source = 'sos' or i.hidden_at is not null))`,
    }),
);

const ownPhone = (relayId: Sql): { columns: Sql; from: Sql } => ({
  columns: sql`null as button_id, true as about_owner, true as ask_helpers, ${ownerName} as who`,
  from: sql`users u where u.id = ${relayId}`,
});

export const readSosSource = batchedLookUp<SourceQuery, Source>(QUERY_TYPES, params =>
  selectSource(params, {
    ...ownPhone(params.relayId),
    owns: sql`i.about_owner and i.source <> 'drill'`,
  }),
);

/** Only the incident of the named press, and only if it is the owner who needs help. */
export const readPositionSource = batchedLookUp<SourceQuery, Source>(QUERY_TYPES, params =>
  selectSource(params, {
    ...ownPhone(params.relayId),
    owns: sql`i.about_owner and i.id in (
      select coalesce(pressed.cover_for_id, pressed.id)
      from presses p join incidents pressed on pressed.id = p.incident_id
      where p.owner_id = u.id and p.key = any(${params.keys}))`,
  }),
);
