import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { surfaceOf } from './Card';

export interface PillProps {
  label: string;
  tone: Tone;
}

export const Pill = ({ label, tone }: PillProps): ReactNode => (
  <View style={[styles.pill, surfaceOf(usePalette(), tone)]}>
    <AppText variant="badge" ink={tone}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    flexShrink: 1,
  },
});
