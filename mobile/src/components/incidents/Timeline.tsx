import type { Incident } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { timelineOf } from '../../utils/timeline';
import { clockTime, dayOf } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Line } from '../common/Layout';
import { Section } from '../common/Section';

export const Timeline = ({ incident }: { incident: Incident }): ReactNode => (
  <Section title="Timeline" count={dayOf(incident.startedAt)}>
    <Card role="list">
      {timelineOf(incident).map(({ at, text }, index) => (
        <Line key={index} role="listitem" style={styles.moment}>
          <AppText variant="secondary" ink="muted" style={styles.time}>
            {clockTime(at, incident.startedAt, 'HH:mm:ss')}
          </AppText>
          <Column fill>
            <AppText variant="secondary">{text}</AppText>
          </Column>
        </Line>
      ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  moment: { alignItems: 'flex-start' },
  time: { maxWidth: '35%', fontVariant: ['tabular-nums'] },
});
