import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { RADIUS, SIZE, SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';

interface Props extends Pick<
  TextInputProps,
  'showSoftInputOnFocus' | 'autoComplete' | 'secureTextEntry'
> {
  label: string;
  count: number;
  digits: string;
  onChange(digits: string): void;
}

// Long enough for a pasted message, of which only the digits are kept.
const PASTE_LENGTH = 200;

export const DigitCells = ({ label, count, digits, onChange, ...input }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const isInView = useIsFocused();
  return (
    <CodeField
      key={String(isInView)}
      {...input}
      autoFocus={isInView}
      aria-label={label}
      keyboardType="number-pad"
      cellCount={count}
      maxLength={PASTE_LENGTH}
      value={digits}
      onChangeText={typed => onChange(typed.normalize('NFKC').replace(/\D/g, '').slice(0, count))}
      rootStyle={styles.cells}
      textInputStyle={styles.unseenInput}
      renderCell={({ index, symbol }) => (
        <View key={index} aria-hidden style={[styles.cell, index === digits.length && styles.next]}>
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {symbol && input.secureTextEntry ? '●' : symbol}
          </AppText>
        </View>
      )}
    />
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    unseenInput: { color: palette.page },
    cells: { justifyContent: 'center', gap: SPACE.s },
    cell: {
      flex: 1,
      maxWidth: SIZE.control,
      height: SIZE.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: palette.fieldEdge,
      borderRadius: RADIUS.control,
    },
    next: { borderWidth: 2, borderColor: palette.primary },
  });
