import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ReanimatedLogLevel, configureReanimatedLogger } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { runPhone } from '../../dev/simulator/phone/runningPhone';
import { simulateDevice } from '../../dev/simulator/phone/simulatedDevice';
import { createWorld, pressButton } from '../../dev/simulator/world/worldStore';
import { App } from '../../mobile/src/App';
import { startPhone } from '../../mobile/src/services/phone';
import { createFakeClock } from '../support/fakeClock';
import stored from './support/storedByVersion1.json';

// Every other screen test runs on the web's renderer, which forgives what a phone's does not.

// react-native-sortables passes dependency lists, which Reanimated ignores with a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

test('on the native renderer, with no network, the app opens what version 1 stored', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const clock = createFakeClock();
  const world = createWorld();
  const crashes = [];
  const disk = new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  const phone = startPhone(
    simulateDevice(runPhone(world, 'owner', clock), {
      serverUrl: 'https://earshot.example',
      firstToken: 'token',
      wire: { fetch: () => Promise.reject(new Error('Offline')), openSocket: () => ({}) },
      storage: {
        getItem: async key => disk.get(key) ?? null,
        setItem: async (key, value) => disk.set(key, value),
      },
      announce() {},
      reportCrash: error => crashes.push(error),
    }),
  );
  const tap = async name => {
    const target = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(target));
  };

  render(<SafeAreaProvider initialMetrics={metrics} />);
  await act(async () =>
    screen.rerender(
      <SafeAreaProvider initialMetrics={metrics}>
        <App phone={phone} />
      </SafeAreaProvider>,
    ),
  );

  await tap('Edit Keyring');
  await tap('Back');
  await tap('Contacts');
  await tap('Edit Priya');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+44 7700 900002');
  await tap('Close');
  await tap('Safe Places');
  await tap('Edit Home');
  expect(screen.getByLabelText('Wi-Fi name')).toHaveDisplayValue('ShahFamily');
  await tap('Back');
  await tap('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await act(async () => pressButton(world, 'keyring', clock.now()));
  expect(await screen.findByRole('timer')).toHaveTextContent('10');
  for (const digit of '2468') await tap(digit);
  expect(await screen.findByText(/Not cancelled yet/)).toBeOnTheScreen();

  const { items } = (await phone).stores.queue.getState();
  expect(items.slice(0, stored.queue.state.items.length)).toEqual(stored.queue.state.items);
  expect(crashes).toEqual([]);
});
