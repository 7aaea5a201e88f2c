import { SECOND, withDeadline } from '@earshot/protocol';
import type { AppRegistry, AppState } from 'react-native';
import type BackgroundActions from 'react-native-background-actions';
import type { BackgroundWork, Device } from '../types/device.types';

const START_WITHIN = 10 * SECOND;
const RESUME_FOR = 30 * SECOND;

/** RelayRestartReceiver.kt starts the same service, under the same name and types. */
export const RELAY_SERVICE: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'relay',
  taskTitle: 'Earshot is running',
  taskDesc: 'It stays on to hear panic buttons and notice safe places.',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: '#1E3A8A',
  foregroundServiceType: ['connectedDevice', 'location'],
};

interface Libraries {
  service: typeof BackgroundActions;
  appRegistry: typeof AppRegistry;
  appState: typeof AppState;
}

export const createBackgroundWork = (
  { service, appRegistry, appState }: Libraries,
  { clock, platform, permissions }: Pick<Device, 'clock' | 'platform' | 'permissions'>,
): BackgroundWork => {
  let endTask: (() => void) | null = null;
  let lastChange: Promise<unknown> = Promise.resolve();

  // After a reboot or a kill, Android starts the service before the app has asked for it. This
  // task holds it while the app loads. Unless `keepAlive` has taken over by then, it ends.
  if (platform === 'android') {
    const resume = (): Promise<void> => new Promise(resolve => clock.after(RESUME_FOR, resolve));
    appRegistry.registerHeadlessTask(RELAY_SERVICE.taskName, () => resume);
  }

  const isAppVisible = (): boolean => appState.currentState === 'active';

  // A service that starts while the app is on screen keeps "while in use" location afterwards.
  const isAllowed = async (): Promise<boolean> =>
    (await permissions.isGranted('bluetooth')) &&
    permissions.isGranted(
      platform === 'android' && isAppVisible() ? 'location' : 'backgroundLocation',
    );

  const stop = async (): Promise<void> => {
    if (!endTask) return;
    endTask();
    endTask = null;
    await service.stop();
  };

  const start = async (): Promise<boolean> => {
    if (endTask) return true;
    // Starting without the permissions crashes the app.
    if (!(await isAllowed())) return false;
    const ended = new Promise<void>(resolve => (endTask = resolve));
    // `start` resolves before Android has decided. The task runs only if it agreed.
    const began = new Promise<boolean>(resolve => {
      const task = (): Promise<void> => {
        resolve(true);
        return ended;
      };
      service.start(task, RELAY_SERVICE).catch(() => resolve(false));
    });
    const isRunning = await withDeadline(clock, START_WITHIN, began, false);
    if (!isRunning) await stop();
    return isRunning;
  };

  // Stopping a service that is still starting crashes the app too.
  const inTurn = <Result>(change: () => Promise<Result>): Promise<Result> => {
    const result = lastChange.then(change, change);
    lastChange = result;
    return result;
  };

  return {
    // An iPhone runs no service: its background modes wake the app.
    keepAlive: platform === 'ios' ? isAllowed : () => inTurn(start),
    release: () => inTurn(stop),
    isAppVisible,
    onVisibilityChange(listener) {
      const subscription = appState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
};
