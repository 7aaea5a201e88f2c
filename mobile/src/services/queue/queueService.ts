import { MINUTE, type Stop } from '@earshot/protocol';
import type { CallFailure } from '../../api/client';
import type { Outgoing, Queued } from '../../stores/queueStore';
import type { PhoneBase } from '../../types/phone.types';
import { retryDelay } from '../retryDelay';
import { callFor, type QueueReply } from './queuedCalls';
import { nextBatch, withinBounds, withoutExpired } from './queueRules';

interface Settlement {
  item: Queued;
  reply?: QueueReply;
  refusal?: CallFailure;
}

/** All that must reach the server goes through here, online or not. */
export interface SendQueue {
  add(outgoing: Outgoing): void;
  drop(isUnwanted: (item: Queued) => boolean): void;
  onSettled(listener: (settlement: Settlement) => void): void;
}

export const createSendQueue = ({ device, stores, client, detach }: PhoneBase): SendQueue => {
  const { clock } = device;
  const listeners: ((settlement: Settlement) => void)[] = [];
  let saving: unknown;
  let isSending = false;
  let isPrompted = false;
  let failures = 0;
  let cancelRetry: Stop | undefined;

  const queued = (): Queued[] => stores.queue.getState().items;
  const save = (items: Queued[]): void => void (saving = stores.queue.setState({ items }));
  const keepOnly = (items: Queued[]): void => {
    if (items.length < queued().length) save(items);
  };

  const send = async (item: Queued, batch: Queued[]): Promise<boolean> => {
    const result: Omit<Settlement, 'item'> = await client
      .request(callFor(item, batch, clock.now()))
      .then(
        reply => ({ reply }),
        (refusal: CallFailure) => ({ refusal }),
      );
    // Our server refuses no frame for good, so a frame leaves only on its 202.
    if (result.refusal && (item.kind === 'sighting' || !result.refusal.isFinal)) return false;
    keepOnly(queued().filter(each => !batch.includes(each)));
    for (const each of batch) listeners.forEach(listener => listener({ item: each, ...result }));
    return true;
  };

  /** Gives how long to wait before the next try, or null when all is sent. */
  const sendAll = async (): Promise<number | null> => {
    for (;;) {
      isPrompted = false;
      keepOnly(withoutExpired(queued(), clock.now()));
      const batch = nextBatch(queued());
      if (!batch[0]) return null;
      if (!stores.status.getState().token) return MINUTE;
      // Stored before the first try, since the app may be stopped at any moment.
      await saving;
      if (await send(batch[0], batch)) failures = 0;
      else if (!isPrompted) return retryDelay(failures++);
    }
  };

  const run = async (): Promise<void> => {
    let wait: number | null = retryDelay(failures);
    try {
      wait = await sendAll();
    } finally {
      isSending = false;
      if (isPrompted) flush();
      else if (wait !== null) cancelRetry = clock.after(wait, flush);
    }
  };

  const flush = (): void => {
    isPrompted = true;
    if (isSending) return;
    isSending = true;
    cancelRetry?.();
    detach(run());
  };

  device.network.onConnectionChange(isOnline => isOnline && flush());
  stores.status.subscribe((now, before) => {
    if (now.token !== before.token || (now.isVisible && !before.isVisible)) flush();
  });

  return {
    add(outgoing) {
      save(withinBounds([...queued(), { ...outgoing, queuedAt: clock.now() }]));
      flush();
    },
    drop: isUnwanted => keepOnly(queued().filter(item => !isUnwanted(item))),
    onSettled: listener => void listeners.push(listener),
  };
};
