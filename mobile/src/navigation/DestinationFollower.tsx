import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { usePhone } from '../hooks/usePhone';
import type { Destination } from '../types/destination.types';
import type { StackRoutes } from '../types/navigation.types';

type Navigation = NavigationContainerRef<StackRoutes>;

const open = (navigation: Navigation, { kind, value }: Destination): void => {
  switch (kind) {
    case 'press':
      return navigation.navigate('Incident', { press: value });
    case 'incident':
      return navigation.navigate('Incident', { id: value });
    case 'followed':
      return navigation.navigate('FollowedAlarm', { id: value });
    case 'help':
      return navigation.navigate('HelpRequest', { id: value });
    case 'invite':
      return navigation.navigate('LinkedOwners', { code: value });
    case 'place':
      return navigation.navigate('ImportPlace', { code: value });
    case 'button':
      return navigation.navigate('ButtonForm', { scannedId: value });
    case 'home':
      if (!navigation.getRootState()?.routeNames.includes('Tabs')) return;
      return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    // A stranger's link must not move a signed-in phone to the stranger's account.
    case 'sign-in':
  }
};

/** Opens what a press, a link or a tapped notification asked for. */
export const DestinationFollower = ({ navigation }: { navigation: Navigation }): null => {
  const { status } = usePhone().stores;
  useEffect(() => {
    const follow = (): void => {
      const { destination } = status.getState();
      if (!destination || !navigation.isReady()) return;
      status.setState({ destination: null });
      Keyboard.dismiss();
      open(navigation, destination);
    };
    follow();
    const stops = [status.subscribe(follow), navigation.addListener('ready', follow)];
    return () => stops.forEach(stop => stop());
  }, [navigation, status]);
  return null;
};
