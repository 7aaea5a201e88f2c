import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SOLID, SPACE } from '../../theme';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** It steps aside when its screen does, so that it never covers an alarm's countdown. */
export const Overlay = ({ title, onClose, children }: Props): ReactNode => {
  const paddingTop = useSafeAreaInsets().top + SPACE.l;
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }]}>
        {children}
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
};

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: SOLID.scrim } });
