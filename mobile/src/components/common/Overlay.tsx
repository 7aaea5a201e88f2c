import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SOLID, SPACE } from '../../theme';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const InOverlay = createContext(false);

/** It steps aside when its screen does, so that it never covers an alarm's countdown. */
export const Overlay = ({ title, onClose, children }: Props): ReactNode => {
  const paddingTop = useSafeAreaInsets().top + SPACE.l;
  const isFocused = useIsFocused();
  const dimmed = <View style={[styles.scrim, { paddingTop }]}>{children}</View>;
  // An iPhone that closes a modal and its child together leaves the outer one stuck on screen.
  if (use(InOverlay)) return dimmed;
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <InOverlay value>{dimmed}</InOverlay>
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: SOLID.scrim },
});
