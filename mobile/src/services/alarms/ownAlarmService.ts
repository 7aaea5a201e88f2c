import {
  DURATIONS,
  HOUR,
  LIMITS,
  SECOND,
  type Incident,
  type PanicButton,
} from '@earshot/protocol';
import { v4 as newId } from 'uuid';
import { incidentById, resolveIncident } from '../../api/incidents';
import { assigneeOf } from '../../content/incidents';
import { ownAlarmNotice, ownAlarmNoticeId } from '../../content/notices';
import type { OwnPress } from '../../stores/ownAlarmStore';
import type { PhoneBase } from '../../types/phone.types';
import { targetOf } from '../destinations';
import type { SendQueue } from '../queue/queueService';
import type { Surroundings } from '../surroundings';
import type { OwnPosition } from './ownPosition';
import { matchPressesToIncidents } from './pressMatching';

export const NOT_SENT_AFTER = 5 * SECOND;
export const PRESS_REMEMBERED_FOR = HOUR;

/** An alarm as this phone knows it: by its presses, and by its incident once the server has one. */
export interface AlarmRef {
  presses: string[];
  incidentId: string | null;
}

export interface OwnAlarmService {
  hearButton(key: string, button: PanicButton): void;
  raiseSos(): void;
  /** The outcome comes later: as the incident's new state, or as `pinProblem`. */
  cancel(alarm: AlarmRef, pinHash: string): void;
  resolve(incidentId: string, pinHash?: string): Promise<void>;
}

interface Parts {
  queue: SendQueue;
  surroundings: Surroundings;
  ownPosition: OwnPosition;
}

export const createOwnAlarmService = (
  base: PhoneBase,
  { queue, surroundings, ownPosition }: Parts,
): OwnAlarmService => {
  const {
    device: { clock, notices },
    stores: { ownAlarms, status },
    server,
    detach,
  } = base;
  matchPressesToIncidents(base, queue);

  const heardWithin = (ms: number): OwnPress[] =>
    ownAlarms.getState().presses.filter(({ heardAt }) => Math.abs(clock.now() - heardAt) <= ms);

  const begin = (key: string, assignee: string | null): void => {
    const press: OwnPress = {
      key,
      assignee,
      heardAt: clock.now(),
      stage: 'queued',
      incidentId: null,
    };
    const others = heardWithin(PRESS_REMEMBERED_FOR).filter(other => other.key !== key);
    ownAlarms.setState({ presses: [...others, press].slice(-LIMITS.sightingsPerPost) });
    status.setState({ destination: { kind: 'press', value: key }, pinProblem: null });
    // A parent's phone never stands in for a child's button.
    if (assignee === null) ownPosition.follow(key);

    const target = targetOf('press', key);
    detach(notices.show(ownAlarmNotice('heard', assignee, target)));
    clock.after(NOT_SENT_AFTER, () => {
      const isUnchanged = ownAlarms.getState().presses.includes(press);
      if (isUnchanged) detach(notices.show(ownAlarmNotice('notSent', assignee, target)));
    });
  };

  const afterClose = (incident: Incident): void => {
    const { aboutOwner, isTest, presses } = incident;
    if (isTest) return;
    detach(notices.dismiss(ownAlarmNoticeId(assigneeOf(incident))));
    if (!aboutOwner) return;
    const followed = presses.find(({ key }) => key === ownAlarms.getState().following?.press);
    ownPosition.askWhetherToGoOn((followed ?? presses.at(-1))?.key);
  };

  queue.onSettled(({ item, reply, refusal }) => {
    if (item.kind !== 'pin') return;
    status.setState({ pinProblem: refusal?.message ?? null });
    if (reply && 'state' in reply) afterClose(reply);
  });

  return {
    hearButton(key, { carriedByOwner, assigneeLabel }) {
      if (carriedByOwner) ownPosition.noteSighting();
      if (heardWithin(DURATIONS.press).some(press => press.key === key)) return;
      begin(key, carriedByOwner ? null : assigneeLabel);
    },
    raiseSos() {
      const id = newId();
      queue.add({ kind: 'sos', observation: { ...surroundings.observe(clock.now()), id } });
      begin(id, null);
    },
    cancel({ presses, incidentId }, pinHash) {
      status.setState({ pinProblem: null });
      queue.add({ kind: 'pin', pinHash, incidentId, presses });
    },
    async resolve(incidentId, pinHash) {
      const incident = await server.send(resolveIncident(incidentId, pinHash));
      server.put(incidentById(incidentId), incident);
      afterClose(incident);
      detach(server.refreshLive());
    },
  };
};
