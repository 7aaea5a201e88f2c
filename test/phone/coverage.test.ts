import { DAY, toIso } from '@earshot/protocol';
import { batteryOf } from '../../mobile/src/utils/battery';
import { findGap } from '../../mobile/src/utils/coverage';
import { START } from '../support/fakeClock';

test.each([
  [
    { batteryPct: 87, activationCount: 199 },
    { percent: 87, isEstimate: false, isLow: false },
  ],
  [
    { batteryPct: 0, activationCount: 1 },
    { percent: 0, isEstimate: false, isLow: true },
  ],
  [
    { batteryPct: null, activationCount: 40 },
    { percent: 80, isEstimate: true, isLow: false },
  ],
  [
    { batteryPct: null, activationCount: 169 },
    { percent: 16, isEstimate: true, isLow: false },
  ],
  [
    { batteryPct: null, activationCount: 170 },
    { percent: 15, isEstimate: true, isLow: true },
  ],
  [
    { batteryPct: null, activationCount: 250 },
    { percent: 0, isEstimate: true, isLow: true },
  ],
])('the battery of %j', (button, battery) => expect(batteryOf(button)).toEqual(battery));

describe('“Am I covered?”', () => {
  const sam = { name: 'Sam' };
  const keyring = { name: 'Keyring', batteryPct: 80, lastHeardAt: toIso(START - 29 * DAY) };
  const allWell = { contacts: [sam], buttons: [keyring], isRelayOn: true, now: START };

  test('it is absent when all is well, with or without a button', () => {
    expect([findGap(allWell), findGap({ ...allWell, buttons: [] })]).toEqual([null, null]);
  });

  test.each([
    ['no contacts', { contacts: [], isRelayOn: false }],
    ['no contacts', { contacts: [{ ...sam, isOwnNumber: true }] }],
    ['text to Sam failed', { contacts: [{ ...sam, lastTextFailed: true }] }],
    ['Sam replied STOP', { contacts: [{ ...sam, textsStopped: true }] }],
    ['Keyring has a low battery', { buttons: [{ ...keyring, batteryPct: 15 }] }],
    ['not been heard for 30 days', { now: START + DAY }],
    [
      'not been heard for 30 days',
      { buttons: [{ ...keyring, lastHeardAt: null, registeredAt: toIso(0) }] },
    ],
    ['relay is off', { isRelayOn: false }],
  ])('it says “%s”', (words, change) => {
    expect(findGap({ ...allWell, ...change }).message).toContain(words);
  });
});
