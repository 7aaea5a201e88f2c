import { existsSync, readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { name as appName } from '../../mobile/app.json';
import { RELAY_SERVICE } from '../../mobile/src/modules/background';
import { NOTICE_ICON } from '../../mobile/src/modules/notices';
import { SYSTEM_PERMISSIONS } from '../../mobile/src/modules/permissions';
import { captures, inMobile, readMobile, readPng } from './support/mobileFiles';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parse = file => parser.parse(readMobile(MAIN, file), true);
const { manifest } = parse('AndroidManifest.xml');
const { application } = manifest;
const gradle = readMobile('android/app/build.gradle');

const permission = name =>
  manifest['uses-permission'].find(entry => entry.name === `android.permission.${name}`);
const sourceOf = ({ name }) => readMobile(MAIN, `java/app/earshot/${name.slice(1)}.kt`);

test('the manifest declares every permission that the adapters ask for or rely on', () => {
  const asked = Object.values(SYSTEM_PERMISSIONS.android)
    .flat()
    .map(name => name.split('.').at(-1));
  const forService = RELAY_SERVICE.foregroundServiceType.map(
    type => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
  );
  const reliedOn = [
    'INTERNET',
    'VIBRATE',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
  ];
  expect([...asked, ...forService, ...reliedOn].filter(name => !permission(name))).toEqual([]);
});

test('no dependency can hide beacons with neverForLocation', () => {
  expect(permission('BLUETOOTH_SCAN').remove).toBe('android:usesPermissionFlags');
});

test('the service is declared with the types that it is started with', () => {
  expect(application.service).toEqual({
    name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    exported: 'false',
    foregroundServiceType: RELAY_SERVICE.foregroundServiceType.join('|'),
  });
});

test('a reboot or an update starts the same service, in terms that the library reads', () => {
  const { receiver } = application;
  expect(receiver['intent-filter'].action.map(({ name }) => name)).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);

  const source = sourceOf(receiver);
  expect(source).toContain(`"taskName", "${RELAY_SERVICE.taskName}"`);
  expect(source).toContain(`arrayListOf("${RELAY_SERVICE.foregroundServiceType.join('", "')}")`);
  expect(parse('res/values/strings.xml').resources.string.map(entry => entry['#text'])).toEqual([
    appName,
    RELAY_SERVICE.taskTitle,
    RELAY_SERVICE.taskDesc,
  ]);

  const folder =
    '../node_modules/react-native-background-actions/android/src/main/java/com/asterinet/react/bgactions';
  const library = readdirSync(inMobile(folder))
    .map(file => readMobile(folder, file))
    .join();
  const extras = captures(source, /Extra\("(\w+)"/g);
  expect(extras).toHaveLength(6);
  expect(captures(library, /extras\.get\w+\("(\w+)"/g)).toEqual(expect.arrayContaining(extras));
});

test('the one activity shows our component and opens earshot:// links', () => {
  const { activity } = application;
  expect(activity.launchMode).toBe('singleTask');
  expect(activity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [
      { name: 'android.intent.category.DEFAULT' },
      { name: 'android.intent.category.BROWSABLE' },
    ],
    data: { scheme: 'earshot' },
  });
  expect(sourceOf(activity)).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(sourceOf(activity)).toContain('fragmentFactory = RNScreensFragmentFactory()');
});

test('every resource is well formed, and every one that is named exists', () => {
  const files = readdirSync(inMobile(MAIN), { recursive: true });
  const xmlFiles = files.filter(file => file.endsWith('.xml'));
  const values = xmlFiles
    .flatMap(file => Object.entries(parse(file).resources ?? {}))
    .flatMap(([type, entries]) => [entries].flat().map(({ name }) => `${type}/${name}`));
  const pictures = files.map(file => file.replace(/^res.([a-z]+).*[\\/](\w+)\.\w+$/, '$1/$2'));

  const text = files
    .filter(file => /\.(xml|kt)$/.test(file))
    .map(file => readMobile(MAIN, file))
    .join();
  const named = [
    ...captures(text, /(?:@|\bR\.)([a-z]+[/.]\w+)/g).map(name => name.replace('.', '/')),
    `drawable/${NOTICE_ICON}`,
    `${RELAY_SERVICE.taskIcon.type}/${RELAY_SERVICE.taskIcon.name}`,
  ];
  // AppCompat brings those that begin with abc_.
  const ours = named.filter(name => !name.includes('/abc_'));
  expect(ours.filter(name => ![...values, ...pictures].includes(name))).toEqual([]);
});

test.each(Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }))(
  'the %s icon is %d pixels square',
  (density, size) => {
    expect(readPng(MAIN, `res/mipmap-${density}/ic_launcher.png`)).toMatchObject({
      width: size,
      height: size,
    });
  },
);

test('Gradle finds the hoisted packages', () => {
  const [nodeModules] = captures(gradle, /def nodeModules = "\$rootDir\/(.+)"/g);
  const paths = [
    ...captures(readMobile('android/settings.gradle'), /includeBuild\(["'](.+?)["']/g),
    ...captures(gradle, /"\$nodeModules(.+?)"/g).map(
      file => nodeModules + file.replace('%OS-BIN%', 'osx-bin'),
    ),
  ];
  expect(paths).toHaveLength(6);
  expect(paths.filter(file => !existsSync(inMobile('android', file)))).toEqual([]);
});

test('the location library is compiled against the version that the map brings', () => {
  const [version] = captures(
    readMobile('../node_modules/react-native-maps/android/build.gradle'),
    /LocationVersion', '(.+?)'/g,
  );
  expect(readMobile('android/build.gradle')).toContain(
    `playServicesLocationVersion = "${version}"`,
  );
});

test('the app has our id, stays out of backups, and takes its keys from settings', () => {
  expect(gradle).toContain('applicationId "app.earshot"');
  expect(application.allowBackup).toBe('false');
  expect(application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsKey}',
  });
  expect(gradle).toContain('["googleMapsKey"] = project.env.get("GOOGLE_MAPS_ANDROID_KEY")');
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ["']/);
});
