import { createNotices } from '../../mobile/src/modules/notices';
import { createSurroundings } from './support/surroundings';

const [DISMISSED, PRESS, HIGH] = [0, 1, 4];
const ALARM = {
  id: 'a',
  title: '<b>Al & Jo',
  body: 'Needs help\n<3',
  tone: 'urgent',
  target: 'incident/7',
};

const setUp = platform => {
  const world = createSurroundings(platform);
  const tray = new Map();
  const system = { channels: {}, initial: null };
  const notifee = {
    async createChannel(channel) {
      system.channels[channel.id] = channel;
      return channel.id;
    },
    displayNotification: async notification => tray.set(notification.id, notification),
    cancelNotification: async id => tray.delete(id),
    getInitialNotification: async () => system.initial,
    onForegroundEvent: listener => (system.inForeground = listener),
    onBackgroundEvent: listener => (system.inBackground = listener),
  };
  const notifications = {
    default: notifee,
    AndroidImportance: { HIGH },
    AndroidStyle: { BIGTEXT: 1 },
    EventType: { PRESS },
  };
  const notices = createNotices({ notifications }, world.needs);
  const show = async changes => {
    await notices.show({ ...ALARM, ...changes });
    return tray.get(ALARM.id);
  };
  return { ...world, system, tray, notices, show };
};

test('names stay text: escaped for Android, which reads HTML, and untouched on an iPhone', async () => {
  const html = 'Needs help<br>&#60;3';
  expect(await setUp('android').show()).toMatchObject({
    title: '&#60;b&#62;Al &#38; Jo',
    body: html,
    android: { style: { text: html } },
  });
  expect(await setUp('ios').show()).toMatchObject({ title: ALARM.title, body: ALARM.body });
});

test.each([
  ['urgent', HIGH, 'default'],
  ['discreet', HIGH, undefined],
  ['ordinary', undefined, 'default'],
])('on Android the %s tone has importance %s and sound %s', async (tone, importance, sound) => {
  const { show, system } = setUp('android');
  const { android } = await show({ tone });
  const channel = system.channels[android.channelId];
  expect([channel.importance, channel.sound, android.sound]).toEqual([importance, sound, sound]);
  expect(android.pressAction).toEqual({ id: 'default' });
});

test('a discreet notice on an iPhone breaks through Focus, and plays silence', async () => {
  const { ios } = await setUp('ios').show({ tone: 'discreet' });
  expect(ios).toEqual({ interruptionLevel: 'timeSensitive', sound: 'silence.wav' });
});

test('a notice with no body gets no long form, which the library would refuse', async () => {
  expect((await setUp('android').show({ body: '' })).android).not.toHaveProperty('style');
});

test('a dismissed notice leaves the tray', async () => {
  const { show, notices, tray } = setUp('android');
  await show();
  await notices.dismiss(ALARM.id);
  expect(tray.size).toBe(0);
});

test('the tap that started the app is reported once, and so is each later one', async () => {
  const { show, system, notices, clock } = setUp('android');
  system.initial = { notification: await show() };
  await system.inBackground({ type: PRESS, detail: system.initial });
  const targets = [];
  notices.onTap(target => targets.push(target));
  await clock.advance(1000);

  const detail = { notification: await show({ target: 'incident/8' }) };
  await system.inForeground({ type: DISMISSED, detail });
  expect(targets).toEqual(['incident/7']);
  await system.inForeground({ type: PRESS, detail });
  expect(targets).toEqual(['incident/7', 'incident/8']);
});
