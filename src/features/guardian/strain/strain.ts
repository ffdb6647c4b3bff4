import type { Persona } from '../../../api/types';
import { findWeatherHour } from '../../../lib/findWeatherHour';
import {
  computeEffortStrain,
  getCurrentBpm,
  getSustainedBpm,
  type HeartRateSample,
} from './effortStrain';
import {
  MAX_STRAIN,
  type ForecastHour,
  type ThermalStrain,
} from './thermalStrain';

const BUILDING_STRAIN = 40;
export const HIGH_STRAIN = 70;

export type StrainLevel = 'easy' | 'building' | 'high';
export type GuardianLevel = StrainLevel | 'unavailable';

export type Effort =
  | { status: 'noHeartRate' | 'noMaxHeartRate' | 'collecting' }
  | { status: 'measured'; sustainedPct: number; strain: number };

export interface Strain extends ThermalStrain {
  /** Heat, cold and effort together, as a whole number from 0 to 100. */
  total: number;
  level: GuardianLevel;
  /** Null without a forecast for this time. */
  feelsC: number | null;
  effort: Effort;
}

export interface StrainInput {
  nowMs: number;
  persona: Persona;
  hours: readonly ForecastHour[];
  heartRateSamples: readonly HeartRateSample[];
  maxHeartRateBpm: number | null;
}

export function getStrainLevel(total: number): StrainLevel {
  if (total >= HIGH_STRAIN) return 'high';
  return total >= BUILDING_STRAIN ? 'building' : 'easy';
}

export function getEffortStrain(effort: Effort): number {
  return effort.status === 'measured' ? effort.strain : 0;
}

export function sumStrain(
  { heat, cold }: ThermalStrain,
  effortStrain = 0,
): number {
  return Math.min(MAX_STRAIN, Math.round(heat + cold + effortStrain));
}

/** Combines accumulated heat and cold with the current effort. */
export function assessStrain(
  thermal: ThermalStrain,
  input: StrainInput,
): Strain {
  const feelsC = findWeatherHour(input.hours, input.nowMs)?.feelsC ?? null;
  const effort = assessEffort(input);
  const total = sumStrain(thermal, getEffortStrain(effort));
  const level = getStrainLevel(total);
  const isMeasuring = feelsC !== null || effort.status === 'measured';
  // Strain that has built up stays visible when the inputs are lost; only "easy" would be a guess.
  return {
    ...thermal,
    total,
    feelsC,
    effort,
    level: isMeasuring || level !== 'easy' ? level : 'unavailable',
  };
}

function assessEffort({
  heartRateSamples,
  maxHeartRateBpm,
  nowMs,
  persona,
}: StrainInput): Effort {
  if (getCurrentBpm(heartRateSamples, nowMs) === null)
    return { status: 'noHeartRate' };
  if (maxHeartRateBpm === null) return { status: 'noMaxHeartRate' };
  const sustainedBpm = getSustainedBpm(heartRateSamples, nowMs);
  if (sustainedBpm === null) return { status: 'collecting' };
  const sustainedPct = (100 * sustainedBpm) / maxHeartRateBpm;
  return {
    status: 'measured',
    sustainedPct,
    strain: computeEffortStrain(sustainedPct, persona),
  };
}
