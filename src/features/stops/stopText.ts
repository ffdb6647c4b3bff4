import type { Place } from '../../api';
import { t } from '../../i18n';
import {
  formatSpokenDistance,
  formatSpokenDuration,
  type Units,
} from '../../lib/format';
import type { StopFailure, StopOutcome } from './addStop';

/** A detour shorter than this is described as being on the way. */
export const MIN_NOTABLE_DETOUR_S = 45;

export type ListeningFailure =
  | { type: 'not_understood'; text: string }
  | { type: 'no_speech' | 'microphone_denied' | 'speech_unavailable' };

export type Failure = StopFailure | ListeningFailure | { type: 'undo_failed' };

/** The name as a heading: "Café Linden" or "Toilets". */
export function getPlaceTitle({ name, category }: Place): string {
  return name || t(`stops:unnamedTitles.${category ?? 'other'}`);
}

/** The name inside a sentence: "Café Linden" or "the toilets". */
export function getSpokenName({ name, category }: Place): string {
  return name || t(`stops:unnamed.${category ?? 'other'}`);
}

export function describeFailure(failure: Failure) {
  const values = {
    text: 'text' in failure ? failure.text : '',
    what: 'category' in failure ? t(`stops:plurals.${failure.category}`) : '',
  };
  return {
    title: t(`stops:failures.${failure.type}.title`, values),
    message: t(`stops:failures.${failure.type}.message`, values),
  };
}

/** Returns the sentence to speak for `outcome`. */
export function describeOutcome(
  outcome: Exclude<StopOutcome, { type: 'cancelled' }>,
  units: Units,
): string {
  if (outcome.type === 'returning') {
    return t('stops:spoken.returning', {
      distance: formatSpokenDistance(outcome.distanceM, units),
      duration: formatSpokenDuration(outcome.durationS),
    });
  }
  if (outcome.type !== 'added') {
    return describeFailure(outcome).title;
  }
  const { stop, distanceM, addedDurationS } = outcome;
  if (stop.reachedAtMs !== null) {
    return t('walk:rest.alreadyThere', { name: stop.name });
  }
  const isDetour = addedDurationS >= MIN_NOTABLE_DETOUR_S;
  return t(isDetour ? 'stops:spoken.detour' : 'stops:spoken.onTheWay', {
    name: stop.name,
    distance: formatSpokenDistance(distanceM, units),
    duration: formatSpokenDuration(addedDurationS),
  });
}
