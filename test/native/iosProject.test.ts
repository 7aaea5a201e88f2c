import { existsSync, readdirSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../mobile/app.json';
import { SILENT_SOUND } from '../../mobile/src/modules/notices';
import { SYSTEM_PERMISSIONS } from '../../mobile/src/modules/permissions';
import { captures, inMobile, readMobile, readPng } from './support/mobileFiles';

const unquoted = value => String(value).replaceAll('"', '');
const { objects } = xcode.project(inMobile('ios/Earshot.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;
const all = kind => Object.values(objects[kind]).filter(entry => typeof entry === 'object');
const filesOf = phase =>
  all(phase)[0].files.map(({ value }) =>
    unquoted(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].name),
  );
const targetSettings = all('XCBuildConfiguration')
  .map(({ buildSettings }) => buildSettings)
  .filter(settings => settings.PRODUCT_NAME);
const readPlist = file => plist.parse(readMobile('ios', file));
const info = readPlist(targetSettings[0].INFOPLIST_FILE);
const podfile = readMobile('ios/Podfile');
const appDelegate = readMobile('ios/Earshot/AppDelegate.swift');

test('both configurations build app.earshot, for the iOS that the QR scanner needs', () => {
  const podspec = readMobile(
    '../node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
  );
  const [version] = captures(podspec, /:ios => ([\d.]+)/g);
  expect(podfile).toContain(`oldest_ios = '${version}'\nplatform :ios, oldest_ios`);
  expect(podfile).toMatch(/pods_project\.targets.*\s.*_DEPLOYMENT_TARGET'\] = oldest_ios/);
  expect(targetSettings).toHaveLength(2);
  for (const settings of targetSettings) {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.earshot');
    expect(String(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(version);
    expect(settings).not.toHaveProperty('DEVELOPMENT_TEAM');
    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(readMobile('ios', unquoted(settings.SWIFT_OBJC_BRIDGING_HEADER))).toContain(
      'RNCConfig.h',
    );
  }
});

test('the project lists every file of ours, and copies those that the app reads', () => {
  const listed = all('PBXFileReference')
    .map(({ path }) => unquoted(path))
    .filter(path => path.startsWith('Earshot/'));
  expect(listed.sort()).toEqual(
    readdirSync(inMobile('ios/Earshot'))
      .filter(file => !file.startsWith('.'))
      .map(file => `Earshot/${file}`)
      .sort(),
  );

  expect(filesOf('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      `${info.UILaunchStoryboardName}.storyboard`,
      'Images.xcassets',
      SILENT_SOUND,
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('it has the scene that iOS 27 demands, and starts the relay without one', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  const sceneDelegate = readMobile(`ios/Earshot/${className}.swift`);
  expect(sceneDelegate).toContain(`class ${className}: UIResponder, UIWindowSceneDelegate`);
  expect(filesOf('PBXSourcesBuildPhase')).toEqual(['AppDelegate.swift', `${className}.swift`]);
  expect(appDelegate).toContain('startReactNative(');
  expect(sceneDelegate).not.toContain('startReactNative(');
});

test('the link that launched the app waits for a notification that React Native does post', () => {
  const [name] = captures(appDelegate, /Notification\.Name\("(\w+)"\)/g);
  const react = '../node_modules/react-native/React';
  expect(readMobile(react, 'Base/RCTRootView.m')).toContain(`${name} = @"${name}"`);
  expect(
    readMobile(react, 'Fabric/Mounting/ComponentViews/Root/RCTRootComponentView.mm'),
  ).toContain(`postNotificationName:${name}`);
});

test('iOS wakes the app for buttons and positions', () => {
  expect(info.UIBackgroundModes).toEqual(['bluetooth-central', 'location']);
});

test('every permission has its handler compiled in, and a real sentence', () => {
  const handlers = captures(podfile, /setup_permissions\(%w\[(.+)\]\)/g)[0].split(' ');
  const source = handlers
    .map(name =>
      readMobile(
        `../node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
      ),
    )
    .join();
  expect(handlers).toEqual(expect.arrayContaining(['Notifications', 'LocationAccuracy']));
  expect(captures(source, /@"(ios\.permission\.\w+)"/g)).toEqual(
    expect.arrayContaining(Object.values(SYSTEM_PERMISSIONS.ios).flat()),
  );

  const keys = captures(source, /@"(NS\w+UsageDescription)"/g);
  expect(keys).toHaveLength(5);
  keys.forEach(key => expect(info[key]).toMatch(/^[A-Z].{40,}\.$/));
});

test('the app has our name, opens earshot:// links and has the icon font', () => {
  expect(info.CFBundleDisplayName).toBe(appName);
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['earshot'] }]);
  expect(appDelegate).toContain('RCTLinkingManager.application(');
  expect(info.UIAppFonts).toEqual(
    readdirSync(inMobile('../node_modules/@react-native-vector-icons/material-icons/fonts')),
  );
});

test("Google's map is linked, and gets its key from settings", () => {
  const [folder] = captures(podfile, /pod 'react-native-maps\/Google', :path => '(.+)'/g);
  expect(existsSync(inMobile('ios', folder, 'react-native-maps.podspec'))).toBe(true);
  expect(appDelegate).toMatch(/"GOOGLE_MAPS_IOS_KEY".*\s+GMSServices\.provideAPIKey\(mapsKey\)/);
});

test('it allows no plain HTTP to the internet, and declares no tracking', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(readPlist('Earshot/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test('the icon is there at every size, with no alpha, which the App Store refuses', () => {
  const folder = 'ios/Earshot/Images.xcassets/AppIcon.appiconset';
  const { images } = JSON.parse(readMobile(folder, 'Contents.json'));
  expect(images).toHaveLength(9);
  for (const { filename, size, scale } of images) {
    const pixels = parseFloat(size) * parseFloat(scale);
    expect(readPng(folder, filename)).toEqual({ width: pixels, height: pixels, hasAlpha: false });
  }
});
