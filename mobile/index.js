// Hermes has no random source of its own, so this comes before anything that makes an ID.
import 'react-native-get-random-values';

import { systemClock } from '@earshot/protocol';
import beaconsManager from '@hkpuits/react-native-beacons-manager';
import notifee, * as notifications from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import * as sentry from '@sentry/react-native';
import {
  AccessibilityInfo,
  AppRegistry,
  AppState,
  Linking,
  Platform,
  Vibration,
} from 'react-native';
import backgroundActions from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import config from 'react-native-config';
import deviceInfo from 'react-native-device-info';
import geolocation from 'react-native-geolocation-service';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import * as maps from 'react-native-maps';
import * as prompts from 'react-native-permissions';
import shareSheet from 'react-native-share';
import wifiManager from 'react-native-wifi-reborn';
import { name } from './app.json';
import { App } from './src/App';
import { createBackgroundWork } from './src/modules/background';
import { createBeaconMonitor } from './src/modules/beaconMonitor';
import { createBeaconScan } from './src/modules/beaconScan';
import { createBluetooth } from './src/modules/bluetooth';
import { readBuildSettings } from './src/modules/buildSettings';
import { createCrashReporter } from './src/modules/crashReports';
import { createIdentity } from './src/modules/identity';
import { createKeychain } from './src/modules/keychain';
import { createLinks } from './src/modules/links';
import { createLocator } from './src/modules/locator';
import { createNetwork } from './src/modules/network';
import { createNotices } from './src/modules/notices';
import { createPermissions } from './src/modules/permissions';
import { createQrScanner } from './src/modules/qrScanner';
import { createRadio } from './src/modules/radio';
import { createShare } from './src/modules/share';
import { createStayAwake } from './src/modules/stayAwake';
import { createStorage } from './src/modules/storage';
import { createStreetMap } from './src/modules/streetMap';
import { createWifi } from './src/modules/wifi';
import { startPhone } from './src/services/phone';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const settings = readBuildSettings(config, platform);
const reportCrash = createCrashReporter(sentry, settings);
const permissions = createPermissions({ prompts, notifee, linking: Linking }, { platform });
const basics = /** @type {const} */ ({
  platform,
  serverUrl: settings.serverUrl,
  clock: systemClock,
  reportCrash,
  permissions,
});

const locator = createLocator({ geolocation, deviceInfo }, basics);
const background = createBackgroundWork(
  { service: backgroundActions, appRegistry: AppRegistry, appState: AppState },
  basics,
);
const bluetooth = createBluetooth(BleManager, { ...basics, locator });
const stayAwake = createStayAwake(backgroundActions, basics);
const shared = { ...settings, ...basics, background, bluetooth, stayAwake };

// Loading these starts the system's camera service, which a launch for a button must not wait for.
const loadCamera = () => ({
  camera: require('react-native-vision-camera'),
  barcodes: require('react-native-vision-camera-barcode-scanner'),
});

// Outside React: a phone that was woken for a button, or has just rebooted, draws no screen.
const phone = startPhone({
  ...basics,
  locator,
  background,
  identity: createIdentity({ deviceInfo, localize }),
  radio: createRadio(bluetooth, shared),
  wifi: createWifi(wifiManager, shared),
  beacons: {
    scan: createBeaconScan(beaconsManager, shared),
    monitor: createBeaconMonitor(beaconsManager, shared),
  },
  network: createNetwork({ netInfo, fetch, WebSocket }, shared),
  keychain: createKeychain(keychain),
  storage: createStorage(createAsyncStorage),
  notices: createNotices(
    { notifications, vibration: Vibration, accessibility: AccessibilityInfo },
    shared,
  ),
  links: createLinks(Linking, shared),
  share: createShare(shareSheet),
  StreetMap: createStreetMap(maps, shared),
  QrScanner: createQrScanner(loadCamera, shared),
});

const Root = () => <App phone={phone} />;

AppRegistry.registerComponent(name, () => Root);
