import { readBuildSettings } from '../../mobile/src/modules/buildSettings';
import { exampleSettings } from './support/mobileFiles';

test('the example settings are valid, and show the defaults', () => {
  const example = exampleSettings();
  const settings = readBuildSettings(example, 'ios');
  expect(settings).toEqual(readBuildSettings({ SERVER_URL: `${example.SERVER_URL}/` }, 'ios'));
  expect(settings).toMatchObject({
    hasMapsKey: false,
    sentryDsn: null,
    buttonServiceUuid: '0000fff0-0000-1000-8000-00805f9b34fb',
  });
});

test('each system needs a Maps key of its own', () => {
  const config = { ...exampleSettings(), GOOGLE_MAPS_ANDROID_KEY: 'key' };
  expect(readBuildSettings(config, 'android').hasMapsKey).toBe(true);
  expect(readBuildSettings(config, 'ios').hasMapsKey).toBe(false);
});

test('every missing or malformed setting is named', () => {
  expect(() =>
    readBuildSettings({ BUTTON_SERVICE_UUID: '0xFFF0', BEACON_UUID: 'pitch' }, 'android'),
  ).toThrow('Correct SERVER_URL, BUTTON_SERVICE_UUID, BEACON_UUID in mobile/.env');
});
