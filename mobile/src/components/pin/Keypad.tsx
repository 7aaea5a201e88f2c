import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { RADIUS, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';
import { surfaceOf } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Line } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface Props {
  edit(change: (digits: string) => string): void;
}

const KEY_ROWS = ['123', '456', '789'];

/** Our own keys are there at once and make no sound, unlike the system's keyboard. */
export const Keypad = memo(({ edit }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const keyStyle = [styles.key, !useIsShortScreen() && styles.tall];

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      android_disableSound
      onPress={() => edit(digits => digits + digit)}
      style={[keyStyle, styles.digit]}
    >
      <AppText variant="heading" maxFontSizeMultiplier={1.4}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <>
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
          onPress={() => edit(digits => digits.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace" />
        </Touchable>
      </Line>
    </>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    key: { flex: 1, alignItems: 'center' },
    tall: { minHeight: 56 },
    digit: { ...surfaceOf(palette), borderRadius: RADIUS.control },
  });
