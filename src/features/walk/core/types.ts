import type { Exposure } from '../../../api/types';
import type { CompassDirection, LatLng } from '../../../lib/geo';
import type { Fork, Goal, Maneuver, Stretch } from '../../../lib/guide';
import type { LocationFix } from '../../../platform';
import type { Course, Hazard, LegRoute } from './course';
import type { Deviation } from './deviation';
import type { Match } from './matching';
import type { Motion } from './motion';
import type { Odometer } from './odometer';

export type WalkState =
  'planned' | 'active' | 'paused' | 'returning' | 'completed' | 'abandoned';
export type EndReason = 'arrived' | 'ended' | 'abandoned';

export interface Ending {
  reason: EndReason;
  atMs: number;
}

/** A place to visit during a walk. */
export interface StopTarget extends LatLng {
  /** Shown and spoken, so never empty. */
  name: string;
  kind: 'category' | 'address';
}

export interface Stop extends StopTarget {
  id: string;
  reachedAtMs: number | null;
}

/** Where a returning walk ends. */
export type ReturnTarget = 'start' | 'destination';

/** One part of the way ahead, in the form that is stored. */
export type LegPlan =
  | { kind: 'planned'; startM: number }
  | { kind: 'rejoin'; route: LegRoute; rejoinM: number }
  | { kind: 'stop'; route: LegRoute; stopId: string }
  | { kind: 'return'; route: LegRoute };

export interface Leg {
  plan: LegPlan;
  course: Course;
  /** Where on `course` the leg begins. */
  startM: number;
}

/** The whole way ahead: each pending stop in order, then the planned route or the return. */
export interface Itinerary {
  /** Empty when the walker is already at the return target. */
  legs: LegPlan[];
  /** Pending stops are visited in this order. */
  stops: Stop[];
  returnTarget: ReturnTarget | null;
}

/** What has been said on the current leg, as distances along its course. */
export interface Announced {
  hasDeparted: boolean;
  preparedM: number;
  instructedM: number;
  hazardM: number;
}

/** The part of the state that changes with each fix. Its size does not depend on the walk. */
export interface Tracking {
  walkState: WalkState;
  ending: Ending | null;
  startedAtMs: number;
  lastMovedAtMs: number;
  lastTrackPointAtMs: number;
  /** Total length of the finished pauses. */
  pausedMs: number;
  pausedAtMs: number | null;
  movingS: number;
  lastFix: LocationFix | null;
  motion: Motion | null;
  match: Match;
  deviation: Deviation;
  /** Offset that is tolerated until the walker reaches the leg, as from a café to its street. */
  approachM: number;
  odometer: Odometer;
  announced: Announced;
  /** The last close match on the planned route, and the odometer at that moment. */
  plannedProgress: { alongM: number; distanceM: number };
  reroute: { status: 'idle' | 'pending' | 'failed'; requestedAtMs: number };
  earlyReturn: 'near_start' | 'away' | 'asking';
}

export interface NavigationState extends Tracking {
  planned: Course;
  /** Never empty. The first leg is the current one. */
  legs: Leg[];
  stops: Stop[];
  returnTarget: ReturnTarget | null;
}

export type NavigationInput =
  | { type: 'start' | 'pause' | 'resume' | 'end' | 'tick' }
  | { type: 'fix'; fix: LocationFix }
  | { type: 'itinerary'; itinerary: Itinerary }
  /** The planned route with the same geometry and the shade of the actual start time. */
  | { type: 'reevaluated'; planned: Course }
  | { type: 'forks'; course: Course; forks: Fork[] }
  | { type: 'rerouteFailed' }
  | { type: 'dismissEarlyReturn' };

export type NavigationEvent = NavigationInput & { nowMs: number };

/** Something to say. The controller words it in the user's language and units. */
export type Cue =
  | {
      type: 'maneuver';
      maneuver: Maneuver;
      goal: Goal;
      /** Null when the maneuver is due now. */
      distanceM: number | null;
      /** The stretch after the maneuver. */
      stretch: Stretch | null;
      /** A maneuver that follows too soon for a cue of its own. */
      following: Maneuver | null;
    }
  | { type: 'hazard'; hazard: Hazard; distanceM: number }
  | { type: 'offRoute'; direction: CompassDirection; distanceM: number }
  | { type: 'stopReached'; name: string }
  | {
      type:
        | 'rerouted'
        | 'turnAround'
        | 'oneWay'
        | 'backOnRoute'
        | 'earlyReturn'
        | 'paused'
        | 'resumed'
        | 'arrived';
    };

export interface TrackPoint extends LatLng {
  timestampMs: number;
  /** Exposure of the way to this point. Null off the route. */
  exposure: Exposure | null;
}

export type NavigationEffect =
  | { type: 'speak'; cue: Cue }
  | { type: 'dropCues' }
  | { type: 'vibrate'; pattern: 'turn' | 'alert' | 'success' }
  | { type: 'reroute' }
  | { type: 'appendTrack'; point: TrackPoint };

export interface Transition {
  state: NavigationState;
  effects: NavigationEffect[];
}

export type Step = (state: NavigationState) => Transition;
