import { DURATIONS, SECOND, isolated } from '@earshot/protocol';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhoneNow } from '../../hooks/useNow';
import { usePhone } from '../../hooks/usePhone';
import { AppText } from '../common/AppText';
import { Middle } from '../common/Layout';
import { Waiting } from '../common/Loading';

const BUZZ_MS = 120;

interface Props {
  /** On the phone's clock. */
  endsAt: number;
  assignee: string | null;
}

export const Countdown = ({ endsAt, assignee }: Props): ReactNode => {
  const { notices } = usePhone().device;
  const msLeft = Math.min(endsAt - usePhoneNow(SECOND / 4), DURATIONS.cancelWindow);
  const seconds = Math.max(0, Math.ceil(msLeft / SECOND));
  useAnnouncement(
    seconds > 0 && seconds % 5 === 0 ? `The alarm goes out in ${seconds} seconds` : null,
  );

  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (seconds === 0) return;
    notices.vibrate(BUZZ_MS);
    scale.set(withSequence(withTiming(1.15, { duration: BUZZ_MS }), withTiming(1)));
  }, [notices, scale, seconds]);

  return (
    <Middle>
      <AppText variant="section" role="heading" centred>
        {assignee === null
          ? 'Your alarm goes out in'
          : `The alarm for ${isolated(assignee)} goes out in`}
      </AppText>
      <Animated.View style={pulse}>
        <AppText variant="countdown" ink="red" role="timer" maxFontSizeMultiplier={1.3}>
          {seconds}
        </AppText>
      </Animated.View>
      {seconds === 0 && <Waiting label="Waiting to hear that it went out…" />}
    </Middle>
  );
};
