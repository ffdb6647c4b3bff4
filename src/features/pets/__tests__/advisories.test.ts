import {
  buildPlannedRoute,
  buildRoute,
  buildWeatherHour,
  SHADY_ROUTE,
} from '../../../../test/fixtures/routes';
import type { WeatherHour } from '../../../api';
import { getRouteAdvisories } from '../advisories';
import { getSurfaceLengthsM } from '../surfaces';

const GOLDEN_RETRIEVER_ID = 48;

const HOT_NEXT_HOUR = [
  buildWeatherHour({ tempC: 15, feelsC: 15 }),
  buildWeatherHour({ time: '2027-07-15T15:00:00.000Z', tempC: 30, feelsC: 30 }),
];

function getAdvisories(weather: Partial<WeatherHour>, route = SHADY_ROUTE) {
  return getRouteAdvisories(
    buildPlannedRoute({ route, weatherHours: [buildWeatherHour(weather)] }),
    GOLDEN_RETRIEVER_ID,
  );
}

test.each([
  [20, 23, true],
  [23, 20, true],
  [null, 23, true],
  [22.9, 22.9, false],
])(
  'for a limit of 26 °C, air %s and feels-like %s give a heat advisory: %s',
  (tempC, feelsC, expected) => {
    expect(getAdvisories({ tempC, feelsC }).hasHeatAdvisory).toBe(expected);
  },
);

test.each([
  [25, 20, true],
  [24.9, 30, false],
])(
  'on sunlit asphalt, air %s and feels-like %s give an asphalt advisory: %s',
  (tempC, feelsC, expected) => {
    expect(getAdvisories({ tempC, feelsC }).hasAsphaltAdvisory).toBe(expected);
  },
);

test('shaded asphalt gives no asphalt advisory', () => {
  const route = buildRoute([{ lengthM: 500, surface: 'asphalt' }], {
    sunlitAsphaltM: 0,
  });

  expect(getAdvisories({ tempC: 35 }, route).hasAsphaltAdvisory).toBe(false);
});

test('a hot hour that begins during the walk counts', () => {
  const planned = buildPlannedRoute({
    departureAt: '2027-07-15T14:55:00.000Z',
    weatherHours: HOT_NEXT_HOUR,
  });

  expect(getRouteAdvisories(planned, null).peakTempC).toBe(30);
});

test('a hot hour that begins after the walk does not count', () => {
  expect(
    getRouteAdvisories(buildPlannedRoute({ weatherHours: HOT_NEXT_HOUR }), null)
      .peakTempC,
  ).toBe(15);
});

test('without a forecast the temperature is unknown', () => {
  expect(
    getRouteAdvisories(buildPlannedRoute({ weatherHours: [] }), null).peakTempC,
  ).toBeNull();
});

test('the surface lengths add up to the route', () => {
  expect(getSurfaceLengthsM(SHADY_ROUTE)).toEqual({
    soft: 380,
    hard: 710,
    sunlitAsphalt: 110,
  });
});
