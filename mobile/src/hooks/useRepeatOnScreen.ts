import { repeatEvery } from '@earshot/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePhone, useStatus } from './usePhone';

/** Runs whenever the screen comes into view, and every `ms` while it stays there. */
export const useRepeatOnScreen = (ms: number | null, run: () => void): void => {
  const { clock } = usePhone().device;
  const isFocused = useIsFocused();
  const isShown = useStatus('isVisible') && isFocused;
  const runNewest = useEffectEvent(run);
  useEffect(() => {
    if (!isShown || ms === null) return undefined;
    runNewest();
    return repeatEvery(clock, ms, () => runNewest());
  }, [clock, isShown, ms]);
};
