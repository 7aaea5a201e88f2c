import type { PushMessage } from '@earshot/protocol';
import type { ConnectedPhone, PushGateway } from '../../server/src/push/pushGateway';

/** The push gateway as an in-process queue. */
export const createPushQueue = () => {
  const sent: { userId: string; payload: PushMessage }[] = [];
  const probes: { exceptUserId: string; payload: PushMessage }[] = [];
  const phones = new Set<ConnectedPhone>();
  const acknowledged = new Set<string>();
  const phonesOf = (userId: string) => [...phones].filter(phone => phone.userId === userId);

  const gateway: PushGateway = {
    register(deviceId, phone) {
      phones.add(phone);
      for (const { userId, payload } of sent) {
        const isWaiting = userId === phone.userId && !acknowledged.has(deviceId + payload.id);
        if (isWaiting) phone.receive(JSON.stringify(payload));
      }
      return {
        leave: () => void phones.delete(phone),
        async acknowledge(id) {
          acknowledged.add(deviceId + id);
          return sent.some(({ userId, payload }) => userId === phone.userId && payload.id === id);
        },
      };
    },
    async send(userId, payload) {
      sent.push({ userId, payload });
      for (const phone of phonesOf(userId)) phone.receive(JSON.stringify(payload));
    },
    async sendToHelpers(exceptUserId, payload) {
      probes.push({ exceptUserId, payload });
      for (const phone of phones) {
        if (phone.isHelper && phone.userId !== exceptUserId) phone.receive(JSON.stringify(payload));
      }
    },
    accountChanged: async userId => phonesOf(userId).forEach(phone => phone.recheck()),
  };

  const sentTo = (userId: string) =>
    sent.filter(message => message.userId === userId).map(({ payload }) => payload);
  return Object.assign(gateway, { sentTo, probes });
};
