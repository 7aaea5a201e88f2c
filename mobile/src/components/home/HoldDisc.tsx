import { DURATIONS, SECOND, repeatEvery } from '@earshot/protocol';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePhone } from '../../hooks/usePhone';
import { RADIUS, SHADOW, SOLID, SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';
import { surfaceOf } from '../common/Card';
import { Dialog } from '../common/Dialog';

const TICK_BUZZ_MS = 80;

export const HoldDisc = ({ onHeldChange }: { onHeldChange(isHeld: boolean): void }): ReactNode => {
  const styles = useStyles(createStyles);
  const { device, ownAlarms } = usePhone();
  const size = Math.min(useWindowDimensions().width / 2, 240);
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const [isConfirming, setConfirming] = useState(false);
  const hold = useRef<{ stop(): void } | null>(null);
  const wasHeld = useRef(false);

  const letGo = (): void => {
    hold.current?.stop();
    setSecondsLeft(null);
    onHeldChange(false);
  };
  useEffect(() => () => hold.current?.stop(), []);

  const startHolding = (): void => {
    letGo();
    wasHeld.current = true;
    onHeldChange(true);
    let left = DURATIONS.hold / SECOND;
    const tick = (): void => {
      if (left === 0) {
        letGo();
        return ownAlarms.raiseSos();
      }
      device.notices.vibrate(TICK_BUZZ_MS);
      setSecondsLeft(left--);
    };
    hold.current = { stop: repeatEvery(device.clock, SECOND, tick) };
    tick();
  };

  // A screen reader or a voice command cannot hold: its tap comes with no touch before it.
  const onTap = (): void => {
    if (!wasHeld.current) setConfirming(true);
    wasHeld.current = false;
  };

  const confirm = (): void => {
    setConfirming(false);
    ownAlarms.raiseSos();
  };

  return (
    <View style={styles.halo}>
      <Pressable
        role="button"
        accessibilityHint="Raises an alarm"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setConfirming(true)}
        android_disableSound
        cancelable={false}
        pressRetentionOffset={size / 2}
        onPressIn={startHolding}
        onPressOut={letGo}
        onPress={onTap}
        style={[styles.disc, { width: size, height: size }, secondsLeft !== null && styles.held]}
      >
        <AppText
          variant={secondsLeft ? 'countdown' : 'hero'}
          ink="white"
          selectable={false}
          maxFontSizeMultiplier={1.3}
        >
          {secondsLeft ?? 'SOS'}
        </AppText>
        <AppText variant="badge" ink="white" selectable={false} maxFontSizeMultiplier={1.5}>
          {secondsLeft ? 'Keep holding' : 'Press and hold'}
        </AppText>
      </Pressable>
      {isConfirming && (
        <Dialog
          icon="sos"
          tone="red"
          title="Raise the alarm?"
          message="You then have 10 seconds to cancel it with your PIN."
          onClose={() => setConfirming(false)}
          confirm={{ label: 'Send SOS', onPress: confirm }}
        />
      )}
    </View>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    halo: { ...surfaceOf(palette, 'red'), padding: SPACE.m, borderRadius: RADIUS.round },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: SOLID.sos,
      boxShadow: SHADOW.floating,
    },
    held: { transform: [{ scale: 1.1 }] },
  });
