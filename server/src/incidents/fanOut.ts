import { MINUTE, metresBetween, type Point } from '@earshot/protocol';
import { randomUUID } from 'node:crypto';
import { newToken } from '../core/secrets';
import { regionOfFix } from '../police/regionOfFix';
import type { Addressee, IncidentFile, Recipient } from './incidentFile';
import { tell } from './tell';

export const BETWEEN_FAN_OUTS = 5 * MINUTE;

const MOVE_THAT_MATTERS_M = 500;

/** The first fix counts as a move. */
export const hasMoved = (anchor: Point | null, fix: Point): boolean =>
  anchor === null || metresBetween(anchor, fix) >= MOVE_THAT_MATTERS_M;

/** Police follow the incident: the owner's own region serves only while there is no fix. */
const policeFor = (file: IncidentFile): Addressee[] => {
  if (file.source === 'drill' || file.policeNumbers.size === 0) return [];
  const region = file.fix ? regionOfFix(file.fix) : file.ownerRegion;
  const phone = region && file.policeNumbers.get(region);
  return phone ? [{ name: 'Police', phone, onOwnersPhone: false }] : [];
};

/** Alerts each contact and police desk that has not been alerted, once for each number. */
const alertNewcomers = (file: IncidentFile): void => {
  const newcomers: Recipient[] = [];
  const admit = (role: Recipient['role'], people: Addressee[]): void => {
    for (const person of people) {
      if (file.recipients.some(({ phone }) => phone === person.phone)) continue;
      const recipient = { ...person, role, id: randomUUID(), token: newToken() };
      for (const list of [newcomers, file.recipients, file.newRecipients]) list.push(recipient);
    }
  };
  admit('contact', file.contacts);
  admit('police', policeFor(file));
  tell(file, file.source === 'drill' ? 'drill' : 'alert', newcomers);
};

const lookForHelpers = (file: IncidentFile): void => {
  if (!file.fix) return;
  file.anchor = { lat: file.fix.lat, lng: file.fix.lng };
  if (file.askHelpers) file.probe = { incidentId: file.id, ownerId: file.ownerId, near: file.fix };
};

/** Everyone already alerted reads "pressed again". The first time, that is nobody. */
export const fanOut = (file: IncidentFile): void => {
  tell(file, 'pressedAgain', [...file.recipients]);
  alertNewcomers(file);
  lookForHelpers(file);
  file.fannedOutAt = file.now;
  file.repeatAt = null;
  file.reviewAt = null;
};

/** After a new contact, the first fix, or a long move. */
export const review = (file: IncidentFile): void => {
  file.reviewAt = null;
  if (file.source === 'drill') return;
  if (file.fix && file.anchor === null) tell(file, 'located', [...file.recipients]);
  alertNewcomers(file);
  if (file.fix && hasMoved(file.anchor, file.fix)) lookForHelpers(file);
};
