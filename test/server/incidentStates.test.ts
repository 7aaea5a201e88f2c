import { SECOND, TEST_FLAG, isOpen } from '@earshot/protocol';
import fc from 'fast-check';
import { PIN, signUp } from '../support/people';
import { DURESS_PIN, asOwner, linkIn, startServer } from '../support/story';

const NEXT_STATES = {
  pending: ['pending', 'active', 'cancelled', 'expired'],
  active: ['active', 'cancelled', 'resolved', 'expired'],
};

const anyStep = fc.oneof(
  fc.record({ press: fc.nat(3), flags: fc.constantFrom(0, 0, TEST_FLAG) }),
  fc.record({ wait: fc.constantFrom(1, 9, 10, 100, 7300) }),
  fc.record({
    close: fc.constantFrom('cancel', 'resolve'),
    pin: fc.constantFrom(PIN, DURESS_PIN, '0000', null),
  }),
  fc.constantFrom({ sos: true }, { reveal: true }),
);

test('whatever happens, states move only forwards, no alarm is lost, and only the PIN clears one', async () => {
  const server = await startServer();
  let runs = 0;

  const play = async steps => {
    const number = `+447700900${100 + ++runs}`;
    const buttonId = `BUTTON000${100 + runs}`;
    const owner = asOwner(await signUp(server, 'Maya'));
    await owner.post('/buttons', { id: buttonId, name: 'Keyring' });
    await owner.post('/contacts', { name: 'Sam', phoneE164: number });
    await owner.setDuressPin();
    const realIncidents = () =>
      server.db
        .selectFrom('incidents')
        .selectAll()
        .where('ownerId', '=', owner.id)
        .where('coverForId', 'is', null)
        .execute();
    const states = new Map<string, string>();
    const clearedByPin = new Set<string>();

    for (const step of [{ press: 0, flags: 0 }, ...steps, { wait: 7300 }]) {
      if ('press' in step) await owner.hear({ buttonId, counter: step.press, flags: step.flags });
      if (step.sos) await owner.sos();
      if (step.reveal) await owner.post('/me/pin-check', owner.pin());
      if (step.close) {
        const [{ id }] = await owner.incidents();
        await owner.post(`/incidents/${id}/${step.close}`, step.pin ? owner.pin(step.pin) : {});
      }
      await server.advance((step.wait ?? 0) * SECOND);

      const incidents = await realIncidents();
      expect(incidents.filter(isOpen).length).toBeLessThanOrEqual(1);
      if (step.sos) expect(incidents.some(isOpen)).toBe(true);
      for (const { id, state, activatesAt } of incidents) {
        const before = states.get(id) ?? 'pending';
        expect(NEXT_STATES[before] ?? [before]).toContain(state);
        if (state === 'pending') expect(activatesAt.getTime()).toBeGreaterThan(server.clock.now());
        if (state !== before && step.pin === PIN) clearedByPin.add(id);
        if (state === 'cancelled') expect(clearedByPin).toContain(id);
        states.set(id, state);
      }
    }

    const incidents = await realIncidents();
    const alerted = incidents.filter(({ id, activatedAt }) => activatedAt || !clearedByPin.has(id));
    const texts = server.textsTo(number);
    const links = [...new Set(texts.map(linkIn))];
    expect(links).toHaveLength(alerted.length);
    for (const link of links) {
      const thread = texts.filter(text => text.endsWith(link));
      expect(thread[0]).toContain('needs help');
      expect(thread.at(-1)).toMatch(/all clear|not confirmed safe/);
    }
    expect(texts.filter(text => text.includes('all clear'))).toHaveLength(
      alerted.filter(({ id }) => clearedByPin.has(id)).length,
    );
  };

  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 6, maxLength: 16 }), play), {
    seed: 20_270_111,
    numRuns: 20,
  });
});
