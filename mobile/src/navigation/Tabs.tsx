import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, type ReactNode } from 'react';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { ScreenProps, TabRoutes } from '../types/navigation.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const SteadyTabBar = memo(TabBar);

const drawTabBar = ({ state, navigation }: BottomTabBarProps): ReactNode => (
  <SteadyTabBar state={state} navigation={navigation} />
);

export const Tabs = ({ navigation }: ScreenProps<'Tabs'>): ReactNode => {
  // The PIN pad is drawn ahead of a press, so that none of the ten seconds goes on drawing it.
  useFocusEffect(useCallback(() => navigation.preload('Incident', {}), [navigation]));
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Safe Places" component={PlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};
