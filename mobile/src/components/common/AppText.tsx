import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { SOLID, TYPE, useStyles, type Palette } from '../../theme';

const inkColors = ({ tints, text, muted, mutedOnTint, primary, onPrimary }: Palette) => ({
  text,
  muted,
  mutedOnTint,
  primary,
  onPrimary,
  white: SOLID.white,
  onHero: SOLID.onHero,
  blue: tints.blue.ink,
  red: tints.red.ink,
  green: tints.green.ink,
  amber: tints.amber.ink,
  grey: tints.grey.ink,
});

export type Ink = keyof ReturnType<typeof inkColors>;

export const inkColor = (palette: Palette, ink: Ink): string => inkColors(palette)[ink];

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
      styles[variant],
      centred ? styles.centred : styles.left,
      useStyles(createInks)[ink],
      style,
    ]}
  />
);

const createInks = (palette: Palette) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(inkColors(palette)).map(([ink, color]) => [ink, { color }])),
  );

const styles = StyleSheet.create({
  ...TYPE,
  // Without an alignment, a right-to-left name would jump to the far side of its card.
  left: { textAlign: 'left', flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center', flexShrink: 1, maxWidth: '100%' },
});
