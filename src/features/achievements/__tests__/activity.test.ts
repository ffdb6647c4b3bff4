import { format } from 'date-fns/format';
import { areRingsClosed, getDayActivity, getWeekActivity } from '../activity';

// Jest runs in Europe/Berlin, where 29 March 2026 has 23 hours and 25 October 2026 has 25.

function buildWalk(startedAt: string, endedAt: string) {
  return {
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
    movingS: 1200,
    distanceM: 2000,
  };
}

test('a day sums moving time, not elapsed time', () => {
  const walks = [
    buildWalk('2026-07-15T08:00', '2026-07-15T09:00'),
    buildWalk('2026-07-15T18:00', '2026-07-15T19:00'),
  ];

  expect(getDayActivity(walks, Date.parse('2026-07-15T20:00'))).toMatchObject({
    movingS: 2400,
    distanceM: 4000,
  });
});

test('the rings are empty again after local midnight', () => {
  const walks = [buildWalk('2026-07-15T23:00', '2026-07-15T23:59')];

  expect(getDayActivity(walks, Date.parse('2026-07-16T00:00')).distanceM).toBe(
    0,
  );
});

test('a walk over midnight is split between its days', () => {
  const week = getWeekActivity(
    [buildWalk('2026-07-15T23:30', '2026-07-16T00:10')],
    Date.parse('2026-07-16T08:00'),
  );

  expect(week.map(day => day.distanceM)).toEqual([0, 0, 0, 0, 0, 1500, 500]);
});

test('the last hour of a 25-hour day belongs to it', () => {
  const walks = [buildWalk('2026-10-25T23:10', '2026-10-25T23:40')];

  expect(getDayActivity(walks, Date.parse('2026-10-25T00:30')).distanceM).toBe(
    2000,
  );
});

test('the first hour after a 23-hour day does not belong to it', () => {
  const walks = [buildWalk('2026-03-30T00:10', '2026-03-30T00:40')];

  expect(getDayActivity(walks, Date.parse('2026-03-29T12:00')).distanceM).toBe(
    0,
  );
});

test('a week over a daylight-saving change has each day once', () => {
  const week = getWeekActivity([], Date.parse('2026-03-31T00:30'));

  expect(week.map(day => format(day.dayStartMs, 'd'))).toEqual([
    '25',
    '26',
    '27',
    '28',
    '29',
    '30',
    '31',
  ]);
});

test.each([
  [1800, 3000, true],
  [1799, 3000, false],
  [1800, 2999, false],
])('%d s and %d m close both rings: %s', (movingS, distanceM, expected) => {
  expect(areRingsClosed({ dayStartMs: 0, movingS, distanceM })).toBe(expected);
});
