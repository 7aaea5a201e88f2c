import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { countSmsParts, isGsm } from '../../server/src/sms/smsLength';

test('each character up to Greek is GSM-7 exactly when the reference says so', () => {
  const characters = [
    ...Array.from({ length: 0x400 - 32 }, (_, code) => String.fromCharCode(code + 32)),
    '€',
    '\n',
  ];
  expect(characters.filter(isGsm)).toEqual(
    characters.filter(character => new SegmentedMessage(character).encodingName === 'GSM-7'),
  );
});

test.each([
  ['plain', 'abc 019,.é@'],
  ['with double-width characters', 'abc ^{}\\[]~|€'],
  ['non-Latin', 'aя中ش€ 🙂'],
])('a text that is %s has as many parts as the reference counts', (_, alphabet) => {
  const anyText = fc.string({
    unit: fc.constantFrom(...alphabet),
    minLength: 1,
    maxLength: 330,
    size: 'max',
  });
  fc.assert(
    fc.property(anyText, text => {
      expect(countSmsParts(text)).toBe(new SegmentedMessage(text).segmentsCount);
    }),
    {
      seed: 160,
      examples: [67, 70, 134, 153, 160, 306].flatMap(edge =>
        [...alphabet]
          .slice(-2)
          .flatMap(last => [[`${'a'.repeat(edge - 1)}${last}`], [`${'a'.repeat(edge)}${last}`]]),
      ),
    },
  );
});
