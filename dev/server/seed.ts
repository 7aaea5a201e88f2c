import type { IssuedCode, SignedIn } from '@earshot/protocol';
import { hashSync } from 'bcryptjs';
import type { Server } from '../../server/src/app';
import { setPoliceNumber } from '../../server/src/police/queries';
import {
  BUTTONS,
  NUMBERS,
  PHONES,
  PHONE_IDS,
  TEST_PIN,
  emailOf,
  type PhoneId,
} from '../simulator/world/cast';
import type { RecordingMail } from './recordingSenders';
import { eraseRun, readRun, startRun } from './simulatorRun';

/** Makes the simulator's people through the API, as the app would. */
export const seedIfEmpty = async (
  { api, context: { db, clock } }: Server,
  mail: RecordingMail,
): Promise<void> => {
  if (await readRun(db)) return;
  await eraseRun(db);
  const tokens: Partial<Record<PhoneId, string>> = {};

  const call = async <Reply>(phone: PhoneId, route: string, payload: object): Promise<Reply> => {
    const [method, url] = route.split(' ') as ['POST', string];
    const headers = { authorization: `Bearer ${tokens[phone]}` };
    const reply = await api.inject({ method, url, payload, headers });
    if (reply.statusCode >= 400) throw new Error(`Seeding failed at ${route}: ${reply.body}`);
    return JSON.parse(reply.body || 'null') as Reply;
  };

  for (const phone of PHONE_IDS) {
    const { account, model } = PHONES[phone];
    if (!account) continue;
    const email = emailOf(phone);
    await call(phone, 'POST /auth/request', { email });
    const code = /\d+/.exec(mail.mails.pop()?.subject ?? '')?.[0];
    const proof = { email, code, deviceId: phone, deviceName: model };
    const { token, user } = await call<SignedIn>(phone, 'POST /auth/verify', proof);
    tokens[phone] = token;
    await call(phone, 'PATCH /me', { ...account, regionCode: 'GB' });
    await call(phone, 'PUT /me/pin', { pinHash: hashSync(TEST_PIN, user.pinSalt) });
  }

  await call('owner', 'POST /buttons', { id: BUTTONS.keyring.buttonId, name: 'Keyring' });
  await call('owner', 'POST /contacts', { name: 'Sam', phoneE164: NUMBERS.Sam });
  await call('owner', 'POST /contacts', { name: 'Priya', phoneE164: NUMBERS.Priya });
  const invitation = await call<IssuedCode>('owner', 'POST /invitations', {
    phoneE164: NUMBERS.Sam,
  });
  await call('contact', 'POST /links', invitation);
  await setPoliceNumber(db, { regionCode: 'GB', smsNumber: NUMBERS.Police, source: 'Simulator' });
  await startRun(db, { tokens, clockOffset: Math.max(0, clock.now() - Date.now()) });
};
