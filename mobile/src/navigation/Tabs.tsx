import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from '../types/navigation.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export const Tabs = (): ReactNode => (
  <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Contacts" component={ContactsScreen} />
    <Tab.Screen name="Safe Places" component={PlacesScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
