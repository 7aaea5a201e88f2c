import { chromium } from '@playwright/test';
import { createThrowAwayDatabase } from '../server/databases';
import { buildPages } from '../server/pages';
import { DESKTOP, chromiumOptions } from './chromium';
import { SimulatorDriver } from './simulatorDriver';

/** Builds the simulator, and runs `work` on it in Chromium with a throw-away database. */
export const withSimulator = async <Result>(
  work: (sim: SimulatorDriver) => Promise<Result>,
): Promise<Result> => {
  await buildPages();
  const browser = await chromium.launch(chromiumOptions());
  const database = await createThrowAwayDatabase();
  const sim = await SimulatorDriver.start(
    await browser.newContext(DESKTOP).then(context => context.newPage()),
    database.url,
  );
  try {
    return await work(sim);
  } finally {
    await browser.close();
    await sim.stop();
    await database.drop();
  }
};
