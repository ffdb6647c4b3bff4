import { forecastHighStrain } from '../forecastStrain';
import { createHours, START_MS } from './strainFixtures';

const sunnyHalfHour = [{ durationS: 1800, exposure: 'exposed' }] as const;

test('warns a Senior who would reach 70 in the sun', () => {
  expect(
    forecastHighStrain(sunnyHalfHour, START_MS, createHours(35), 'senior'),
  ).toEqual({ cause: 'heat', afterS: 1350 });
});

test('does not warn a Walker who finishes first', () => {
  expect(
    forecastHighStrain(sunnyHalfHour, START_MS, createHours(35), 'walker'),
  ).toBeNull();
});

test('names cold as the cause', () => {
  expect(
    forecastHighStrain(sunnyHalfHour, START_MS, createHours(-25), 'senior')
      ?.cause,
  ).toBe('cold');
});

test('does not warn without a forecast', () => {
  expect(forecastHighStrain(sunnyHalfHour, START_MS, [], 'senior')).toBeNull();
});
