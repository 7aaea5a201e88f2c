import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../../mobile/package.json';
import { inMobile, readMobile } from './support/mobileFiles';

const folderOf = name =>
  ['node_modules', '../node_modules'].map(folder => inMobile(folder, name)).find(existsSync);

test('every library with native code autolinks on both systems, except Wi-Fi on iOS', () => {
  const cli = inMobile(folderOf('react-native'), 'cli.js');
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], { cwd: inMobile(), encoding: 'utf8' }),
  );
  const native = Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(inMobile(folderOf(name), 'android')),
  );
  const unlinkedOn = platform =>
    native.filter(name => !config.dependencies[name]?.platforms[platform]);

  expect(native).toEqual(expect.arrayContaining(Object.keys(config.dependencies)));
  expect(unlinkedOn('android')).toEqual([]);
  expect(unlinkedOn('ios')).toEqual(['react-native-wifi-reborn']);
  expect(config.project.android.packageName).toBe('app.earshot');
});

const BEACONS = '@hkpuits/react-native-beacons-manager';
const ACTIONS = 'react-native-background-actions';
const JAVA = 'android/src/main/java/com';

test.each([
  [
    BEACONS,
    'follows an iPhone around',
    'ios/RNiBeacon/RNiBeacon/RNiBeacon.m',
    /SignificantLocation/,
  ],
  [BEACONS, 'prompts when loaded', 'ios/RNiBeacon/RNiBeacon/RNiBeacon.m', /ESSBeaconScanner alloc/],
  [BEACONS, 'imports a file of the app', 'lib/next/new.module.android.js', /BeaconMonitorTask/],
  [BEACONS, 'starts at boot', 'android/src/main/AndroidManifest.xml', /<receiver|<service/],
  [
    BEACONS,
    'shows itself or opens the app',
    `${JAVA}/mackentoch/beaconsandroid/BeaconsAndroidModule.java`,
    /enableForegroundServiceScanning| wakeUpAppIfNotRunning\(\);/,
  ],
  [ACTIONS, 'numbers its task', 'src/index.js', /taskName \+/],
  [
    ACTIONS,
    'crashes without a permission',
    `${JAVA}/asterinet/react/bgactions/RNBackgroundActionsTask.java`,
    /throw e;/,
  ],
  [
    'react-native-wifi-reborn',
    'ignores our SDK levels',
    'android/build.gradle',
    /safeExtGet\(\w+Sdk/,
  ],
])('patched, %s no longer %s', (library, _fault, file, trace) => {
  expect(readMobile(folderOf(library), file)).not.toMatch(trace);
});
