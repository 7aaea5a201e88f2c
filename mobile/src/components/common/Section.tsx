import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { Column, Line } from './Layout';

interface Props {
  title: string;
  /** Such as "2 of 6". */
  count?: string;
  children: ReactNode;
}

export const Section = ({ title, count, children }: Props): ReactNode => (
  <Column gap="m" style={styles.section}>
    <Line style={styles.heading}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {count ? (
        <AppText variant="secondary" ink="muted">
          {count}
        </AppText>
      ) : null}
    </Line>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  section: { marginTop: SPACE.m },
  heading: { justifyContent: 'space-between' },
});
