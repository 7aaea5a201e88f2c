import { repeatEvery } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { runWhile } from '../services/runWhile';
import { usePhone } from './usePhone';

/**
 * Runs whenever the screen comes into view, and every `ms` while it stays there. It listens and
 * keeps no state, so that a screen is not drawn again just because an alarm covers it.
 */
export const useRepeatOnScreen = (ms: number | null, run: () => void): void => {
  const {
    device,
    stores: { status },
  } = usePhone();
  const navigation = useNavigation();
  const runNewest = useEffectEvent(run);
  useEffect(() => {
    if (ms === null) return undefined;
    const focus = (['focus', 'blur'] as const).map(event => ({
      subscribe: (listener: () => void) => navigation.addListener(event, listener),
    }));
    return runWhile(
      [status, ...focus],
      () => status.getState().isVisible && navigation.isFocused(),
      () => {
        runNewest();
        return repeatEvery(device.clock, ms, () => runNewest());
      },
    );
  }, [device, ms, navigation, status]);
};
