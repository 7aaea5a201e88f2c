import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Hint } from './Hint';
import { Column, Line } from './Layout';
import { Pill, type PillProps } from './Pill';

interface Props extends PillProps {
  title: string;
  detail?: string | null;
  time: string;
  action: ButtonProps;
}

export const StatusCard = ({ label, tone, title, detail, time, action }: Props): ReactNode => (
  <Card style={{ borderLeftWidth: SPACE.xs, borderLeftColor: usePalette().tints[tone].ink }}>
    <Line wrap gap="xs" style={styles.top}>
      <Pill label={label} tone={tone} />
      <AppText variant="caption" ink="muted">
        {time}
      </AppText>
    </Line>
    <Column>
      <AppText variant="section">{title}</AppText>
      {detail ? <Hint>{detail}</Hint> : null}
    </Column>
    <Button
      kind={tone === 'red' ? 'danger' : 'outlined'}
      spokenLabel={`${action.label}: ${title}`}
      {...action}
    />
  </Card>
);

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
});
