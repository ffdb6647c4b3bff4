import { t } from '../../i18n';
import type { Maneuver } from './maneuvers';
import type { Stretch } from './stretch';
import type { Way } from './way';

/** What an `arrive` maneuver arrives at. */
export type Goal =
  { kind: 'start' | 'destination' } | { kind: 'stop'; name: string };

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getWayName({ streetName, wayKind }: Way): string {
  return streetName || t(`guide:unnamedWays.${wayKind}`);
}

function formatTurnClause(
  maneuver: Extract<Maneuver, { type: 'turn' }>,
): string {
  const { way, direction, isSameStreet, isAcrossStreet } = maneuver;
  const turn = t(`guide:turns.${direction}`);
  let phrase: string = t(
    `guide:maneuvers.${isSameStreet ? 'turnAndStay' : 'turn'}`,
    {
      turn,
      way: getWayName(way),
    },
  );
  if (way.wayKind === 'steps' || way.wayKind === 'lift') {
    phrase = t('guide:maneuvers.turnAndTake', {
      turn,
      way: t(`guide:unnamedWays.${way.wayKind}`),
    });
  }
  if (way.wayKind === 'plaza' && !isSameStreet) {
    phrase = t('guide:maneuvers.turnAcrossPlaza', {
      turn,
      way: getWayName(way),
    });
  }
  return isAcrossStreet
    ? t('guide:maneuvers.turnAcross', { turn: phrase })
    : phrase;
}

/** Like `describeManeuver`, but in lower case for the middle of a sentence. */
export function formatManeuverClause(maneuver: Maneuver, goal: Goal): string {
  const way = getWayName(maneuver.way);
  const { streetName, streetSide } = maneuver.way;
  switch (maneuver.type) {
    case 'depart':
      return t('guide:maneuvers.depart', {
        way,
        heading: t(`guide:compass.${maneuver.heading}`),
      });
    case 'turn':
      return formatTurnClause(maneuver);
    case 'cross':
      return ['', streetName].includes(maneuver.crossedStreetName)
        ? t('guide:maneuvers.crossSideways', {
            way,
            side: t(`guide:sideNames.${maneuver.side}`),
          })
        : t('guide:maneuvers.cross', {
            way,
            crossed: maneuver.crossedStreetName,
          });
    case 'keep':
      return t(`guide:maneuvers.${streetName ? 'keepOnStreet' : 'keep'}`, {
        way,
        side: t(`guide:sideNames.${maneuver.side}`),
      });
    case 'changeSide':
      return streetSide === 'center'
        ? t('guide:maneuvers.continue', { way })
        : t('guide:maneuvers.changeSide', {
            way,
            side: t(`guide:sideNames.${streetSide}`),
          });
    case 'continue':
      return t('guide:maneuvers.continue', { way });
    case 'arrive':
      return goal.kind === 'stop'
        ? t('guide:arrivals.stop', { name: goal.name })
        : t(`guide:arrivals.${goal.kind}`);
  }
}

/** "Turn right onto Mill Lane". */
export function describeManeuver(
  maneuver: Maneuver,
  goal: Goal = { kind: 'destination' },
): string {
  return capitalize(formatManeuverClause(maneuver, goal));
}

/** The side of the street to walk on after `maneuver`, unless its own text names a side or there is none. */
export function getSideToName({
  type,
  way,
}: Maneuver): 'left' | 'right' | null {
  return way.streetSide === 'center' ||
    type === 'keep' ||
    type === 'changeSide' ||
    type === 'arrive'
    ? null
    : way.streetSide;
}

/** "Left side", or null as for `getSideToName`. */
export function describeSide(maneuver: Maneuver): string | null {
  const side = getSideToName(maneuver);
  return side && t(`guide:sides.${side}`);
}

/** "300 m mostly in shade". `distance` is the stretch's length, formatted for screen or speech. */
export function describeStretch(
  { exposure, isUniform }: Stretch,
  distance: string,
): string {
  return t(
    `guide:${isUniform ? 'uniformStretch' : 'mixedStretch'}.${exposure}`,
    { distance },
  );
}
