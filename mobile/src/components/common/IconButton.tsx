import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  ink?: Ink;
  onPress(): void;
}

export const IconButton = ({ icon, label, ink, onPress }: Props): ReactNode => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} ink={ink} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
