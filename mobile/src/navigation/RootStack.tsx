import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { Toasts } from '../components/common/Toasts';
import { usePreference, useStatus } from '../hooks/usePhone';
import { ButtonFormScreen } from '../screens/buttons/ButtonFormScreen';
import { TestButtonScreen } from '../screens/buttons/TestButtonScreen';
import { LinkedOwnersScreen } from '../screens/contacts/LinkedOwnersScreen';
import { FollowedAlarmScreen } from '../screens/helping/FollowedAlarmScreen';
import { HelpRequestScreen } from '../screens/helping/HelpRequestScreen';
import { HistoryScreen } from '../screens/incidents/HistoryScreen';
import { IncidentScreen } from '../screens/incidents/IncidentScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ImportPlaceScreen } from '../screens/places/ImportPlaceScreen';
import { PlaceFormScreen } from '../screens/places/PlaceFormScreen';
import { SharePlaceScreen } from '../screens/places/SharePlaceScreen';
import { PhonesScreen } from '../screens/settings/PhonesScreen';
import { LaunchScreen } from '../screens/signIn/LaunchScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { THEMES } from '../theme';
import type { StackRoutes } from '../types/navigation.types';
import { DestinationFollower } from './DestinationFollower';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootStack = (): ReactNode => {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const token = useStatus('token');
  const isOnboarded = usePreference('isOnboarded');
  const appearance = usePreference('appearance');
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemAppearance : appearance];
  if (token === undefined) return <LaunchScreen />;

  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={theme.dark || !token ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {token ? (
          <>
            {isOnboarded ? (
              <Stack.Screen name="Tabs" component={Tabs} />
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
            <Stack.Screen
              name="Incident"
              component={IncidentScreen}
              options={{ animation: 'none' }}
            />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="ButtonForm" component={ButtonFormScreen} />
            <Stack.Screen name="TestButton" component={TestButtonScreen} />
            <Stack.Screen name="FollowedAlarm" component={FollowedAlarmScreen} />
            <Stack.Screen name="HelpRequest" component={HelpRequestScreen} />
            <Stack.Screen name="LinkedOwners" component={LinkedOwnersScreen} />
            <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
            <Stack.Screen name="SharePlace" component={SharePlaceScreen} />
            <Stack.Screen name="ImportPlace" component={ImportPlaceScreen} />
            <Stack.Screen name="Phones" component={PhonesScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
      {token && <DestinationFollower navigation={navigation} />}
      <Toasts />
    </NavigationContainer>
  );
};
