import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SOLID, SPACE, useStyles, type Palette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { surfaceOf } from './Card';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string | null;
  tone?: Tone;
  /** Makes the whole row a button. */
  onPress?(): void;
  /** The control at the right. */
  children?: ReactNode;
}

export const Row = ({ icon, title, detail, tone, onPress, children }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <Disc icon={icon} tone={tone} size={40} />
      <Column fill>
        <AppText variant="title">{title}</AppText>
        {detail ? (
          <AppText variant="secondary" ink="muted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {children ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

interface SwitchProps extends Omit<Props, 'onPress' | 'children'> {
  value: boolean;
  onChange(value: boolean): void;
}

export const SwitchRow = ({ value, onChange, ...row }: SwitchProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row {...row}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      ...surfaceOf(palette),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.m,
      padding: SPACE.m,
      borderRadius: RADIUS.control,
    },
    track: {
      width: 48,
      padding: 3,
      borderRadius: RADIUS.round,
      backgroundColor: palette.fieldEdge,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: SOLID.white },
  });
