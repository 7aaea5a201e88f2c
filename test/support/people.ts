import { randomUUID } from 'node:crypto';
import { hashSync } from 'bcryptjs';
import { toIso } from '@earshot/protocol';
import { setPoliceNumber } from '../../server/src/police/queries';
import type { MemoryServer } from './memoryServer';

export const PIN = '2468';
export const BUTTON = 'AB12CD34EF56';
export const LONDON = { lat: 51.5, lng: -0.12, accuracyM: 12 };
export const [SAM, PRIYA, POLICE] = ['+447700900001', '+447700900002', '+447700900999'];

type Server = Pick<MemoryServer, 'api' | 'mail' | 'clock' | 'db'>;

export const callsTo = (server: Pick<Server, 'api'>, token?: string) => {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const by = method => async (url: string, payload?: object) => {
    const reply = await server.api.inject({ method, url, payload, headers });
    const isJson = String(reply.headers['content-type']).includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  };
  return {
    get: by('GET'),
    post: by('POST'),
    put: by('PUT'),
    patch: by('PATCH'),
    delete: by('DELETE'),
  };
};

/** Signs in with the code from the recorded mail. */
export const signIn = async (server: Server, email: string) => {
  const anyone = callsTo(server);
  await anyone.post('/auth/request', { email });
  const [code] = /\d{6}/.exec(server.mail.mails.findLast(mail => mail.to === email).subject);
  const { token, user } = (await anyone.post('/auth/verify', { email, code })).body;
  const calls = callsTo(server, token);
  return {
    ...calls,
    id: user.id as string,
    token: token as string,
    pin: (pin = PIN) => ({ pinHash: hashSync(pin, user.pinSalt) }),
    /** Posts what a phone that hears these frames now would post. */
    hear(...frames: object[]) {
      const now = toIso(server.clock.now());
      const usual = { buttonId: BUTTON, flags: 0, heardAt: now, rssi: -60, fix: LONDON };
      const sightings = frames.map(frame => ({ id: randomUUID(), ...usual, ...frame }));
      return calls.post('/frames', { sentAt: now, sightings });
    },
  };
};

export const signUp = async (server: Server, displayName: string, profile: object = {}) => {
  const person = await signIn(server, `${randomUUID()}@example.com`);
  await person.patch('/me', {
    displayName,
    regionCode: 'GB',
    timeZone: 'Europe/London',
    ...profile,
  });
  await person.put('/me/pin', person.pin());
  return person;
};

/** An owner with a button and two contacts, in a region with a police number. */
export const signUpOwner = async (server: Server, button: object = {}) => {
  await setPoliceNumber(server.db, { regionCode: 'GB', smsNumber: POLICE, source: 'A test' });
  const owner = await signUp(server, 'Maya Shah');
  await owner.post('/buttons', { id: BUTTON, name: 'Keyring', ...button });
  await owner.post('/contacts', { name: 'Sam', phoneE164: SAM });
  await owner.post('/contacts', { name: 'Priya', phoneE164: PRIYA });
  return owner;
};
