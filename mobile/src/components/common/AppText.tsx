import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { SOLID, TYPE, usePalette, type Palette, type Tone } from '../../theme';

export type Ink =
  Tone | 'text' | 'muted' | 'mutedOnTint' | 'primary' | 'onPrimary' | 'white' | 'onHero';

export const inkColor = (palette: Palette, ink: Ink): string => {
  if (ink === 'white' || ink === 'onHero') return SOLID[ink];
  return ink in palette.tints ? palette.tints[ink as Tone].ink : palette[ink as 'text'];
};

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centred?: boolean;
}

export const AppText = ({
  variant = 'body',
  ink = 'text',
  centred,
  style,
  ...rest
}: Props): ReactNode => (
  <Text
    {...rest}
    style={[
      TYPE[variant],
      centred ? styles.centred : styles.left,
      { color: inkColor(usePalette(), ink) },
      style,
    ]}
  />
);

// Without an alignment, a right-to-left name would jump to the far side of its card.
const styles = StyleSheet.create({
  left: { textAlign: 'left', flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center', flexShrink: 1, maxWidth: '100%' },
});
