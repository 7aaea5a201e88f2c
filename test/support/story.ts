import { randomUUID } from 'node:crypto';
import { SECOND, toIso } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Database } from '../../server/src/core/database';
import { afterThisTest } from './cleanUp';
import { START } from './fakeClock';
import { TEST_SETTINGS, startMemoryServer, type MemoryServer } from './memoryServer';
import { LONDON, POLICE, PRIYA, SAM, callsTo, signUp, signUpOwner } from './people';

export const DURESS_PIN = '1357';
export const CHILDS_BUTTON = { carriedByOwner: false, assigneeLabel: 'Leo Shah' };
export const GRAN = '+447700900003';

/** The time this many seconds after the start of the test. */
export const timeAt = (seconds: number) => toIso(START + seconds * SECOND);

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

export const linkIn = (text: string) => new URL(text.split(' ').at(-1)).pathname;

export const rowsOf = async (db: Database, table: string) =>
  (await sql<Record<string, unknown>>`select * from ${sql.table(table)}`.execute(db)).rows;

/** All that the database holds, as text to search. */
export const dumpOf = async (db: Database) => {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname not like 'migrations%'`.execute(db);
  return JSON.stringify(await Promise.all(rows.map(({ name }) => rowsOf(db, name))));
};

const NAMES = { [SAM]: 'Sam', [PRIYA]: 'Priya', [GRAN]: 'Gran', [POLICE]: 'police' };
const GISTS =
  /forced to cancel|needs help|pressed again|nobody has answered|location found|all clear|without the PIN|no signal|PRACTICE|arrived|left/;

const withReaders = (server: MemoryServer) => {
  const anyone = callsTo(server);
  const textsTo = (number: string) =>
    server.sms.texts.filter(({ to }) => to === number).map(({ text }) => text);
  return {
    ...server,
    anyone,
    textsTo,
    /** Each round of texts as a line such as "10 needs help: Sam, Priya, police". */
    told() {
      const rounds = new Map<string, string[]>();
      for (const { at, to, text } of server.sms.texts) {
        const round = `${(at - START) / SECOND} ${GISTS.exec(text)?.[0]}`;
        rounds.set(round, [...(rounds.get(round) ?? []), to]);
      }
      const namesOf = (numbers: string[]) => numbers.sort().map(to => NAMES[to] ?? to);
      return [...rounds].map(([round, numbers]) => `${round}: ${namesOf(numbers).join(', ')}`);
    },
    livePageOf: (number: string) => anyone.get(linkIn(textsTo(number).at(-1))),
    liveDataOf: async (number: string) =>
      (await anyone.get(`${linkIn(textsTo(number).at(-1))}/data`)).body,
    hearReply: (from: string, text: string, secret = TEST_SETTINGS.SMS_REPLY_SECRET) =>
      anyone.get(`/sms/replies?${new URLSearchParams({ secret, from, text })}`),
    /** Gives the errors logged so far, which would otherwise fail the test at its end. */
    takeErrors: () =>
      server.logLines
        .splice(0)
        .map(line => JSON.parse(line))
        .filter(({ level }) => level >= 50),
  };
};

/** An in-memory server that lasts for this test. */
export const startServer = async (settings?: Record<string, string>, databaseUrl?: string) => {
  const server = withReaders(await startMemoryServer(settings, databaseUrl));
  afterThisTest(async () => {
    await server.stop();
    expect(server.takeErrors()).toEqual([]);
  });
  return server;
};

export type Person = Awaited<ReturnType<typeof signUp>>;

/** Adds what a person does about their newest incident. */
export const asOwner = (person: Person) => {
  const incidents = async () => (await person.get('/incidents')).body;
  const newest = async () => `/incidents/${(await incidents())[0].id}`;
  return {
    ...person,
    incidents,
    incident: async () => (await person.get(await newest())).body,
    button: async () => (await person.get('/buttons')).body[0],
    contacts: async () => (await person.get('/contacts')).body,
    cancel: async (pin?: string) => person.post(`${await newest()}/cancel`, person.pin(pin)),
    resolve: async (proof?: object) => person.post(`${await newest()}/resolve`, proof),
    shareLink: async () => person.post(`${await newest()}/link`),
    sos: (sos?: object) => person.post('/sos', { id: randomUUID(), fix: LONDON, ...sos }),
    setDuressPin: (pin = DURESS_PIN) =>
      person.put('/me/duress-pin', { ...person.pin(pin), currentPinHash: person.pin().pinHash }),
    async link(phoneE164: string, other: Person) {
      const { code } = (await person.post('/invitations', { phoneE164 })).body;
      return other.post('/links', { code });
    },
  };
};

/** Maya, with a button and two contacts, in a region with a police number. */
export const usualCase = async (button?: object, settings?: Record<string, string>) => {
  const server = await startServer(settings);
  return { server, owner: asOwner(await signUpOwner(server, button)) };
};

/** The same ten seconds after a press with counter 7, when the alerts have just gone out. */
export const activeAlarm = async (button?: object, settings?: Record<string, string>) => {
  const story = await usualCase(button, settings);
  await story.owner.hear({ counter: 7 });
  await story.server.at(10);
  return story;
};

export const ALERTS_AT_10 = '10 needs help: Sam, Priya, police';
