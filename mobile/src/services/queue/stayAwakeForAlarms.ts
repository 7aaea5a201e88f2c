import { isTestFrame, type Stop } from '@earshot/protocol';
import type { Queued } from '../../stores/queueStore';
import type { PhoneBase } from '../../types/phone.types';
import { runWhile } from '../runWhile';

const isUrgent = (item: Queued): boolean =>
  item.kind === 'sighting'
    ? !isTestFrame(item.sighting)
    : item.kind === 'sos' || item.kind === 'pin';

/**
 * A suspended iPhone would not notice that the network is back. Only a location watch keeps it
 * awake, so one runs, and is ignored, until the alarm is sent or has expired.
 */
export const stayAwakeForAlarms = ({ device, stores: { queue } }: PhoneBase): Stop =>
  runWhile(
    [queue],
    () => device.platform === 'ios' && queue.getState().items.some(isUrgent),
    () => device.locator.watch(() => {}),
  );
