import {
  isOpen,
  pushIdSchema,
  pushMessageSchema,
  type PhoneMessage,
  type PushMessage,
} from '@earshot/protocol';
import { noticeForPush } from '../../content/notices';
import type { PhoneBase } from '../../types/phone.types';
import type { OwnPosition } from '../alarms/ownPosition';
import type { Helping } from '../helpingService';
import { runWhile } from '../runWhile';
import type { Session } from '../sessionService';
import { holdPushSocket } from './pushSocket';

const REMEMBERED_IDS = 200;

interface Parts {
  session: Session;
  helping: Helping;
  ownPosition: OwnPosition;
}

/** Shows each push once and in order, and acknowledges it only when it has been shown. */
export const startPush = (
  { device, stores: { status, inbox }, server, detach }: PhoneBase,
  { session, helping, ownPosition }: Parts,
): void => {
  const act = async (push: PushMessage): Promise<void> => {
    if (push.type === 'probe') return detach(helping.answerProbe(push.probeId, push.cell));
    if (inbox.getState().shownPushIds.includes(push.id)) return;
    detach(server.refreshLive());
    if (push.type === 'helpEnded') helping.stopSharing(push.requestId);
    if (push.type === 'incident' && push.aboutOwner && !isOpen(push))
      ownPosition.askWhetherToGoOn();

    const notice = noticeForPush(push, device.clock.now());
    if (typeof notice === 'string') await device.notices.dismiss(notice);
    else if (notice) await device.notices.show(notice);
    await inbox.setState(({ shownPushIds }) => ({
      shownPushIds: [...shownPushIds, push.id].slice(-REMEMBERED_IDS),
    }));
  };

  const receive = async (text: string, reply: (message: PhoneMessage) => void): Promise<void> => {
    const message: unknown = JSON.parse(text);
    const push = pushMessageSchema.safeParse(message).data;
    if (push) await act(push);
    // A kind that a newer server sends is acknowledged too, or it would come for ever.
    const id = pushIdSchema.safeParse(message).data?.id;
    if (id) reply({ ack: id });
  };

  let inOrder = Promise.resolve();
  runWhile(
    [status],
    () => status.getState().token,
    token =>
      holdPushSocket(device, token, {
        onSignedOut: () => session.onTokenRefused(token),
        onMessage(text, reply) {
          inOrder = inOrder.then(() => receive(text, reply)).catch(device.reportCrash);
        },
      }),
  );
};
