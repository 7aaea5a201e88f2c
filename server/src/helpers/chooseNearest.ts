import { LIMITS } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { prepared } from '../core/database';
import type { Job } from '../core/loop';
import { enqueue, pushTo } from '../notifications/outbox';

const claimProbes = prepared<{ now: Date }, { id: string }>(
  ({ now }) => sql`
    update probes set choose_at = null
    where id = any(array(
      select id from probes where choose_at <= ${now}
      order by choose_at limit 100 for no key update skip locked))
    returning id`,
);

interface Asked {
  id: string;
  helperId: string;
  ownerId: string;
  distanceM: number;
}

const askNearest = prepared<{ probeIds: string[]; now: Date }, Asked>(
  ({ probeIds, now }) => sql`
    with forgotten as (
      update probe_replies set distance_m = null, area = null, area_distance_m = null
      where probe_id = any(${probeIds}) and distance_m is not null
    )
    insert into help_requests (incident_id, helper_id, asked_at, area, distance_m)
    select probes.incident_id, nearest.helper_id, ${now}, nearest.area, nearest.area_distance_m
    from probes, lateral (
      select * from probe_replies reply
      where probe_id = probes.id and distance_m is not null and not exists (
        select from help_requests where incident_id = probes.incident_id and helper_id = reply.helper_id)
        and (select helper_opt_in from users where id = reply.helper_id)
      order by distance_m
      limit ${sql.lit(LIMITS.helpers)} - (
        select count(*) from help_requests where incident_id = probes.incident_id)
    ) nearest
    where probes.id = any(${probeIds})
    returning id, helper_id, distance_m, (select owner_id from incidents where id = incident_id)`,
);

export const chooseHelpersJob = (context: Context): Job => ({
  name: 'helpers',
  deadline: () => sql`select min(choose_at) from probes`,
  run: () =>
    context.db.transaction().execute(async db => {
      const now = context.now();
      const probeIds = (await claimProbes(db, { now })).map(({ id }) => id);
      const asked = await askNearest(db, { probeIds, now });
      const pushes = asked.map(({ id, helperId, ownerId, distanceM }) =>
        pushTo(helperId, ownerId, { type: 'helpRequest', requestId: id, distanceM }),
      );
      await enqueue(db, pushes, now);
      return probeIds.length > 0;
    }),
});
