import type { Stop } from '@earshot/protocol';

interface Mailbox<Item> {
  post(item: Item): void;
  listen(listener: (item: Item) => void): Stop;
}

/** Keeps events until someone listens: the one that starts the app arrives before anyone does. */
export const createMailbox = <Item>(): Mailbox<Item> => {
  const listeners = new Set<(item: Item) => void>();
  const waiting: Item[] = [];
  return {
    post(item) {
      if (listeners.size === 0) waiting.push(item);
      [...listeners].forEach(listener => listener(item));
    },
    listen(listener) {
      listeners.add(listener);
      waiting.splice(0).forEach(item => listener(item));
      return () => void listeners.delete(listener);
    },
  };
};
