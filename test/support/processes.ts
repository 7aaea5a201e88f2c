import { createRig } from '../../bench/rig/rig';
import { afterThisTest } from './cleanUp';

/** A throw-away database and gateway for real server processes, which last for this test. */
export const startRig = async () => {
  const rig = await createRig();
  afterThisTest(rig.close);
  return rig;
};
