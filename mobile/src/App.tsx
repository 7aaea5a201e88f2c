import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, use, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PhoneContext } from './hooks/usePhone';
import { RootStack } from './navigation/RootStack';
import { LaunchScreen } from './screens/signIn/LaunchScreen';
import type { Phone } from './services/phone';

interface Props {
  phone: Promise<Phone>;
}

const StartedApp = (props: Props): ReactNode => {
  const phone = use(props.phone);
  return (
    <PhoneContext value={phone}>
      <QueryClientProvider client={phone.server.queries}>
        <RootStack />
      </QueryClientProvider>
    </PhoneContext>
  );
};

export const App = ({ phone }: Props): ReactNode => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <Suspense fallback={<LaunchScreen />}>
        <StartedApp phone={phone} />
      </Suspense>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
