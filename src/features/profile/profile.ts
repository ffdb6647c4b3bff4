import { z } from 'zod';
import type { Persona } from '../../api';
import { createId } from '../../lib/createId';
import type { RecordFormat } from '../../storage';

export const PERSONAS = [
  'walker',
  'runner',
  'cyclist',
  'senior',
  'pet',
  'stroller',
] as const satisfies Persona[];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const SEASON_OVERRIDES = ['auto', 'summer', 'winter'] as const;

export const DEFAULT_PROFILE_SETTINGS = {
  accountId: null,
  hasCompletedOnboarding: false,
  persona: 'walker',
  dogBreedId: null,
  units: 'metric',
  isDailyNoticeOn: false,
  dailyNoticeHour: 8,
  voiceOn: true,
  seasonOverride: 'auto',
  hasBikeLights: false,
  birthYear: null,
  maxHeartRateBpm: null,
  contact: null,
} as const;

const defaults = DEFAULT_PROFILE_SETTINGS;

// A missing or invalid field takes its default, so it does not cost the user the other settings.
const profileSchema = z.object({
  id: z.string().catch(() => createId()),
  accountId: z.string().nullable().catch(defaults.accountId),
  hasCompletedOnboarding: z.boolean().catch(defaults.hasCompletedOnboarding),
  persona: z.enum(PERSONAS).catch(defaults.persona),
  /** Null stands for "Mixed or not sure". */
  dogBreedId: z.int().nullable().catch(defaults.dogBreedId),
  units: z.enum(UNIT_SYSTEMS).catch(defaults.units),
  isDailyNoticeOn: z.boolean().catch(defaults.isDailyNoticeOn),
  dailyNoticeHour: z.int().min(0).max(23).catch(defaults.dailyNoticeHour),
  voiceOn: z.boolean().catch(defaults.voiceOn),
  seasonOverride: z.enum(SEASON_OVERRIDES).catch(defaults.seasonOverride),
  hasBikeLights: z.boolean().catch(defaults.hasBikeLights),
  birthYear: z.int().nullable().catch(defaults.birthYear),
  maxHeartRateBpm: z.int().nullable().catch(defaults.maxHeartRateBpm),
  /** The person whom the Guardian prompt offers to call. */
  contact: z
    .object({ name: z.string(), phoneNumber: z.string() })
    .nullable()
    .catch(defaults.contact),
});

export type Profile = z.infer<typeof profileSchema>;

export type ProfileChanges = Partial<Omit<Profile, 'id'>>;

export const PROFILE_KEY = 'profile';

export const PROFILE_FORMAT: RecordFormat<Profile> = {
  version: 1,
  schema: profileSchema,
};
