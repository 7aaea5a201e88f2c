import type { MessageKind } from '@earshot/protocol';
import { localTime } from '../core/localTime';
import { fitText } from '../notifications/fitText';
import type { IncidentFile, Recipient } from './incidentFile';

export const LIVE_PATH = '/m';

export const liveLink = (publicUrl: string, token: string): string =>
  `${publicUrl}${LIVE_PATH}/${token}`;

type Facts = Pick<
  IncidentFile,
  | 'who'
  | 'startedAt'
  | 'forced'
  | 'fix'
  | 'currentHint'
  | 'timeZone'
  | 'now'
  | 'publicUrl'
  | 'hearsReplies'
>;

const whereabouts = ({ fix }: Facts, hint: string): string => {
  if (!fix) return hint ? `${hint}, exact location not known yet` : 'Location not known yet';
  const coordinates = `${fix.lat.toFixed(5)},${fix.lng.toFixed(5)}`;
  if (hint) return `${hint}, ${coordinates}`;
  return `At ${coordinates}${fix.accuracyM === null ? '' : ` +/-${Math.round(fix.accuracyM)}m`}`;
};

const wordingOf = (kind: MessageKind, facts: Facts): ((who: string, hint: string) => string) => {
  const time = (at: Date): string => localTime(at, facts.timeZone, facts.now);
  const { fix, forced } = facts;
  const isFirstNews = kind === 'alert';
  const when = time(isFirstNews || !fix ? facts.startedAt : new Date(fix.receivedAt));
  const lastSeen = (hint: string): string =>
    fix ? `Last seen ${when}. ${whereabouts(facts, hint)}.` : `${hint || 'Location not known'}.`;
  const needsHelp = forced ? 'was forced to cancel and still needs help' : 'needs help';

  return (who, hint) => {
    switch (kind) {
      case 'alert':
        return `Earshot SOS: ${who} ${needsHelp} (${when}). ${whereabouts(facts, hint)}.`;
      case 'pressedAgain':
        return `Earshot SOS: ${who} pressed again. ${lastSeen(hint)}`;
      case 'reminder':
        return `Earshot SOS: nobody has answered ${who} yet. ${lastSeen(hint)}`;
      case 'located':
        return `Earshot SOS: location found for ${who} (${when}). ${whereabouts(facts, hint)}.`;
      case 'forced':
        return `Earshot SOS: ${who} ${needsHelp}. ${lastSeen(hint)}`;
      case 'allClear':
        return `Earshot: all clear. The alarm for ${who} was closed with the PIN at ${time(facts.now)}.`;
      case 'unconfirmed':
        return `Earshot: the alarm for ${who} was closed without the PIN, not confirmed safe${forced ? '.' : ': call them.'}`;
      case 'noSignal':
        return `Earshot: ${who}, no signal for 2 h, not confirmed safe. ${lastSeen(hint)}`;
      case 'drill':
        return `Earshot PRACTICE, no emergency: ${who} is checking that alarms reach you.`;
    }
  };
};

const ASKS_FOR_AN_ANSWER: MessageKind[] = ['alert', 'pressedAgain', 'reminder', 'drill'];

const requestTo = (
  { role }: Recipient,
  kind: MessageKind,
  { forced, hearsReplies }: Facts,
): string => {
  if (forced && kind !== 'allClear') return ' Do not call them.';
  if (role !== 'contact' || !ASKS_FOR_AN_ANSWER.includes(kind)) return '';
  if (!hearsReplies) return ' Answer here:';
  return kind === 'drill' ? ' Reply OK.' : ' Reply OK if on it.';
};

/** Each text works without its link, which comes last so that no punctuation sticks to it. */
export const alarmTextFor = (kind: MessageKind, facts: Facts): ((to: Recipient) => string) => {
  const wording = wordingOf(kind, facts);
  return to => {
    const ending = `${requestTo(to, kind, facts)} ${liveLink(facts.publicUrl, to.token)}`;
    return fitText(facts.who, facts.currentHint ?? '', (who, hint) => wording(who, hint) + ending);
  };
};
