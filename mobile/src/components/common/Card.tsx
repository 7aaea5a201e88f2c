import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SPACE, usePalette, type Palette, type Tone } from '../../theme';

export const surfaceOf = (palette: Palette, tone?: Tone): ViewStyle => ({
  borderWidth: 1,
  backgroundColor: tone ? palette.tints[tone].fill : palette.card,
  borderColor: tone ? palette.tints[tone].border : palette.border,
});

export const Card = ({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactNode => (
  <View {...rest} style={[styles.card, surfaceOf(usePalette(), tone), style]} />
);

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.l, gap: SPACE.m, boxShadow: SHADOW.card },
});
