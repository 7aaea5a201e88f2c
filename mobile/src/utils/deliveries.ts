import type { Delivery, Incident } from '@earshot/protocol';

/** One person who was told, with the newest message of each kind. */
export interface Told extends Pick<Delivery, 'name' | 'target' | 'role'> {
  sms?: Delivery;
  push?: Delivery;
  hasAnswered: boolean;
}

export const hasLeft = ({ status }: Delivery): boolean =>
  status === 'sent' || status === 'delivered';

export const peopleTold = ({ notifications, answers }: Incident): Told[] => {
  const people = new Map<string, Told>();
  for (const delivery of notifications) {
    const { name, target, role, channel } = delivery;
    const hasAnswered = answers.some(({ phoneE164 }) => phoneE164 === target);
    people.set(target, {
      ...people.get(target),
      name,
      target,
      role,
      hasAnswered,
      [channel]: delivery,
    });
  }
  return [...people.values()];
};

export const countTexted = ({ notifications }: Incident): number =>
  new Set(
    notifications
      .filter(each => each.channel === 'sms' && hasLeft(each))
      .map(({ target }) => target),
  ).size;
