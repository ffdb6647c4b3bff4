import fc from 'fast-check';
import { buildRoute } from '../../../../test/fixtures/routes';
import { listExposureRuns, sumLengthM } from '../exposureRuns';
import { buildRoutePolylines } from '../routePolylines';

test('a route is drawn as a casing and one line for each run of exposure', () => {
  const route = buildRoute(
    (['shaded', 'shaded', 'partial', 'exposed'] as const).map(exposure => ({
      lengthM: 100,
      exposure,
    })),
  );
  expect(
    buildRoutePolylines(route).map(({ color, points }) => [
      color,
      points.length,
    ]),
  ).toEqual([
    ['#FFFFFF', 5],
    ['#2148E8', 3],
    ['#5FB8F0', 2],
    ['#F59E0B', 2],
  ]);
});

test('joining runs keeps the total length and leaves no equal neighbours', () => {
  const parts = fc.array(
    fc.record({
      exposure: fc.constantFrom('shaded', 'partial', 'exposed'),
      lengthM: fc.nat(500),
    }),
  );
  fc.assert(
    fc.property(parts, fc.nat(100), (input, minLengthM) => {
      const runs = listExposureRuns(input, minLengthM);
      expect(sumLengthM(runs)).toBe(sumLengthM(input));
      expect(
        runs.filter((run, index) => run.exposure === runs[index + 1]?.exposure),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a run is measured whole before it counts as too short', () => {
  expect(
    listExposureRuns(
      [
        { exposure: 'shaded', lengthM: 100 },
        { exposure: 'exposed', lengthM: 6 },
        { exposure: 'exposed', lengthM: 6 },
        { exposure: 'partial', lengthM: 6 },
      ],
      10,
    ),
  ).toEqual([
    { exposure: 'shaded', lengthM: 100 },
    { exposure: 'exposed', lengthM: 18 },
  ]);
});
