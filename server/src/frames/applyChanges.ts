import { DURATIONS } from '@earshot/protocol';
import { sql } from 'kysely';
import { batched, fieldsOf, recordColumns } from '../core/batching';
import { prepared, type Database } from '../core/database';
import { intervalOf } from '../core/sqlPieces';
import { BETWEEN_FAN_OUTS } from '../incidents/fanOut';
import { insertPushes } from '../notifications/outbox';

const CHANGE_TYPES = {
  ownerId: 'uuid',
  revision: 'bigint',
  relayId: 'uuid',
  now: 'timestamptz',
  // The incident that it opens.
  opensId: 'uuid',
  startedAt: 'timestamptz',
  who: 'text',
  aboutOwner: 'boolean',
  askHelpers: 'boolean',
  paced: 'boolean',
  // The incident that it joins.
  joinsId: 'uuid',
  pressedAgain: 'boolean',
  moved: 'boolean',
  endsPacing: 'boolean',
  // Either one.
  floorHint: 'text',
  floorHintAt: 'timestamptz',
  presses: 'json',
  fixes: 'json',
  pushes: 'json',
  // The button.
  buttonId: 'text',
  heardAt: 'timestamptz',
  testedAt: 'timestamptz',
  batteryPct: 'integer',
};

type Change = Record<keyof typeof CHANGE_TYPES, unknown> & { ownerId: string };

interface Saved {
  ownerId: string;
  /** The loop has something to do at once. */
  isDue: boolean;
}

// One statement, so one round trip and one commit. All of it hangs on `allowed`, which leaves out
// a change whose account has changed, or whose incident has closed, since its verdict was reached.
const applyTogether = prepared<{ changes: string }, Saved>(({ changes }) => {
  const c = fieldsOf('c', CHANGE_TYPES);
  const newPresses = sql`json_array_length(${c.presses})`;
  const hintIsNewer = sql`${c.floorHintAt} >= coalesce(floor_hint_at, '-infinity')`;
  return sql`
    with turn as (
      select c.* from json_to_recordset(${changes}) as c(${recordColumns(CHANGE_TYPES)}), lateral (
        select from users where id = ${c.ownerId} and revision = ${c.revision} for no key update
      ) locked
    ), joined as (
      update incidents set
        last_signal_at = ${c.now},
        paced = incidents.paced and not ${c.endsPacing},
        repeat_at = coalesce(repeat_at, case when ${c.pressedAgain} and state = 'active'
          then greatest(${c.now}, fanned_out_at + ${intervalOf(BETWEEN_FAN_OUTS)}) end),
        review_at = coalesce(review_at, case when ${c.moved} and state = 'active' then ${c.now} end),
        floor_hint = case when ${hintIsNewer} then ${c.floorHint} else floor_hint end,
        floor_hint_at = greatest(floor_hint_at, ${c.floorHintAt})
      from turn c
      where id = any(array(select ${c.joinsId} from turn c)) and id = ${c.joinsId}
        and state in ('pending', 'active')
      returning id, due_at
    ), allowed as (
      select c.*, due_at as next_deadline from turn c left join joined on joined.id = ${c.joinsId}
      where ${c.joinsId} is null or joined.id is not null
    ), revised as (
      update users set revision = revision + 1
      where id = any(array(select ${c.ownerId} from allowed c where ${newPresses} > 0))
    ), opened as (
      insert into incidents (id, owner_id, button_id, source, who, about_owner, ask_helpers,
        started_at, activates_at, last_signal_at, cover_for_id, opened_by, paced,
        floor_hint, floor_hint_at)
      select ${c.opensId}, ${c.ownerId}, ${c.buttonId},
        case when ${c.buttonId} is null then 'sos' else 'button' end,
        ${c.who}, ${c.aboutOwner}, ${c.askHelpers},
        ${c.startedAt}, ${c.now} + ${intervalOf(DURATIONS.cancelWindow)}, ${c.now},
        ${c.joinsId}, ${c.relayId}, ${c.paced}, ${c.floorHint}, ${c.floorHintAt}
      from allowed c where ${c.opensId} is not null
    ), pressed as (
      insert into presses (owner_id, key, first_heard_at, incident_id)
      select ${c.ownerId}, press.* from allowed c,
        json_to_recordset(${c.presses}) as press(key text, at timestamptz, "incidentId" uuid)
    ), located as (
      insert into fixes (incident_id, relay_user_id,
        id, lat, lng, accuracy_m, floor_hint, wifi_hints, rssi, received_at)
      select coalesce(${c.joinsId}, ${c.opensId}), ${c.relayId}, fix.*
      from allowed c, json_to_recordset(${c.fixes}) as fix(id uuid, lat float8, lng float8,
        "accuracyM" float8, "floorHint" text, "wifiHints" text[], rssi integer, at timestamptz)
      on conflict do nothing
    ), heard as (
      update buttons set
        activation_count = activation_count + ${newPresses},
        battery_pct = case when last_heard_at > ${c.heardAt} then battery_pct else ${c.batteryPct} end,
        last_heard_at = greatest(last_heard_at, ${c.heardAt}),
        last_test_at = greatest(last_test_at, ${c.testedAt})
      from allowed c where id = any(array(select ${c.buttonId} from allowed c)) and id = ${c.buttonId}
    ), unpaced as (
      update notifications set due_at = (select min(${c.now}) from allowed c), paced_at = null
      where attempts = 0 and recipient_id = any(array(
        select id from recipients
        where incident_id = any(array(select ${c.joinsId} from allowed c where ${c.endsPacing}))))
    ), told as (${insertPushes(sql`allowed c`, c.pushes, c.now)})
    select ${c.ownerId},
      (${c.opensId} is not null or ${c.endsPacing} or next_deadline <= ${c.now}) is true as is_due
    from allowed c`;
});

type Result = Saved | Error | undefined;

/** Takes one change for each owner. They are locked in one order, or two batches could deadlock. */
const applyRound = async (db: Database, round: Change[]): Promise<[Change, Result][]> => {
  try {
    const inOrder = round.toSorted((a, b) => (a.ownerId < b.ownerId ? -1 : 1));
    const saved = await applyTogether(db, { changes: JSON.stringify(inOrder) });
    return round.map(change => [change, saved.find(({ ownerId }) => ownerId === change.ownerId)]);
  } catch (error) {
    if (round.length === 1) return round.map(change => [change, error as Error]);
    // One person's alarm must not fail for what is wrong with another's frame.
    return (await Promise.all(round.map(change => applyRound(db, [change])))).flat();
  }
};

/** Gives nothing if the change was out of date, and so was not saved. */
export const applyChange = batched<Change, Saved | undefined>(async (db, changes) => {
  const rounds: Change[][] = [];
  const countByOwner = new Map<string, number>();
  for (const change of changes) {
    const earlier = countByOwner.get(change.ownerId) ?? 0;
    countByOwner.set(change.ownerId, earlier + 1);
    (rounds[earlier] ??= []).push(change);
  }
  const results = new Map((await Promise.all(rounds.map(round => applyRound(db, round)))).flat());
  return changes.map(change => results.get(change));
});
