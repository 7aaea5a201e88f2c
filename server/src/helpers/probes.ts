import {
  LIMITS,
  SECOND,
  cellOf,
  metresBetween,
  snapToHelperGrid,
  type Cell,
  type Point,
  type PushMessage,
} from '@earshot/protocol';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../core/context';
import { prepared, type Database } from '../core/database';
import { plus } from '../core/time';
import { newestFix } from '../incidents/sqlPieces';
import { pushTo, type Outgoing } from '../notifications/outbox';

// Nobody's position is kept in order to find helpers. Every helper's phone is told a wide cell,
// and only those near it reply.

export interface Probe {
  incidentId: string;
  ownerId: string;
  near: Point;
}

const REPLIES_GATHER_FOR = 3 * SECOND;

/** Replaces each incident's earlier probe. Gives the pushes to send. */
export const startProbes = async (
  db: Database,
  probes: Probe[],
  now: Date,
): Promise<Outgoing[]> => {
  if (probes.length === 0) return [];
  const started = probes.map(({ near, ...probe }) => ({
    ...probe,
    id: randomUUID(),
    cell: cellOf(near),
  }));
  await sql`delete from probes where incident_id = any(${probes.map(probe => probe.incidentId)})`.execute(
    db,
  );
  await sql`
    insert into probes (id, incident_id, cell, choose_at)
    select *, ${plus(now, REPLIES_GATHER_FOR)}
    from json_to_recordset(${JSON.stringify(started)}) as probe(id uuid, "incidentId" uuid, cell jsonb)
  `.execute(db);
  // Addressed to the one account that must not get it.
  return started.map(({ id, ownerId, cell }) => ({
    ...pushTo(ownerId, ownerId, { type: 'probe', probeId: id, cell }),
    thread: null,
  }));
};

const selectOpenProbes = prepared<{ helperId: string }, { id: string; cell: Cell }>(
  ({ helperId }) => sql`
    select probes.id, cell from probes join incidents on incidents.id = incident_id
    where owner_id <> ${helperId}
      and not exists (select from probe_replies where probe_id = probes.id and helper_id = ${helperId})`,
);

/** For a phone that has just connected. */
export const openProbesFor = async (db: Database, helperId: string): Promise<PushMessage[]> =>
  (await selectOpenProbes(db, { helperId })).map(({ id, cell }) => ({
    id,
    type: 'probe',
    probeId: id,
    cell,
  }));

const selectProbedFix = prepared<{ probeId: string; helperId: string }, { fix: Point | null }>(
  ({ probeId, helperId }) => sql`
    select ${newestFix} as fix from probes join incidents i on i.id = probes.incident_id
    where probes.id = ${probeId} and i.owner_id <> ${helperId}
      and (select helper_opt_in from users where id = ${helperId})`,
);

interface Reply {
  probeId: string;
  helperId: string;
  now: Date;
  distanceM?: number;
  area?: Point;
  areaDistanceM?: number;
}

// A reply after the choice asks for a new one at once, to fill any free places.
const insertReply = prepared<Reply, never>(
  p => sql`
    with probe as (
      update probes set choose_at = coalesce(choose_at, ${p.now}) where id = ${p.probeId} returning id
    )
    insert into probe_replies (probe_id, helper_id, distance_m, area, area_distance_m)
    select id, ${p.helperId}, ${p.distanceM}, ${p.area}, ${p.areaDistanceM} from probe
    on conflict do nothing`,
);

/** The position becomes a distance here, and is never stored. An account's first reply stands. */
export const hearProbeReply = async (
  context: Context,
  helperId: string,
  probeId: string,
  position: Point,
): Promise<void> => {
  const [probed] = await selectProbedFix(context.db, { probeId, helperId });
  if (!probed?.fix) return;
  const distanceM = metresBetween(position, probed.fix);
  const area = snapToHelperGrid(probed.fix);
  const candidacy = { distanceM, area, areaDistanceM: metresBetween(position, area) };
  await insertReply(context.db, {
    probeId,
    helperId,
    now: context.now(),
    ...(distanceM <= LIMITS.helperRangeM && candidacy),
  });
};
