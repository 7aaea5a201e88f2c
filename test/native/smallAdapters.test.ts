import { createIdentity } from '../../mobile/src/modules/identity';
import { createShare } from '../../mobile/src/modules/share';
import { createStorage } from '../../mobile/src/modules/storage';

test.each([
  ['GB', 'GB'],
  ['UN', null],
  ['150', null],
])('a phone set to the area %s has the region %s', async (country, region) => {
  const identity = createIdentity({
    deviceInfo: { getUniqueId: async () => 'phone-1', getModel: () => 'Pixel 8' },
    localize: { getCountry: () => country, getTimeZone: () => 'Europe/London' },
  });
  expect(identity.regionCode()).toBe(region);
  expect([await identity.deviceId(), identity.modelName(), identity.timeZone()]).toEqual([
    'phone-1',
    'Pixel 8',
    'Europe/London',
  ]);
});

test('closing the share sheet is no failure', async () => {
  const open = jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  });
  await expect(createShare({ open })('ABCDE-FGHJK')).resolves.toBeUndefined();
  expect(open.mock.calls[0][0].message).toBe('ABCDE-FGHJK');
});

test('the database keeps its name, so that queued alarms outlive an update', async () => {
  const databases = { earshot: { getItem: async () => 'queued' } };
  expect(await createStorage(name => databases[name]).getItem('queue')).toBe('queued');
});
