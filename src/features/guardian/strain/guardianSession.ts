import type { Exposure } from '../../../api/types';
import { getCurrentBpm, READING_LIFETIME_MS } from './effortStrain';
import {
  assessStrain,
  HIGH_STRAIN,
  type Strain,
  type StrainInput,
} from './strain';
import {
  advanceThermalStrain,
  NO_THERMAL_STRAIN,
  type ThermalStrain,
} from './thermalStrain';

/** A further prompt needs this much more strain than the last one. */
const PROMPT_STRAIN_STEP = 10;
const INITIAL_SERIES_INTERVAL_S = 30;
/** The series is halved at this length, so its size does not grow with the walk. */
const MAX_SERIES_LENGTH = 120;

export interface StrainPoint {
  elapsedS: number;
  strain: number;
}

/** Everything that Guardian needs to continue a walk after a restart. */
export interface GuardianSession {
  walkId: string;
  startedAtMs: number;
  updatedAtMs: number;
  /** The exposure since `updatedAtMs`. */
  exposure: Exposure | null;
  thermal: ThermalStrain;
  lastPromptStrain: number | null;
  isPromptOpen: boolean;
  /** Null until strain has been measured. */
  maxStrain: number | null;
  heartbeatCount: number;
  heartRateDurationS: number;
  series: StrainPoint[];
  seriesIntervalS: number;
}

export interface GuardianSample extends StrainInput {
  exposure: Exposure | null;
  isReturning: boolean;
}

export interface GuardianStep {
  session: GuardianSession;
  strain: Strain;
  /** True for the one sample at which the return prompt must be announced. */
  shouldAnnouncePrompt: boolean;
}

export function createGuardianSession(
  walkId: string,
  startedAtMs: number,
): GuardianSession {
  return {
    walkId,
    startedAtMs,
    updatedAtMs: startedAtMs,
    exposure: null,
    thermal: NO_THERMAL_STRAIN,
    lastPromptStrain: null,
    isPromptOpen: false,
    maxStrain: null,
    heartbeatCount: 0,
    heartRateDurationS: 0,
    series: [],
    seriesIntervalS: INITIAL_SERIES_INTERVAL_S,
  };
}

/** Advances `session` to the time of `sample`. A sample from the past adds no time. */
export function advanceGuardianSession(
  session: GuardianSession,
  sample: GuardianSample,
): GuardianStep {
  const startMs = session.updatedAtMs;
  const endMs = Math.max(startMs, sample.nowMs);
  const interval = { startMs, endMs, exposure: session.exposure };
  const thermal = advanceThermalStrain(
    session.thermal,
    interval,
    sample.hours,
    sample.persona,
  );
  const strain = assessStrain(thermal, sample);

  const promptThreshold =
    session.lastPromptStrain === null
      ? HIGH_STRAIN
      : session.lastPromptStrain + PROMPT_STRAIN_STEP;
  const shouldAnnouncePrompt =
    !sample.isReturning && strain.total >= promptThreshold;

  const bpm = getCurrentBpm(sample.heartRateSamples, sample.nowMs);
  const measuredS =
    bpm === null ? 0 : Math.min(endMs - startMs, READING_LIFETIME_MS) / 1000;

  const advanced: GuardianSession = {
    ...session,
    updatedAtMs: endMs,
    exposure: sample.exposure,
    thermal,
    lastPromptStrain: shouldAnnouncePrompt
      ? strain.total
      : session.lastPromptStrain,
    isPromptOpen:
      shouldAnnouncePrompt || (session.isPromptOpen && !sample.isReturning),
    heartbeatCount: session.heartbeatCount + ((bpm ?? 0) * measuredS) / 60,
    heartRateDurationS: session.heartRateDurationS + measuredS,
  };
  return {
    session:
      strain.level === 'unavailable'
        ? advanced
        : recordStrain(advanced, strain.total),
    strain,
    shouldAnnouncePrompt,
  };
}

export function getAverageBpm({
  heartbeatCount,
  heartRateDurationS,
}: GuardianSession): number | null {
  return heartRateDurationS > 0
    ? Math.round((60 * heartbeatCount) / heartRateDurationS)
    : null;
}

function recordStrain(
  session: GuardianSession,
  strain: number,
): GuardianSession {
  const maxStrain = Math.max(session.maxStrain ?? 0, strain);
  const elapsedS = Math.round(
    (session.updatedAtMs - session.startedAtMs) / 1000,
  );
  const last = session.series[session.series.length - 1];
  if (last && elapsedS - last.elapsedS < session.seriesIntervalS)
    return { ...session, maxStrain };

  const series = [...session.series, { elapsedS, strain }];
  if (series.length <= MAX_SERIES_LENGTH)
    return { ...session, maxStrain, series };
  return {
    ...session,
    maxStrain,
    series: series.filter((_, index) => index % 2 === 0),
    seriesIntervalS: session.seriesIntervalS * 2,
  };
}
