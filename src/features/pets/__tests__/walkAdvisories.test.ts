import {
  buildPlannedRoute,
  buildRoute,
  buildWeatherHour,
  type Leg,
} from '../../../../test/fixtures/routes';
import { createTestServices } from '../../../../test/services';
import { walkCurrentLeg } from '../../../../test/walking';
import { ApiError, type Persona } from '../../../api';
import type { Units } from '../../../lib/format';
import { getWalkController } from '../../walk';
import { startPetAdvisories } from '../walkAdvisories';

const WHIPPET_ID = 97;
const SHADED_LEG: Leg = { lengthM: 200, bearingDeg: 0 };
const SUNLIT_ASPHALT_LEG: Leg = {
  lengthM: 60,
  bearingDeg: 0,
  surface: 'asphalt',
  exposure: 'exposed',
};

interface WalkOptions {
  legs: Leg[];
  /** The temperatures of the starting hour and of the next, which begins one minute into the walk. */
  temperaturesC: [number, number];
  persona?: Persona;
  units?: Units;
}

/** Walks the whole route and returns the advisories that were spoken. */
async function collectAdvisories({
  legs,
  temperaturesC,
  persona = 'pet',
  units = 'metric',
}: WalkOptions) {
  const services = createTestServices({
    profile: { dogBreedId: WHIPPET_ID, units },
  });
  jest
    .spyOn(services.weatherSource, 'getForecast')
    .mockRejectedValue(new ApiError());
  services.clock.setTime(Date.parse('2027-07-15T14:59:00Z'));
  startPetAdvisories(services);
  await getWalkController(services).start(
    buildPlannedRoute({
      persona,
      route: buildRoute(legs),
      departureAt: '2027-07-15T14:59:00Z',
      weatherHours: temperaturesC.map((tempC, index) =>
        buildWeatherHour({
          time: `2027-07-15T${14 + index}:00:00Z`,
          tempC,
          feelsC: tempC,
        }),
      ),
    }),
  );
  await walkCurrentLeg(services);
  return services.speech.spokenTexts.filter(text =>
    text.includes('Wellness guidance, not medical advice.'),
  );
}

test('the heat advisory is spoken once, when the temperature rises mid-walk', async () => {
  expect(
    await collectAdvisories({ legs: [SHADED_LEG], temperaturesC: [24, 29] }),
  ).toEqual([
    'It has reached 29 degrees, which is warm for your dog. Slow down and offer water. Wellness guidance, not medical advice.',
  ]);
});

test('the heat advisory uses imperial units', async () => {
  expect(
    await collectAdvisories({
      legs: [SHADED_LEG],
      temperaturesC: [24, 30],
      units: 'imperial',
    }),
  ).toEqual([expect.stringContaining('86 degrees')]);
});

test('two stretches of hot asphalt within 10 minutes are announced once', async () => {
  const legs = [
    SHADED_LEG,
    SUNLIT_ASPHALT_LEG,
    SHADED_LEG,
    SUNLIT_ASPHALT_LEG,
    SHADED_LEG,
  ];

  expect(await collectAdvisories({ legs, temperaturesC: [25, 25] })).toEqual([
    expect.stringContaining('hot for paws'),
  ]);
});

test('a stretch of hot asphalt after more than 10 minutes is announced again', async () => {
  const legs = [
    SHADED_LEG,
    SUNLIT_ASPHALT_LEG,
    { ...SHADED_LEG, lengthM: 1000 },
    SUNLIT_ASPHALT_LEG,
    SHADED_LEG,
  ];

  expect(
    await collectAdvisories({ legs, temperaturesC: [25, 25] }),
  ).toHaveLength(2);
});

test('another persona hears no advisory', async () => {
  expect(
    await collectAdvisories({
      legs: [SHADED_LEG, SUNLIT_ASPHALT_LEG],
      temperaturesC: [35, 35],
      persona: 'walker',
    }),
  ).toEqual([]);
});
