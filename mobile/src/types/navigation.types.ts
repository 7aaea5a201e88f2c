import type { PanicButton, Place, PlaceMatch } from '@earshot/protocol';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Contacts: undefined;
  'Safe Places': undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ButtonForm: { button?: PanicButton; scannedId?: string };
  TestButton: { id: string };
  /** A press that this phone heard is shown before the server has an incident for it. */
  Incident: { id?: string; press?: string };
  History: undefined;
  FollowedAlarm: { id: string };
  HelpRequest: { id: string };
  LinkedOwners: { code?: string };
  PlaceForm: { place?: Place; imported?: PlaceMatch };
  SharePlace: { place: Place };
  ImportPlace: { code?: string };
  Phones: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads it from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it only merges
    interface RootParamList extends StackRoutes {}
  }
}
