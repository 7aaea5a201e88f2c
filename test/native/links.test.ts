import { createLinks } from '../../mobile/src/modules/links';
import { createEmitter, createSurroundings } from './support/surroundings';

const setUp = platform => {
  const world = createSurroundings(platform);
  const linking = {
    ...createEmitter(),
    getInitialURL: jest.fn(async () => 'earshot://sign-in/first'),
    openURL: jest.fn(async () => {}),
  };
  return { ...world, linking, links: createLinks(linking, world.needs) };
};

test('links are reported once each: at launch, while open, and in a new window', async () => {
  const { links, linking, clock, setVisible } = setUp('android');
  await clock.advance(0);
  const opened = [];
  links.onOpen(url => opened.push(url.split('/').at(-1)));

  linking.emit('url', { url: 'earshot://place/second' });
  setVisible(true);
  linking.getInitialURL.mockResolvedValue('earshot://invite/third');
  setVisible(true);
  await clock.advance(0);
  expect(opened).toEqual(['first', 'second', 'third']);
});

test.each([
  ['android', 'sms:+447700900001,+447700900002?', 'geo:51.500000,0.000000?q=51.500000,0.000000'],
  [
    'ios',
    'sms:/open?addresses=+447700900001,+447700900002&',
    'maps://?daddr=51.500000,0.000000&dirflg=w',
  ],
])('%s hands calls, texts and directions to its own apps', async (platform, text, directions) => {
  const { links, linking } = setUp(platform);
  await links.call('+447700900001');
  await links.composeText(['+447700900001', '+447700900002'], 'Al & Jo?');
  await links.showDirections({ lat: 51.5, lng: 1e-7 });
  expect(linking.openURL.mock.calls.flat()).toEqual([
    'tel:+447700900001',
    `${text}body=Al%20%26%20Jo%3F`,
    directions,
  ]);
});
