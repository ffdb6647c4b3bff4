import fc from 'fast-check';
import { parseHeartRateMeasurement } from '../heartRateMeasurement';

test.each([
  ['0048', { bpm: 72, hasContact: null }],
  ['16480004', { bpm: 72, hasContact: true }],
  ['0448', { bpm: 72, hasContact: false }],
  ['012c01', { bpm: 300, hasContact: null }],
  ['0148', null],
  ['', null],
])('parses "%s"', (hex, expected) => {
  expect(parseHeartRateMeasurement(Buffer.from(hex, 'hex'))).toEqual(expected);
});

test('any bytes give null or a whole number', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      const reading = parseHeartRateMeasurement(bytes);
      expect(reading === null || Number.isInteger(reading.bpm)).toBe(true);
    }),
    { seed: 1 },
  );
});
