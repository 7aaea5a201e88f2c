import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SOLID, SPACE, usePalette, useStyles, type Palette } from '../../theme';
import { AppText, inkColor, type Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onPrimary',
  danger: 'white',
  accept: 'white',
  outlined: 'primary',
  plain: 'primary',
  plainDanger: 'red',
  disabled: 'grey',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof typeof INKS, 'disabled'>;
  icon?: IconName;
  /** For a screen reader, when the label alone does not say what it acts on. */
  spokenLabel?: string;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a line with other buttons. */
  inLine?: boolean;
}

export const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  spokenLabel,
  isBusy,
  disabled,
  inLine,
}: ButtonProps): ReactNode => {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const look = disabled ? 'disabled' : kind;
  const ink = INKS[look];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      style={[styles.button, styles[look], inLine && styles.inLine]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={inkColor(palette, ink)} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={20} />
      )}
      <AppText variant="title" ink={ink} centred>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: SIZE.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.control,
    },
    inLine: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
    primary: { backgroundColor: palette.primary },
    danger: { backgroundColor: SOLID.danger },
    accept: { backgroundColor: SOLID.accept },
    outlined: { backgroundColor: palette.page, borderWidth: 1, borderColor: palette.primary },
    plain: { minHeight: SIZE.touch },
    plainDanger: { minHeight: SIZE.touch },
    disabled: { backgroundColor: palette.border },
  });
