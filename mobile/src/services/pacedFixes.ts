import { DURATIONS, type Stop } from '@earshot/protocol';
import type { Device, TimedFix } from '../types/device.types';

/** The first fix, then one every 10 s. Paced by the fixes, since an iPhone's timers can freeze. */
export const watchPacedFixes = (
  { locator, clock }: Device,
  onFix: (fix: TimedFix) => void,
): Stop => {
  let passedAt = -Infinity;
  return locator.watch(fix => {
    if (Math.abs(clock.now() - passedAt) < DURATIONS.mapRefresh) return;
    passedAt = clock.now();
    onFix(fix);
  });
};
