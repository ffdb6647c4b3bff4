import {
  getActiveDepartureMs,
  listDepartureHours,
  resolveDepartureMs,
} from '../departure';

const parseTime = (time: string) => Date.parse(`2026-07-15T${time}:00Z`);

test('a chosen hour stays chosen while it lasts', () => {
  expect(getActiveDepartureMs(parseTime('13:00'), parseTime('13:59'))).toBe(
    parseTime('13:00'),
  );
});

test('a chosen hour becomes "leave now" once it has passed', () => {
  expect(
    getActiveDepartureMs(parseTime('13:00'), parseTime('14:00')),
  ).toBeNull();
});

test('a departure in the past is planned for now', () => {
  expect(resolveDepartureMs(parseTime('13:00'), parseTime('13:20'))).toBe(
    parseTime('13:20'),
  );
});

test('the hours on offer skip the one that daylight saving removes', () => {
  const hours = listDepartureHours(Date.parse('2026-03-29T00:30:00+01:00'));
  expect(hours.slice(0, 3).map(timeMs => new Date(timeMs).getHours())).toEqual([
    1, 3, 4,
  ]);
});

test('the first hour on offer is in the future during the repeated autumn hour', () => {
  const [firstMs] = listDepartureHours(Date.parse('2026-10-25T02:30:00+01:00'));
  expect(firstMs).toBe(Date.parse('2026-10-25T03:00:00+01:00'));
});
