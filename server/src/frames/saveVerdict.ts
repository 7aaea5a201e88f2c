import { DURATIONS } from '@earshot/protocol';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { prepared, type Database } from '../core/database';
import { intervalOf } from '../core/sqlPieces';
import { BETWEEN_FAN_OUTS, hasMoved } from '../incidents/fanOut';
import { ownerPush } from '../incidents/tell';
import { insertPushes } from '../notifications/outbox';
import { hintsFor } from './floorHint';
import type { Signal, Verdict } from './judgePresses';
import type { Source } from './readSource';

interface Changes extends Omit<Source, 'presses' | 'open' | 'pinAt' | 'places'> {
  relayId: string;
  now: string;
  opensId: string | null;
  joinsId: string | null;
  startedAt: string | undefined;
  pressedAgain: boolean;
  moved: boolean;
  endsPacing: boolean;
  floorHint: string | null | undefined;
  floorHintAt: string | undefined;
  newPresses: number;
  heardAt: string | undefined;
  testedAt: string | undefined;
  batteryPct: number | null | undefined;
  /** These three are JSON. */
  pressRows: string;
  fixRows: string;
  pushRows: string;
}

// One statement, so one round trip and one commit. All of it hangs on `allowed`, which is empty if
// the account has changed, or the incident has closed, since the verdict was reached.
const applyChanges = prepared<Changes, { isSaved: boolean; isDue: boolean }>(p => {
  const now = sql`${p.now}::timestamptz`;
  const isAllowed = sql`exists (select from allowed)`;
  const hintIsNewer = sql`${p.floorHintAt} >= coalesce(floor_hint_at, '-infinity')`;
  return sql`
    with turn as (
      update users set revision = revision + ${p.newPresses}::integer
      where id = ${p.ownerId} and revision = ${p.revision} returning id
    ), joined as (
      update incidents set
        last_signal_at = ${now},
        paced = paced and not ${p.endsPacing},
        repeat_at = coalesce(repeat_at, case when ${p.pressedAgain} and state = 'active'
          then greatest(${now}, fanned_out_at + ${intervalOf(BETWEEN_FAN_OUTS)}) end),
        review_at = coalesce(review_at, case when ${p.moved} and state = 'active' then ${now} end),
        floor_hint = case when ${hintIsNewer} then ${p.floorHint} else floor_hint end,
        floor_hint_at = greatest(floor_hint_at, ${p.floorHintAt})
      where id = ${p.joinsId} and closed_at is null and exists (select from turn)
      returning due_at
    ), allowed as (
      select from turn where ${p.joinsId} is null or exists (select from joined)
    ), opened as (
      insert into incidents (id, owner_id, button_id, source, who, about_owner, ask_helpers,
        started_at, activates_at, last_signal_at, cover_for_id, opened_by, paced,
        floor_hint, floor_hint_at)
      select ${p.opensId}::uuid, ${p.ownerId}, ${p.buttonId}::text,
        case when ${p.buttonId} is null then 'sos' else 'button' end,
        ${p.who}, ${p.aboutOwner}, ${p.askHelpers},
        ${p.startedAt}, ${now} + ${intervalOf(DURATIONS.cancelWindow)}, ${now},
        ${p.joinsId}, ${p.relayId}::uuid, ${p.relayIsPaced}, ${p.floorHint}, ${p.floorHintAt}
      where ${p.opensId} is not null and ${isAllowed}
    ), pressed as (
      insert into presses (owner_id, key, first_heard_at, incident_id)
      select ${p.ownerId}, *
      from json_to_recordset(${p.pressRows}) as press(key text, at timestamptz, "incidentId" uuid)
      where ${isAllowed}
    ), located as (
      insert into fixes (incident_id, relay_user_id,
        id, lat, lng, accuracy_m, floor_hint, wifi_hints, rssi, received_at)
      select coalesce(${p.joinsId}, ${p.opensId}), ${p.relayId}, *
      from json_to_recordset(${p.fixRows}) as fix(id uuid, lat float8, lng float8,
        "accuracyM" float8, "floorHint" text, "wifiHints" text[], rssi integer, at timestamptz)
      where ${isAllowed}
      on conflict do nothing
    ), heard as (
      update buttons set
        activation_count = activation_count + ${p.newPresses},
        battery_pct = case when last_heard_at > ${p.heardAt} then battery_pct else ${p.batteryPct} end,
        last_heard_at = greatest(last_heard_at, ${p.heardAt}),
        last_test_at = greatest(last_test_at, ${p.testedAt})
      where id = ${p.buttonId} and ${isAllowed}
    ), unpaced as (
      update notifications set due_at = ${now}, paced_at = null
      where ${p.endsPacing} and attempts = 0 and ${isAllowed}
        and recipient_id = any(array(select id from recipients where incident_id = ${p.joinsId}))
    ), told as (${insertPushes(p.pushRows, now, isAllowed)})
    select ${isAllowed} as is_saved, ${p.opensId} is not null or ${p.endsPacing}
      or exists (select from joined where due_at <= ${now}) as is_due`;
});

/** `signals` are oldest first. If it is not saved, read the source and judge again. */
export const saveVerdict = async (
  db: Database,
  heard: { source: Source; signals: Signal[]; relayId: string; now: Date },
  { opensId, joins, newPresses, inAlarm }: Verdict,
): Promise<{ isSaved: boolean; isDue: boolean } | undefined> => {
  const { source, signals } = heard;
  const sightings = inAlarm.map(({ observation, at, rssi }) => ({
    id: observation.id ?? randomUUID(),
    fix: observation.fix,
    at,
    rssi,
    ...hintsFor(observation, source.places),
  }));
  const fixes = sightings.flatMap(({ fix, ...sighting }) => (fix ? { ...fix, ...sighting } : []));
  const hinted = sightings.findLast(({ floorHint }) => floorHint !== null);
  const pushes = opensId ? [ownerPush({ ...source, id: opensId, state: 'pending' })] : [];

  const [result] = await applyChanges(db, {
    ...source,
    relayId: heard.relayId,
    now: heard.now.toISOString(),
    opensId,
    joinsId: joins?.id ?? null,
    startedAt: newPresses.find(press => opensId && press.incidentId === opensId)?.at.toISOString(),
    pressedAgain: newPresses.some(({ incidentId }) => incidentId !== null),
    moved: joins !== null && fixes.some(fix => hasMoved(joins.anchor, fix)),
    // A second account has heard it too, so it is not one abuser's invention.
    endsPacing: joins !== null && joins.paced && !source.relayIsPaced,
    floorHint: hinted?.floorHint,
    floorHintAt: hinted?.at.toISOString(),
    newPresses: newPresses.length,
    heardAt: signals.at(-1)?.at.toISOString(),
    testedAt: signals.findLast(({ isTest }) => isTest)?.at.toISOString(),
    batteryPct: signals.at(-1)?.batteryPct,
    pressRows: JSON.stringify(newPresses),
    fixRows: JSON.stringify(fixes),
    pushRows: JSON.stringify(pushes),
  });
  return result;
};
