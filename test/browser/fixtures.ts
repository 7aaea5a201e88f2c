import { test as base, expect } from '@playwright/test';
import { SimulatorDriver } from '../../dev/browser/simulatorDriver';
import { createThrowAwayDatabase } from '../../dev/server/databases';

/** Each test has a database, a server and a paused clock of its own, and fails on any crash. */
export const test = base.extend<{ sim: SimulatorDriver }>({
  async sim({ page }, run) {
    const database = await createThrowAwayDatabase();
    const sim = await SimulatorDriver.start(page, database.url);
    const crashes: string[] = [];
    page.context().on('weberror', crash => crashes.push(crash.error().stack));
    await run(sim);
    const duringTheTest = [...crashes];
    await page.context().setOffline(true);
    await sim.stop();
    await database.drop();
    expect(duringTheTest).toEqual([]);
  },
});

export { expect };
