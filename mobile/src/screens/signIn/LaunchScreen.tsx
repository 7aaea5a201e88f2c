import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/common/BrandMark';
import { SOLID } from '../../theme';

/** The native launch screen, carried on until the phone's storage has been read. */
export const LaunchScreen = (): ReactNode => (
  <View style={styles.screen}>
    <BrandMark size={96} />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: SOLID.hero },
});
