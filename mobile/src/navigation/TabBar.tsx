import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { SPACE, useStyles, type Palette } from '../theme';
import type { TabRoutes } from '../types/navigation.types';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Contacts: 'people',
  'Safe Places': 'place',
  Settings: 'settings',
};

export const TabBar = ({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  // VoiceOver has no word for a tab.
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const ink = isActive ? 'primary' : 'muted';
        return (
          <Touchable
            key={key}
            role={role}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name as keyof TabRoutes]} ink={ink} />
            <AppText variant="caption" ink={ink} centred maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
            <View style={[styles.mark, isActive && styles.activeMark]} />
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: palette.card,
      borderTopWidth: 1,
      borderColor: palette.border,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACE.s, paddingBottom: SPACE.xs },
    mark: { width: 40, height: 3, borderRadius: 2 },
    activeMark: { backgroundColor: palette.primary },
  });
