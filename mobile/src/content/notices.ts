import { LIVE_STATUS_WORDING, isolated, type PushContent } from '@earshot/protocol';
import { targetOf } from '../services/destinations';
import type { Notice } from '../types/device.types';
import { clockTime } from '../utils/times';
import { STRANGER_NEEDS_HELP, distanceAway } from './helpRequests';
import { assigneeOf } from './incidents';

type OwnAlarmStage = 'heard' | 'notSent' | 'pending' | 'active' | 'expired';

/** One notification for each person, whether a press or a push comes first. */
export const ownAlarmNoticeId = (assignee: string | null): string => `alarm:${assignee ?? ''}`;

export const ownAlarmNotice = (
  stage: OwnAlarmStage,
  assignee: string | null,
  target: string,
): Notice => {
  const who = assignee === null ? null : isolated(assignee);
  const starting = {
    title: who ? `${who} pressed their button` : 'Your alarm is starting',
    body: 'If it was a mistake, enter your PIN within 10 seconds.',
  };
  const wording = {
    heard: starting,
    pending: starting,
    notSent: { title: 'Alarm not sent', body: 'Earshot cannot be reached. Tap to call or text.' },
    active: {
      title: who ? `${who} needs help` : 'Your alarm is on',
      body: 'Tap to see the map and who has been told.',
    },
    expired: {
      title: who ? `No signal from ${who}` : 'Your alarm has ended',
      body: 'Nothing was heard for 2 hours.',
    },
  }[stage];
  // A sound from the wearer's own pocket could give them away.
  return { ...wording, id: ownAlarmNoticeId(assignee), tone: who ? 'urgent' : 'discreet', target };
};

/** A notification to show, the id of one to take down, or null. */
export const noticeForPush = (push: PushContent, now: number): Notice | string | null => {
  switch (push.type) {
    case 'incident': {
      const assignee = assigneeOf(push);
      return push.state === 'cancelled' || push.state === 'resolved'
        ? ownAlarmNoticeId(assignee)
        : ownAlarmNotice(push.state, assignee, targetOf('incident', push.incidentId));
    }
    case 'answer':
      return {
        id: `answer:${push.incidentId}:${push.name}`,
        title: `${isolated(push.name)} ${push.isDrill ? 'answered your drill' : 'is on it'}`,
        body: 'Tap to see who has answered.',
        tone: 'nudge',
        target: targetOf('incident', push.incidentId),
      };
    case 'alert': {
      const { headline, advice, tone } = LIVE_STATUS_WORDING[push.status];
      return {
        id: `followed:${push.incidentId}`,
        title: headline(isolated(push.who)),
        body: push.status === 'drill' ? 'This is practice. Tap to answer.' : advice,
        tone: tone === 'red' || tone === 'amber' ? 'urgent' : 'ordinary',
        target: targetOf('followed', push.incidentId),
      };
    }
    case 'place': {
      const [verb, timed] =
        push.event === 'arrived' ? ['arrived at', 'Seen'] : ['left', 'Last seen'];
      return {
        id: `place:${push.who}:${push.placeName}`,
        title: `${isolated(push.who)} ${verb} ${isolated(push.placeName)}`,
        body: `${timed} there at ${clockTime(push.at, now)}.`,
        tone: 'ordinary',
        target: targetOf('home'),
      };
    }
    case 'helpRequest':
    case 'helpEnded': {
      const about = { id: `help:${push.requestId}`, target: targetOf('help', push.requestId) };
      if (push.type === 'helpRequest') {
        const body = `${distanceAway(push.distanceM)} Tap to see where.`;
        return { ...about, title: STRANGER_NEEDS_HELP, body, tone: 'urgent' };
      }
      const body = 'Thank you. Your location is no longer shared.';
      return push.wasHelping
        ? { ...about, title: 'Help is no longer needed', body, tone: 'ordinary' }
        : about.id;
    }
    case 'probe':
    case 'refresh':
      return null;
  }
};
