import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Line } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  /** The name of the card, for a screen reader. */
  of: string;
  first: { icon: IconName; label: string; onPress(): void }[];
  onEdit(): void;
  onDelete(): void;
}

/** The foot of a contact's or a place's card. */
export const CardActions = ({ of, first, onEdit, onDelete }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const actions = [
    ...first.map(action => ({ ...action, ink: 'primary' as const })),
    { icon: 'edit', label: 'Edit', ink: 'primary', onPress: onEdit },
    { icon: 'delete', label: 'Delete', ink: 'red', onPress: onDelete },
  ] as const;
  return (
    <Line wrap gap="xs" style={styles.foot}>
      {actions.map(({ icon, label, ink, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label} ${of}`}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} ink={ink} size={18} />
          <AppText variant="label" ink={ink}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Line>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    foot: {
      marginHorizontal: -SPACE.l,
      marginBottom: -SPACE.l,
      borderTopWidth: 1,
      borderColor: palette.border,
    },
    action: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  });
