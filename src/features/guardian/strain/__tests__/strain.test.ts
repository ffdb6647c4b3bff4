import { assessStrain, getStrainLevel, type StrainInput } from '../strain';
import { NO_THERMAL_STRAIN } from '../thermalStrain';
import { createHours, recordHeartRate, START_MS } from './strainFixtures';

const input: StrainInput = {
  nowMs: START_MS + 600_000,
  persona: 'walker',
  hours: createHours(20),
  heartRateSamples: [],
  maxHeartRateBpm: 200,
};
const heatOnly = { ...NO_THERMAL_STRAIN, heat: 50 };

test.each([
  [39, 'easy'],
  [40, 'building'],
  [69, 'building'],
  [70, 'high'],
])('strain %d is %s', (total, expected) => {
  expect(getStrainLevel(total)).toBe(expected);
});

test('effort adds to heat', () => {
  expect(
    assessStrain(heatOnly, {
      ...input,
      heartRateSamples: recordHeartRate(600, () => 142),
    }).total,
  ).toBe(71);
});

test('a low heart rate does not reduce heat strain', () => {
  expect(
    assessStrain(heatOnly, {
      ...input,
      heartRateSamples: recordHeartRate(600, () => 55),
    }).total,
  ).toBe(50);
});

test('effort is off without a maximum heart rate', () => {
  const heartRateSamples = recordHeartRate(600, () => 190);
  const strain = assessStrain(NO_THERMAL_STRAIN, {
    ...input,
    heartRateSamples,
    maxHeartRateBpm: null,
  });
  expect(strain).toMatchObject({
    total: 0,
    effort: { status: 'noMaxHeartRate' },
  });
});

test('Guardian is unavailable with no forecast and no heart rate', () => {
  expect(assessStrain(NO_THERMAL_STRAIN, { ...input, hours: [] }).level).toBe(
    'unavailable',
  );
});

test('built-up strain stays visible when the forecast runs out', () => {
  expect(assessStrain(heatOnly, { ...input, hours: [] }).level).toBe(
    'building',
  );
});
