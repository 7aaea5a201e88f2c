import type { MessageKind } from '@earshot/protocol';
import { pushTo, type Outgoing } from '../notifications/outbox';
import { alarmTextFor } from './alarmTexts';
import type { IncidentFile, Recipient } from './incidentFile';
import { liveStatusOf } from './liveStatus';

const CAN_WAIT: MessageKind[] = ['allClear', 'unconfirmed', 'noSignal', 'drill'];

/** Texts each recipient, and also pushes to those who have the app. */
export const tell = (file: IncidentFile, kind: MessageKind, recipients: Recipient[]): void => {
  if (recipients.length === 0) return;
  const { id: incidentId, ownerId, who, paced } = file;
  const textFor = alarmTextFor(kind, file);
  for (const recipient of recipients) {
    if (recipient.onOwnersPhone && file.pinAt) continue;
    const about = { kind, recipientId: recipient.id };
    file.outgoing.push({
      ...about,
      ownerId,
      paced,
      lane: CAN_WAIT.includes(kind) ? 'notice' : 'alarm',
      thread: recipient.id,
      target: recipient.phone,
      body: textFor(recipient),
    });
    const appUserId = file.appUsers[recipient.phone];
    if (appUserId) {
      const content = { type: 'alert', incidentId, who, status: liveStatusOf(file) } as const;
      file.outgoing.push({ ...pushTo(appUserId, ownerId, content), ...about });
    }
  }
};

export const contactsTold = (file: IncidentFile): Recipient[] =>
  file.recipients.filter(({ role }) => role === 'contact');

export const ownerPush = ({
  id,
  ownerId,
  state,
  who,
  aboutOwner,
}: Pick<IncidentFile, 'id' | 'ownerId' | 'state' | 'who' | 'aboutOwner'>): Outgoing =>
  pushTo(ownerId, ownerId, { type: 'incident', incidentId: id, state, who, aboutOwner });

/** After the duress PIN the owner's phones hear nothing more of the incident. */
export const tellOwner = (file: IncidentFile): void => {
  if (file.hiddenAt === null && file.source !== 'drill') file.outgoing.push(ownerPush(file));
};
