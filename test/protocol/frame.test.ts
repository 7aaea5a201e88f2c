import { decodeFrame, encodeFrame, isTestFrame } from '@earshot/protocol';
import fc from 'fast-check';

const SAMPLE = Buffer.from('QUIxMkNEMzRFRjU2AgEBVw==', 'base64');
const seeded = { seed: 258, numRuns: 500 };

const anyFrame = fc.record({
  buttonId: fc.stringMatching(/^[A-Z0-9]{12}$/),
  counter: fc.nat(0xffff),
  flags: fc.nat(0xff),
  batteryPct: fc.option(fc.nat(100)),
});

test('the documented advertisement is AB12CD34EF56, counter 258, a test, at 87%', () => {
  const frame = decodeFrame(SAMPLE);
  expect(frame).toEqual({ buttonId: 'AB12CD34EF56', counter: 258, flags: 1, batteryPct: 87 });
  expect(isTestFrame(frame)).toBe(true);
});

test('every frame survives the radio, with or without a signature', () => {
  fc.assert(
    fc.property(anyFrame, fc.constantFrom([], [1, 2, 3, 4]), (frame, signature) => {
      expect(decodeFrame(Uint8Array.of(...encodeFrame(frame), ...signature))).toEqual(frame);
    }),
    seeded,
  );
});

test('another gadget’s bytes are no frame, and never a crash', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 31, size: 'max' }), bytes => {
      expect(decodeFrame(bytes)).toBeNull();
    }),
    seeded,
  );
  expect(decodeFrame(SAMPLE.subarray(0, 15))).toBeNull();
});

test('any four bytes after a good ID are a frame, in which a battery over 100 is absent', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 4, maxLength: 4 }), tail => {
      const frame = decodeFrame(Uint8Array.of(...SAMPLE.subarray(0, 12), ...tail));
      expect(frame.batteryPct).toBe(tail[3] > 100 ? null : tail[3]);
      expect(isTestFrame(frame)).toBe(tail[2].toString(2).endsWith('1'));
    }),
    seeded,
  );
});
