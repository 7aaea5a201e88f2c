import { SECOND } from '@earshot/protocol';
import { createStayAwake } from '../../mobile/src/modules/stayAwake';
import { createSurroundings } from './support/surroundings';

const setUp = platform => {
  const { needs, clock } = createSurroundings(platform);
  const log = [];
  const service = {
    async start(task) {
      log.push('begun');
      task().then(() => log.push('ended'));
    },
  };
  return { clock, log, stayAwake: createStayAwake(service, needs) };
};

test('an iPhone asks once for each wake, and hands the time back before it runs out', async () => {
  const { stayAwake, clock, log } = setUp('ios');
  stayAwake();
  await clock.advance(24 * SECOND);
  stayAwake();
  expect(log).toEqual(['begun']);

  await clock.advance(SECOND);
  stayAwake();
  expect(log).toEqual(['begun', 'ended', 'begun']);
});

test("Android's relay service is left alone", () => {
  const { stayAwake, log } = setUp('android');
  stayAwake();
  expect(log).toEqual([]);
});
