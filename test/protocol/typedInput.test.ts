import {
  buttonIdSchema,
  emailSchema,
  nameSchema,
  shortCodeSchema,
  toE164,
} from '@earshot/protocol';

test.each([
  '+447700900001',
  '07700 900001',
  '(07700) 900-001',
  '0044 7700 900001',
  '+44 (0)7700 900.001',
  '447700900001',
  'tel:+44-7700-900001',
  'Mobile: 07700 900001\n',
  '\u202A+44\u00A07700\u2011900001\u202C',
  '+44\u202F7700\u202F900001',
  '＋４４７７００９００００１',
  '٠٧٧٠٠٩٠٠٠٠١',
])('%j is the number +447700900001 in Britain', typed => {
  expect(toE164(typed, 'GB')).toBe('+447700900001');
});

test.each([
  '',
  '999',
  '07700 9',
  '07700 900001 ext. 12',
  '07700 900001, 07700 900002',
  '07700 900001 / 07700 900002',
  'Sam',
])('%j is no number to text', typed => {
  expect(toE164(typed, 'GB')).toBeNull();
});

test('with no region, only an international number can be read', () => {
  expect([toE164('07700 900001'), toE164('0044 7700 900001')]).toEqual([null, '+447700900001']);
});

test.each([
  'ab12cd34ef56',
  ' AB12-CD34-EF56\n',
  'ab12 – cd34 – ef56',
  'earshot://button/AB12CD34EF56',
])('%j is the button AB12CD34EF56', typed => {
  expect(buttonIdSchema.parse(typed)).toBe('AB12CD34EF56');
});

test('a code is found in a pasted message, but not in a link of another kind', () => {
  const message = 'Add my place: earshot://place/ABCDE-23456 thanks';
  expect(shortCodeSchema('place').parse(message)).toBe('ABCDE23456');
  expect(shortCodeSchema('invite').safeParse(message).success).toBe(false);
});

test('an email address ignores case and stray spaces', () => {
  expect(emailSchema.parse(' Maya.Shah+sos @Example.com\u200B')).toBe('maya.shah+sos@example.com');
});

test.each([
  'J.Smith',
  'St.Mary’s',
  'Sam Jr.',
  'Zoë O’Neill-Ng',
  'مريم',
  '李明',
  '👩‍👧',
  '𠮷'.repeat(40),
])('%s is a name', name => {
  expect(nameSchema('name').parse(name)).toBe(name);
});

test.each([
  '',
  '\u200B',
  'x'.repeat(41),
  'https://x',
  'www.prizes',
  'prizes.com',
  'bit.ly/x',
  '192.0.2.1',
])('%j is no name', name => {
  expect(nameSchema('name').safeParse(name).success).toBe(false);
});

test('a name loses line breaks, and characters that would reorder a text or that cannot be stored', () => {
  expect(nameSchema('name').parse(' Maya\r\n\u202EShah\u0000\ud800 ')).toBe('Maya Shah');
});
