import { findFirstIndex } from '../findFirstIndex';
import {
  getChordBearingDeg,
  getCompassDirection,
  getTurnAngleDeg,
  type CompassDirection,
} from '../geo';
import { findCrossing, listBends, type Bend } from './bends';
import { joinSpans, type MeasuredRoute, type Span } from './measuredRoute';
import { WAY_SAMPLE_M, getWay, type Way } from './way';

// A walker follows a bend of the same street without being told, up to this angle.
const MIN_SAME_STREET_TURN_DEG = 55;
const MIN_TURN_DEG = 30;
const MIN_FULL_TURN_DEG = 48;
const MIN_SHARP_TURN_DEG = 130;
const MIN_U_TURN_DEG = 160;
const OPEN_WAY_KINDS: Way['wayKind'][] = ['sidewalk', 'plaza'];
// A corner is a decision when another way leaves within this distance.
const JUNCTION_RADIUS_M = 20;
// A shorter sidestep across a street is evident on the spot.
const MIN_CROSSING_OFFSET_M = 15;
const MIN_SIDE_CHANGE_GAIN_M = 100;
// A change of name alone is mentioned only as reassurance on a long street.
const MIN_RENAMED_STREET_M = 250;
// A change of name or side this near another maneuver is part of that maneuver.
const MIN_MANEUVER_GAP_M = 40;
// The first and last metres only link an address to its street.
const END_MARGIN_M = 15;

export type TurnDirection =
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'uTurn';

export type ManeuverAction =
  | { type: 'depart'; heading: CompassDirection }
  | {
      type: 'turn';
      direction: TurnDirection;
      isAcrossStreet: boolean;
      isSameStreet: boolean;
    }
  | { type: 'cross'; crossedStreetName: string; side: Bend['firstSide'] }
  | { type: 'keep'; side: 'left' | 'right' }
  | { type: 'changeSide' }
  | { type: 'continue' }
  | { type: 'arrive' };

/** An action at `startM`, then the stretch along `way` up to the next maneuver at `endM`. */
export type Maneuver = ManeuverAction & Span & { way: Way };

type Decision = ManeuverAction & { startM: number };

function getTurnDirection(angleDeg: number): TurnDirection {
  const size = Math.abs(angleDeg);
  if (size < MIN_TURN_DEG) {
    return 'straight';
  }
  if (size >= MIN_U_TURN_DEG) {
    return 'uTurn';
  }
  if (size >= MIN_SHARP_TURN_DEG) {
    return angleDeg < 0 ? 'sharpLeft' : 'sharpRight';
  }
  if (size >= MIN_FULL_TURN_DEG) {
    return angleDeg < 0 ? 'left' : 'right';
  }
  return angleDeg < 0 ? 'slightLeft' : 'slightRight';
}

/** The action for changing direction by `angleDeg` onto another way. */
export function getEntryAction(angleDeg: number): ManeuverAction {
  const direction = getTurnDirection(angleDeg);
  return direction === 'straight'
    ? { type: 'continue' }
    : { type: 'turn', direction, isAcrossStreet: false, isSameStreet: false };
}

function hasJunction({ junctionsM }: MeasuredRoute, bend: Bend): boolean {
  const index = findFirstIndex(
    junctionsM,
    alongM => alongM >= bend.startM - JUNCTION_RADIUS_M,
  );
  return (
    index < junctionsM.length &&
    junctionsM[index] <= bend.endM + JUNCTION_RADIUS_M
  );
}

/**
 * A pavement rounds a street corner with no junction in the map, and a square has no edges to
 * follow. The walker still sees other ways there, as wherever the name or kind of way changes.
 */
function isApparentJunction(bend: Bend, before: Way, after: Way): boolean {
  const isEnclosed =
    before.streetName === after.streetName &&
    before.wayKind === after.wayKind &&
    !OPEN_WAY_KINDS.includes(after.wayKind);
  return !isEnclosed && Math.abs(bend.angleDeg) >= MIN_FULL_TURN_DEG;
}

function classifyBend(route: MeasuredRoute, bend: Bend): Decision | null {
  const { startM, endM, angleDeg } = bend;
  if (endM < END_MARGIN_M || startM > route.line.lengthM - END_MARGIN_M) {
    return null;
  }
  const before = getWay(route, {
    startM: startM - WAY_SAMPLE_M / 2,
    endM: startM,
  });
  const after = getWay(route, { startM: endM, endM: endM + WAY_SAMPLE_M / 2 });
  const isReversal = Math.abs(angleDeg) >= MIN_U_TURN_DEG && startM === endM;
  if (
    !isReversal &&
    !hasJunction(route, bend) &&
    !isApparentJunction(bend, before, after)
  ) {
    return null;
  }
  const isSameStreet =
    before.streetName !== '' && before.streetName === after.streetName;
  const crossing =
    endM - startM >= MIN_CROSSING_OFFSET_M
      ? findCrossing(route, bend)
      : undefined;
  if (
    Math.abs(angleDeg) >=
    (isSameStreet ? MIN_SAME_STREET_TURN_DEG : MIN_TURN_DEG)
  ) {
    return {
      type: 'turn',
      direction: getTurnDirection(angleDeg),
      isAcrossStreet: crossing !== undefined,
      isSameStreet,
      startM,
    };
  }
  return crossing
    ? {
        type: 'cross',
        crossedStreetName: crossing.streetName,
        side: bend.firstSide,
        startM,
      }
    : null;
}

/** A wide curve into a street has no single corner, but it is not straight on either. */
function enterStreet({ line }: MeasuredRoute, startM: number): Decision {
  const angleDeg = getTurnAngleDeg(
    getChordBearingDeg(line, startM - MIN_MANEUVER_GAP_M, startM),
    getChordBearingDeg(line, startM, startM + MIN_MANEUVER_GAP_M),
  );
  return { ...getEntryAction(angleDeg), startM };
}

/** Lists the changes of street name and of street side that the geometry does not show. */
function listWayChanges(route: MeasuredRoute): Decision[] {
  const segments = route.segments.filter(
    segment => segment.wayKind !== 'crossing',
  );
  const sides = joinSpans(
    segments,
    segment => `${segment.streetSide} ${segment.streetName}`,
  );
  const sideChanges = sides.filter((side, index) => {
    const previous = sides[index - 1];
    return (
      previous?.streetName === side.streetName &&
      previous.streetSide !== 'center' &&
      side.streetSide !== 'center' &&
      side.endM - side.startM >= MIN_SIDE_CHANGE_GAIN_M
    );
  });
  const renamedStreets = joinSpans(
    segments,
    segment => segment.streetName,
  ).filter(
    street =>
      street.streetName !== '' &&
      street.endM - street.startM >= MIN_RENAMED_STREET_M,
  );
  return [
    ...sideChanges.map(({ startM }) => ({
      type: 'changeSide' as const,
      startM,
    })),
    ...renamedStreets.map(({ startM }) => enterStreet(route, startM)),
  ];
}

/** True when `maneuver` asks for nothing that `previous` has not already said. */
function isRedundant(maneuver: Maneuver, previous: Maneuver): boolean {
  const isSameStreet = maneuver.way.streetName === previous.way.streetName;
  return (
    (maneuver.type === 'continue' && isSameStreet) ||
    (maneuver.type === 'changeSide' &&
      isSameStreet &&
      maneuver.way.streetSide === previous.way.streetSide)
  );
}

/** "To stay on" is right only for the street that the walker was last told. */
function relateToPrevious(maneuver: Maneuver, previous: Maneuver): Maneuver {
  const { streetName } = maneuver.way;
  const isSameStreet =
    streetName !== '' && streetName === previous.way.streetName;
  return maneuver.type === 'turn' ? { ...maneuver, isSameStreet } : maneuver;
}

/** Returns the real decisions along `route`, from `depart` to `arrive`. */
export function buildManeuvers(route: MeasuredRoute): Maneuver[] {
  const { line } = route;
  const heading = getCompassDirection(
    getChordBearingDeg(line, 0, 2 * END_MARGIN_M),
  );
  const decisions: Decision[] = [
    { type: 'depart', heading, startM: 0 },
    ...listBends(route).flatMap(bend => classifyBend(route, bend) ?? []),
    { type: 'arrive', startM: line.lengthM },
  ];
  for (const change of listWayChanges(route)) {
    if (
      decisions.every(
        ({ startM }) => Math.abs(startM - change.startM) >= MIN_MANEUVER_GAP_M,
      )
    ) {
      decisions.push(change);
    }
  }
  decisions.sort((first, second) => first.startM - second.startM);

  const maneuvers: Maneuver[] = [];
  decisions.forEach((decision, index) => {
    const span = {
      startM: decision.startM,
      endM: decisions[index + 1]?.startM ?? line.lengthM,
    };
    const maneuver = { ...decision, ...span, way: getWay(route, span) };
    const previous = maneuvers[maneuvers.length - 1];
    if (previous && isRedundant(maneuver, previous)) {
      previous.endM = maneuver.endM;
    } else {
      maneuvers.push(
        previous ? relateToPrevious(maneuver, previous) : maneuver,
      );
    }
  });
  return maneuvers;
}
