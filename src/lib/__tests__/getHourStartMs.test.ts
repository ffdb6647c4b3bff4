import { getHourStartMs } from '../getHourStartMs';

test.each([
  [
    'just after midnight',
    '2026-07-16T00:00:30+02:00',
    '2026-07-16T00:00:00+02:00',
  ],
  [
    'the first 02:30 of a 25-hour day',
    '2026-10-25T02:30:00+02:00',
    '2026-10-25T02:00:00+02:00',
  ],
  [
    'the second 02:30 of a 25-hour day',
    '2026-10-25T02:30:00+01:00',
    '2026-10-25T02:00:00+01:00',
  ],
  [
    'the hour after the gap of a 23-hour day',
    '2026-03-29T03:10:00+02:00',
    '2026-03-29T03:00:00+02:00',
  ],
])('finds the start of the hour at %s', (_, time, expected) => {
  expect(getHourStartMs(Date.parse(time))).toBe(Date.parse(expected));
});
