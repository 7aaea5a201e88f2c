import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SHADOW, SIZE, SPACE } from '../../theme';
import { Row } from './Row';

export const showToast = (tone: 'green' | 'red', title: string, line?: string): void => {
  Toast.show({
    type: tone,
    text1: title,
    text2: line,
    visibilityTime: tone === 'red' ? 7000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${line ?? ''}`);
};

const toastRow = ({ type, text1 = '', text2, isVisible }: ToastConfigParams<unknown>): ReactNode =>
  isVisible && (
    <View style={styles.toast}>
      <Row
        icon={type === 'red' ? 'error' : 'check'}
        tone={type === 'red' ? 'red' : 'green'}
        title={text1}
        detail={text2}
      />
    </View>
  );

const CONFIG: ToastConfig = { green: toastRow, red: toastRow };

/** A sheet needs one of its own, since it is drawn above the app's. */
export const Toasts = (): ReactNode => (
  <Toast type="green" config={CONFIG} topOffset={useSafeAreaInsets().top + SIZE.header} />
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    margin: SPACE.s,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.floating,
  },
});
