import { SECOND } from '@earshot/protocol';
import { useReducer } from 'react';
import { usePhone, useStatus } from './usePhone';
import { useRepeatOnScreen } from './useRepeatOnScreen';

export const usePhoneNow = (tickMs: number = SECOND): number => {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useRepeatOnScreen(tickMs, tick);
  return usePhone().device.clock.now();
};

/** By the server's clock, which stamped the times that screens compare it with. */
export const useNow = (tickMs?: number): number => usePhoneNow(tickMs) + useStatus('clockOffset');
