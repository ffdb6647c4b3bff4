import { z } from 'zod';
import { t } from '../../i18n';
import type { Profile } from '../profile';

const MIN_AGE = 10;
const MAX_AGE = 115;
const MAX_HEART_RATE_RANGE = { min: 80, max: 230 };
export const MAX_CONTACT_NAME_LENGTH = 40;
/** From an emergency short code to the longest international number. */
const PHONE_DIGIT_RANGE = { min: 3, max: 15 };

export type GuardianProfile = Pick<
  Profile,
  'birthYear' | 'maxHeartRateBpm' | 'contact'
>;
export type GuardianFormField =
  'birthYear' | 'maxHeartRateBpm' | 'contactName' | 'phoneNumber';
export type GuardianFormValues = Record<GuardianFormField, string>;
export type GuardianFormErrors = Partial<GuardianFormValues>;

export function toFormValues({
  birthYear,
  maxHeartRateBpm,
  contact,
}: GuardianProfile): GuardianFormValues {
  return {
    birthYear: String(birthYear ?? ''),
    maxHeartRateBpm: String(maxHeartRateBpm ?? ''),
    contactName: contact?.name ?? '',
    phoneNumber: contact?.phoneNumber ?? '',
  };
}

function createOptionalIntegerSchema(
  { min, max }: { min: number; max: number },
  message: string,
) {
  return z
    .string()
    .trim()
    .regex(/^\d*$/, message)
    .transform(text => (text === '' ? null : Number(text)))
    .refine(value => value === null || (value >= min && value <= max), message);
}

function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    /^\(?\+?[\d\s()./\u2010-\u2015-]+$/.test(text) &&
    digitCount >= PHONE_DIGIT_RANGE.min &&
    digitCount <= PHONE_DIGIT_RANGE.max
  );
}

function createFormSchema(currentYear: number) {
  const birthYearRange = {
    min: currentYear - MAX_AGE,
    max: currentYear - MIN_AGE,
  };
  return z
    .object({
      birthYear: createOptionalIntegerSchema(
        birthYearRange,
        t('guardian:profile.birthYearError', birthYearRange),
      ),
      maxHeartRateBpm: createOptionalIntegerSchema(
        MAX_HEART_RATE_RANGE,
        t('guardian:profile.maxHeartRateError', MAX_HEART_RATE_RANGE),
      ),
      contactName: z.string().trim(),
      phoneNumber: z
        .string()
        // A number copied from the phone's contacts carries invisible text-direction marks.
        .transform(text =>
          text.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim(),
        )
        .refine(
          text => text === '' || isPhoneNumber(text),
          t('guardian:profile.phoneNumberError'),
        ),
    })
    .refine(
      ({ contactName, phoneNumber }) =>
        contactName === '' || phoneNumber !== '',
      {
        path: ['phoneNumber'],
        message: t('guardian:profile.phoneNumberMissing'),
      },
    );
}

/** Returns the profile fields, or an error message for each invalid field. */
export function parseGuardianForm(
  values: GuardianFormValues,
  currentYear: number,
): { profile: GuardianProfile } | { errors: GuardianFormErrors } {
  const result = createFormSchema(currentYear).safeParse(values);
  if (!result.success) {
    return {
      errors: Object.fromEntries(
        result.error.issues.map(({ path, message }) => [path[0], message]),
      ),
    };
  }
  const { birthYear, maxHeartRateBpm, contactName, phoneNumber } = result.data;
  return {
    profile: {
      birthYear,
      maxHeartRateBpm,
      contact: phoneNumber ? { name: contactName, phoneNumber } : null,
    },
  };
}
