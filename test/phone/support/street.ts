import { SECOND } from '@earshot/protocol';
import { runPhone } from '../../../dev/simulator/phone/runningPhone';
import { simulateDevice } from '../../../dev/simulator/phone/simulatedDevice';
import { SPOTS } from '../../../dev/simulator/world/cast';
import {
  changeHandset,
  createWorld,
  moveThing,
  pressButton,
} from '../../../dev/simulator/world/worldStore';
import { startPhone } from '../../../mobile/src/services/phone';
import { startMemoryServer } from '../../support/memoryServer';
import { signUp, signUpOwner } from '../../support/people';
import { createWires } from './wires';

/** The app's services on simulated phones, against the in-memory server and its fake clock. */
const startStreet = async () => {
  const server = await startMemoryServer();
  const world = createWorld();
  const wires = createWires(server);
  const running = [];
  const crashes = [];

  const settle = async () => {
    do await server.loop.runDue();
    while (await wires.finishRequests());
  };

  const wait = async (ms: number, step = SECOND) => {
    await settle();
    for (let left = ms; left > 0; left -= step) {
      await server.advance(Math.min(left, step));
      await settle();
    }
  };

  /** `adapt` may replace parts of the device. */
  const switchOn = async (id, person, adapt = device => device) => {
    const disk = new Map();
    const wire = wires.connect();
    let run;
    const phone = {
      app: null,
      disk,
      wire,
      handset: () => world.getState().handsets[id],
      set: change => changeHandset(world, id, change),
      queued: () => phone.app.stores.queue.getState().items,
      bodiesPostedTo: path =>
        wire.requests
          .filter(request => request.path.endsWith(path) && request.body)
          .map(({ body }) => body),
      kill() {
        run?.kill();
        wire.dropSockets();
      },
      async restart() {
        phone.kill();
        running.push((run = runPhone(world, id, server.clock)));
        const device = simulateDevice(run, {
          wire,
          serverUrl: server.settings.PUBLIC_URL,
          firstToken: person.token,
          announce() {},
          reportCrash: error => void crashes.push(error),
          storage: {
            getItem: async key => disk.get(key) ?? null,
            setItem: async (key, value) => void disk.set(key, value),
            removeItem: async key => void disk.delete(key),
          },
        });
        phone.app = await startPhone(
          adapt({ ...device, identity: { ...device.identity, timeZone: () => 'Europe/London' } }),
        );
        await settle();
      },
    };
    await phone.restart();
    return phone;
  };

  const owner = await signUpOwner(server);
  return {
    server,
    world,
    owner,
    crashes,
    wait,
    switchOn,
    ownersPhone: adapt => switchOn('owner', owner, adapt),
    async strangersPhone(adapt) {
      moveThing(world, 'passerBy', SPOTS['High Street']);
      const person = await signUp(server, 'Tom Reed');
      return Object.assign(await switchOn('passerBy', person, adapt), { person });
    },
    async press({ isTest = false } = {}) {
      pressButton(world, 'keyring', server.clock.now(), isTest);
      await settle();
    },
    move: (spot, ...things) => things.forEach(thing => moveThing(world, thing, SPOTS[spot])),
    texts: () => server.sms.texts.map(({ text }) => text),
    async newestIncident() {
      const [newest] = (await owner.get('/incidents')).body;
      return newest && (await owner.get(`/incidents/${newest.id}`)).body;
    },
    async stop() {
      running.forEach(run => run.kill());
      await wires.finishRequests();
      await server.stop();
    },
  };
};

/** A fresh street for each test, which fails if the app reported a crash. */
export const streetForEachTest = () => {
  const street = {};
  beforeEach(async () => Object.assign(street, await startStreet()));
  afterEach(async () => {
    await street.stop();
    expect(street.crashes).toEqual([]);
  });
  return street as Awaited<ReturnType<typeof startStreet>>;
};
