import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Column } from './Layout';

export interface BigMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The action that fixes it. */
  children?: ReactNode;
}

/** For what is empty, has failed or has ended. */
export const BigMessage = ({
  icon,
  tone,
  title,
  message,
  children,
}: BigMessageProps): ReactNode => (
  <Column gap="l" style={styles.room}>
    <Column gap="s" centred>
      <Disc icon={icon} tone={tone} size={72} />
      <AppText variant="section" role="heading" centred>
        {title}
      </AppText>
      <AppText ink="muted" centred>
        {message}
      </AppText>
    </Column>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  room: { paddingVertical: SPACE.l, paddingHorizontal: SPACE.s },
});
