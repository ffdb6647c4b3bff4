import type { Persona, WeatherHour, Weighting } from '../../../api';
import { t } from '../../../i18n';
import { formatSpokenDistance, type Units } from '../../../lib/format';
import {
  capitalize,
  describeStretch,
  getSideToName,
  formatManeuverClause,
  type Stretch,
} from '../../../lib/guide';
import type { Hazard } from '../core/course';
import type { Cue } from '../core/types';

// A shorter stretch is over before the reminder is.
const MIN_REMINDER_STRETCH_M = 20;
// The World Health Organization advises protection from this UV index.
const MIN_NOTABLE_UV = 3;
// A gentle breeze, from which wind chill is felt.
const MIN_NOTABLE_WIND_KPH = 12;
// Nearer than this, a warning gives no distance.
const MIN_HAZARD_DISTANCE_M = 10;

export interface Conditions {
  units: Units;
  persona: Persona;
  weighting: Weighting;
  /** Null without a forecast. */
  weather: WeatherHour | null;
  isSunDown: boolean;
}

type DistanceFormatter = (distanceM: number, units: Units) => string;

function getWeatherNote(
  stretch: Stretch,
  { weighting, weather }: Conditions,
): string | null {
  if (weighting === 'winter') {
    const isWindy = (weather?.windKph ?? 0) >= MIN_NOTABLE_WIND_KPH;
    return isWindy
      ? t(
          stretch.isWindSheltered
            ? 'walk:comfort.sheltered'
            : 'walk:comfort.windy',
        )
      : null;
  }
  const uv = Math.round(weather?.uv ?? 0);
  return stretch.exposure !== 'shaded' && uv >= MIN_NOTABLE_UV
    ? t('walk:comfort.uv', { uv })
    : null;
}

/** "300 m in sun, UV 8". Null when there is nothing worth saying. */
export function describeComfort(
  stretch: Stretch | null,
  conditions: Conditions,
  formatLength: DistanceFormatter,
): string | null {
  if (stretch === null || stretch.lengthM < MIN_REMINDER_STRETCH_M) {
    return null;
  }
  const distance = formatLength(stretch.lengthM, conditions.units);
  const note = getWeatherNote(stretch, conditions);
  if (conditions.isSunDown) {
    return note && `${distance} ${note}`;
  }
  return [describeStretch(stretch, distance), note].filter(Boolean).join(', ');
}

/** "Steps" or "Steep 9% climb". */
export function describeHazard(
  { kind, gradePct }: Hazard,
  persona: Persona,
): string {
  // A stroller is only ever routed over steps that have a ramp.
  if (kind === 'steps' && persona === 'stroller') {
    return t('walk:hazards.stepsWithRamp');
  }
  if (kind === 'steps' || gradePct === null) {
    return t(`walk:hazards.${kind}`);
  }
  return t(gradePct > 0 ? 'walk:hazards.uphill' : 'walk:hazards.downhill', {
    grade: Math.round(Math.abs(gradePct)),
  });
}

function formatManeuverCue(
  cue: Extract<Cue, { type: 'maneuver' }>,
  conditions: Conditions,
): string {
  const { maneuver, goal, distanceM, following, stretch } = cue;
  const action = formatManeuverClause(maneuver, goal);
  if (distanceM !== null) {
    const distance = formatSpokenDistance(distanceM, conditions.units);
    return t('walk:cues.prepare', { distance, action });
  }
  const side = following ? null : getSideToName(maneuver);
  const instruction = [
    capitalize(action),
    side && t(`guide:spokenSides.${side}`),
    following &&
      t('walk:cues.then', { action: formatManeuverClause(following, goal) }),
  ]
    .filter(Boolean)
    .join(', ');
  const comfort = describeComfort(stretch, conditions, formatSpokenDistance);
  return comfort
    ? t('walk:cues.withComfort', { instruction, comfort })
    : `${instruction}.`;
}

/** Returns the sentence to speak for `cue`. */
export function formatCue(cue: Cue, conditions: Conditions): string {
  const { units } = conditions;
  switch (cue.type) {
    case 'maneuver':
      return formatManeuverCue(cue, conditions);
    case 'hazard':
      return t(
        cue.distanceM < MIN_HAZARD_DISTANCE_M
          ? 'walk:cues.hazardNow'
          : 'walk:cues.hazard',
        {
          hazard: describeHazard(cue.hazard, conditions.persona),
          distance: formatSpokenDistance(cue.distanceM, units),
        },
      );
    case 'offRoute':
      return t('walk:cues.offRoute', {
        distance: formatSpokenDistance(cue.distanceM, units),
        direction: t(`guide:compass.${cue.direction}`),
      });
    case 'stopReached':
      return t('walk:cues.stopReached', { name: cue.name });
    default:
      return t(`walk:cues.${cue.type}`);
  }
}
