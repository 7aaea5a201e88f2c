import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Line } from './Layout';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  children?: ReactNode;
}

export const Banner = ({ tone, icon, title, message, children }: Props): ReactNode => (
  <Card tone={tone}>
    <Line style={styles.top}>
      <Icon name={icon} ink={tone} />
      <Column fill>
        <AppText variant="title" ink={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" ink="mutedOnTint">
            {message}
          </AppText>
        ) : null}
      </Column>
    </Line>
    {children}
  </Card>
);

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
