import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { memoizePerServices, useServices, type Services } from '../../services';
import { getRecordStorage, type RecordFormat } from '../../storage';
import type { GuardianSession } from './strain/guardianSession';
import type { Strain } from './strain/strain';

const SESSION_KEY = 'guardianSession';
const SESSION_FORMAT: RecordFormat<GuardianSession> = {
  version: 1,
  schema: z.object({
    walkId: z.string(),
    startedAtMs: z.number(),
    updatedAtMs: z.number(),
    exposure: z.enum(['shaded', 'partial', 'exposed']).nullable(),
    thermal: z.object({
      heat: z.number(),
      cold: z.number(),
      hotDurationS: z.number(),
      coldDurationS: z.number(),
    }),
    lastPromptStrain: z.number().nullable(),
    isPromptOpen: z.boolean(),
    maxStrain: z.number().nullable(),
    heartbeatCount: z.number(),
    heartRateDurationS: z.number(),
    series: z.array(z.object({ elapsedS: z.number(), strain: z.number() })),
    seriesIntervalS: z.number(),
  }),
};

export interface GuardianState {
  session: GuardianSession | null;
  /** Null while no walk is in progress. */
  strain: Strain | null;
  /** The user chose a way back or a place from the open prompt, and no route leads there. */
  hasRoutingFailed: boolean;
}

const INITIAL_STATE: GuardianState = {
  session: null,
  strain: null,
  hasRoutingFailed: false,
};

export const getGuardianStore = memoizePerServices(() =>
  createStore(() => INITIAL_STATE),
);

export function useGuardian<Value>(
  select: (state: GuardianState) => Value,
): Value {
  return useStore(getGuardianStore(useServices()), select);
}

export function selectIsPromptOpen({
  session,
  strain,
}: GuardianState): boolean {
  return strain !== null && session?.isPromptOpen === true;
}

export async function loadSession(services: Services): Promise<void> {
  const session = await getRecordStorage(services).readRecord(
    SESSION_KEY,
    SESSION_FORMAT,
  );
  getGuardianStore(services).setState({ session });
}

export function saveSession(
  services: Services,
  session: GuardianSession,
): void {
  getRecordStorage(services).writeRecord(SESSION_KEY, SESSION_FORMAT, session);
}

export function clearSession(services: Services): void {
  getGuardianStore(services).setState(INITIAL_STATE);
  getRecordStorage(services).removeRecord(SESSION_KEY);
}
