import { SECOND, pressKey, type IncidentSummary } from '@earshot/protocol';
import { incidentById, incidentPage } from '../../api/incidents';
import { awaitsServer, type OwnPress } from '../../stores/ownAlarmStore';
import type { PhoneBase } from '../../types/phone.types';
import type { SendQueue } from '../queue/queueService';
import { runWhile } from '../runWhile';

const ASK_AGAIN_AFTER = 2 * SECOND;

/** The reply to a frame names no incident, so the owner's phone finds it in its own list. */
export const matchPressesToIncidents = (
  { device, stores: { ownAlarms, status }, client, server, detach }: PhoneBase,
  queue: SendQueue,
): void => {
  const update = (which: (press: OwnPress) => boolean, change: Partial<OwnPress>): void => {
    const { presses } = ownAlarms.getState();
    if (!presses.some(which)) return;
    ownAlarms.setState({
      presses: presses.map(press => (which(press) ? { ...press, ...change } : press)),
    });
  };

  const match = (incident: IncidentSummary, among: (press: OwnPress) => boolean): void =>
    update(press => among(press) && incident.presses.some(({ key }) => key === press.key), {
      stage: 'matched',
      incidentId: incident.id,
    });

  queue.onSettled(({ item, reply }) => {
    if (item.kind === 'sighting') {
      const key = pressKey(item.sighting);
      update(press => press.stage === 'queued' && press.key === key, { stage: 'sent' });
    } else if (reply && 'state' in reply) {
      server.put(incidentById(reply.id), reply);
      match(reply, awaitsServer);
      detach(server.refreshLive());
    } else if (item.kind === 'sos') {
      update(({ key }) => key === item.observation.id, { stage: 'ignored' });
    }
  });

  const sent = (): OwnPress[] =>
    ownAlarms.getState().presses.filter(({ stage }) => stage === 'sent');

  runWhile(
    [ownAlarms, status],
    () =>
      status.getState().token &&
      sent()
        .map(({ key }) => key)
        .join(),
    () => {
      const asked = sent();
      let isWanted = true;
      const ask = async (): Promise<void> => {
        if (!isWanted) return;
        const incidents = await client.request(incidentPage()).catch(() => null);
        if (!incidents) return void device.clock.after(ASK_AGAIN_AFTER, () => detach(ask()));
        for (const incident of incidents) match(incident, press => asked.includes(press));
        update(press => asked.includes(press), { stage: 'ignored' });
        await server.refreshLive();
      };
      detach(ask());
      return () => (isWanted = false);
    },
  );
};
