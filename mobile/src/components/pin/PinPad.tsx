import { LIMITS } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';
import { surfaceOf } from '../common/Card';
import { Problem } from '../common/Hint';
import { Icon } from '../common/Icon';
import { Column, Line } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { DigitCells } from '../forms/DigitCells';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface Props {
  prompt: string;
  problem?: string | null;
  onEntered(pin: string): void;
  onTyping?(): void;
}

const KEY_ROWS = ['123', '456', '789'];

/** Its own keys are there at once and make no sound, unlike the system's keyboard. */
export const PinPad = ({ prompt, problem, onEntered, onTyping }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const keyStyle = [styles.key, !useIsShortScreen() && styles.tall];
  const [digits, setDigits] = useState('');
  useAnnouncement(prompt);

  const type = (pin: string): void => {
    const isWhole = pin.length === LIMITS.pinDigits;
    setDigits(isWhole ? '' : pin);
    onTyping?.();
    if (isWhole) onEntered(pin);
  };

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      android_disableSound
      onPress={() => type(digits + digit)}
      style={[keyStyle, styles.digit]}
    >
      <AppText variant="heading" maxFontSizeMultiplier={1.4}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <Column gap="s">
      {problem && !digits ? (
        <Problem centred text={problem} />
      ) : (
        <AppText variant="label" centred>
          {prompt}
        </AppText>
      )}
      <DigitCells
        label="PIN"
        count={LIMITS.pinDigits}
        digits={digits}
        onChange={type}
        secureTextEntry
        autoComplete="off"
        showSoftInputOnFocus={false}
      />
      {KEY_ROWS.map(row => (
        <Line key={row} gap="s">
          {[...row].map(digitKey)}
        </Line>
      ))}
      <Line gap="s">
        <Column fill />
        {digitKey('0')}
        <Touchable
          android_disableSound
          aria-label="Delete the last digit"
          onPress={() => setDigits(digits.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace" />
        </Touchable>
      </Line>
    </Column>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    key: { flex: 1, alignItems: 'center' },
    tall: { minHeight: 56 },
    digit: { ...surfaceOf(palette), borderRadius: RADIUS.control },
  });
