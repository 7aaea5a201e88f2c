import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

interface Props {
  stats: { value: number; label: string; tone: Tone }[];
}

export const StatStrip = ({ stats }: Props): ReactNode => (
  <Card style={styles.strip}>
    {stats.map(({ value, label, tone }) => (
      <Column key={label} fill centred accessible role="group" aria-label={`${label}: ${value}`}>
        <AppText variant="figure" ink={value > 0 ? tone : 'grey'}>
          {value}
        </AppText>
        <AppText variant="badge" ink="muted" centred>
          {label}
        </AppText>
      </Column>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: SPACE.m, gap: SPACE.xs },
});
