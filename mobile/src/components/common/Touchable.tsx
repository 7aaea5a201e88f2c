import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Large enough for a thumb, and shows that it is pressed. */
export const Touchable = ({ style, onPress, ...rest }: Props): ReactNode => (
  <Pressable
    role="button"
    {...rest}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
