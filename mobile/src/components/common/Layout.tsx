import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that is left. */
  fill?: boolean;
}

export const Column = ({
  gap,
  fill,
  centred,
  style,
  ...rest
}: Props & { centred?: boolean }): ReactNode => (
  <View
    {...rest}
    style={[gap && gaps[gap], fill && styles.fill, centred && styles.centred, style]}
  />
);

export const Line = ({
  gap = 'm',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode => (
  <Column {...rest} gap={gap} style={[styles.line, wrap && styles.wrap, style]} />
);

/** Centres its content in the room that is left, and still scrolls when there is none. */
export const Middle = ({ children }: { children: ReactNode }): ReactNode => (
  <Column gap="m" centred style={styles.middle}>
    {children}
  </Column>
);

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
