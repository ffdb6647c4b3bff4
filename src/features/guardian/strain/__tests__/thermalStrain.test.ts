import type { Exposure, Persona } from '../../../../api/types';
import { advanceThermalStrain, NO_THERMAL_STRAIN } from '../thermalStrain';
import { createHours, MINUTE_MS, START_MS } from './strainFixtures';

function createInterval(minutes: number, exposure: Exposure | null = 'shaded') {
  return { startMs: START_MS, endMs: START_MS + minutes * MINUTE_MS, exposure };
}

test.each<[Persona, Exposure | null, number, number]>([
  ['walker', 'shaded', 50, 70],
  ['walker', 'partial', 40, 70],
  ['walker', 'exposed', 30, 63],
  ['walker', null, 30, 63],
  ['senior', 'exposed', 20, 63],
  ['stroller', 'shaded', 10, 21],
  ['pet', 'shaded', 10, 21],
])(
  'at 35 °C, %s with exposure %s for %d minutes has heat %d',
  (persona, exposure, minutes, expected) => {
    const strain = advanceThermalStrain(
      NO_THERMAL_STRAIN,
      createInterval(minutes, exposure),
      createHours(35),
      persona,
    );
    expect(strain.heat).toBeCloseTo(expected);
  },
);

test('cold alone reaches 70', () => {
  const strain = advanceThermalStrain(
    NO_THERMAL_STRAIN,
    createInterval(50),
    createHours(-17.5),
    'walker',
  );
  expect(strain.cold).toBeCloseTo(70);
});

test.each([0, 28])('%d °C adds nothing', feelsC => {
  const strain = advanceThermalStrain(
    NO_THERMAL_STRAIN,
    createInterval(60),
    createHours(feelsC),
    'walker',
  );
  expect(strain).toEqual(NO_THERMAL_STRAIN);
});

test('heat and cold decay by 0.5 per minute in mild weather', () => {
  const initial = { ...NO_THERMAL_STRAIN, heat: 40, cold: 4 };
  const strain = advanceThermalStrain(
    initial,
    createInterval(20),
    createHours(20),
    'senior',
  );
  expect(strain).toMatchObject({ heat: 30, cold: 0 });
});

test('an interval uses the temperature of each hour that it covers', () => {
  const strain = advanceThermalStrain(
    NO_THERMAL_STRAIN,
    createInterval(70),
    createHours(29, 33),
    'walker',
  );
  expect(strain.heat).toBeCloseTo(22);
});

test('an hour without a temperature neither adds nor decays', () => {
  const initial = { ...NO_THERMAL_STRAIN, heat: 40 };
  expect(
    advanceThermalStrain(
      initial,
      createInterval(90),
      createHours(null),
      'walker',
    ),
  ).toEqual(initial);
});

test('an exposed street counts as shaded after dark', () => {
  const hours = createHours(33).map(hour => ({ ...hour, isDay: false }));
  const strain = advanceThermalStrain(
    NO_THERMAL_STRAIN,
    createInterval(10, 'exposed'),
    hours,
    'walker',
  );
  expect(strain.heat).toBeCloseTo(10);
});
