import {
  withConnectionsCut,
  withFailingGateway,
  withServerKilled,
  withSteadyGateway,
} from '../../bench/rig/faults';
import { startRig } from '../support/processes';

const INCIDENTS = 20;

describe('with three servers on one database', () => {
  test('a gateway that takes 8 s gets each text once', async () => {
    expect(await withSteadyGateway(await startRig(), INCIDENTS, 8000)).toEqual({
      lost: 0,
      repeats: [],
    });
  });

  test('when one is killed, the others send what it had in flight, and repeat nothing else', async () => {
    const damage = await withServerKilled(await startRig(), INCIDENTS);
    expect(damage).toMatchObject({ lost: 0, repeatsBySurvivors: 0 });
    expect(damage.repeats).not.toEqual([]);
  });

  test('cutting every database connection, again and again, loses no text', async () => {
    expect((await withConnectionsCut(await startRig(), INCIDENTS)).lost).toBe(0);
  });

  test('a gateway that hangs, refuses and crawls gets again only what it did not take', async () => {
    const { lost, repeats, failed } = await withFailingGateway(await startRig(), INCIDENTS);
    expect([lost, failed, repeats.length]).toEqual([0, 42, 42]);
  });
});
