import fc from 'fast-check';
import { encodePolyline } from '../../../lib/geo';
import type { WalkSample } from '../core/pings';
import {
  getNextWrite,
  reduceShareState,
  type ShareAction,
  type ShareWrite,
} from '../core/shareMachine';
import {
  INITIAL_SHARE_STATE,
  SHARE_STATE_FORMAT,
  type ShareState,
} from '../core/shareState';

const PARAMETERS = { seed: 7, numRuns: 150 };
const PLANNED_POLYLINE = encodePolyline([
  { lat: 0, lng: 0 },
  { lat: 0.01, lng: 0 },
]);
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'create',
    'walk',
    'walk',
    'reroute',
    'finish',
    'switchWalk',
    'stop',
    'wait',
    'send',
    'acknowledge',
    'gone',
  ),
  count: fc.integer({ min: 1, max: 70 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Transition {
  action: ShareAction;
  before: ShareState;
  after: ShareState;
  nowMs: number;
}

/** The latitude is the walk's index, which tells a ping's walk. */
function buildSample(walkIndex: number, nowMs: number): WalkSample {
  const position = { lat: walkIndex, lng: 0 };
  return {
    id: `walk-${walkIndex}`,
    state: 'active',
    position,
    isMoving: true,
    gpsStatus: 'good',
    lastFix: {
      ...position,
      accuracyM: 5,
      timestampMs: nowMs,
      speedMps: 1.3,
      headingDeg: 0,
    },
    updatedAtMs: nowMs,
  };
}

/** `send` and `acknowledge` are separate steps, so that other actions happen while a request is in flight. */
function runSteps(steps: Step[]): Transition[] {
  const transitions: Transition[] = [];
  let state = INITIAL_SHARE_STATE;
  let nowMs = 0;
  let walkIndex = 0;
  let sentWrite: ShareWrite | null = null;

  function dispatch(action: ShareAction) {
    const before = state;
    state = reduceShareState(state, action);
    transitions.push({ action, before, after: state, nowMs });
  }

  for (const [stepIndex, { type, count }] of steps.entries()) {
    if (type === 'create') {
      dispatch({
        type: 'created',
        id: `share-${stepIndex}`,
        url: '',
        plannedPolyline: PLANNED_POLYLINE,
        audience: state.audience,
        nowMs,
      });
    } else if (type === 'walk') {
      for (let index = 0; index < count; index++) {
        nowMs += 15_000;
        dispatch({
          type: 'walkUpdated',
          walk: buildSample(walkIndex, nowMs),
          plannedPolyline: PLANNED_POLYLINE,
        });
      }
    } else if (type === 'reroute') {
      dispatch({ type: 'routeChanged', polyline: `route-${stepIndex}` });
    } else if (type === 'finish') {
      walkIndex += 1;
      dispatch({ type: 'walkFinished', reason: 'arrived' });
    } else if (type === 'switchWalk') {
      walkIndex += 1;
    } else if (type === 'stop') {
      dispatch({ type: 'stopped' });
    } else if (type === 'wait') {
      nowMs += (count * HOUR_MS) / 10;
      dispatch({ type: 'timePassed', nowMs });
    } else if (type === 'send') {
      sentWrite = getNextWrite(state);
    } else if (sentWrite) {
      dispatch(
        type === 'gone'
          ? { type: 'shareGone', shareId: sentWrite.shareId }
          : { type: 'writeSettled', write: sentWrite },
      );
      sentWrite = null;
    }
  }
  return transitions;
}

function assertEachTransition(isValid: (transition: Transition) => boolean) {
  fc.assert(
    fc.property(stepsArbitrary, steps => runSteps(steps).every(isValid)),
    PARAMETERS,
  );
}

function listOpenIds({ share, queuedEnds }: ShareState): string[] {
  return [...queuedEnds.map(end => end.shareId), ...(share ? [share.id] : [])];
}

test('a share starts only on confirmation', () => {
  assertEachTransition(
    ({ action, before, after }) =>
      !after.share ||
      after.share.id === before.share?.id ||
      action.type === 'created',
  );
});

test('at most 50 pings are queued', () => {
  assertEachTransition(
    ({ after }) => (after.share?.queuedPings.length ?? 0) <= 50,
  );
});

test('a share holds positions of one walk only, taken before its expiry', () => {
  assertEachTransition(
    ({ after: { share } }) =>
      !share ||
      share.queuedPings.every(
        ping =>
          `walk-${ping.lat}` === share.walkId &&
          Date.parse(ping.ts) < share.expiresAtMs,
      ),
  );
});

test('no share survives the end of its walk or Stop sharing', () => {
  assertEachTransition(
    ({ action, after }) =>
      !['walkFinished', 'stopped'].includes(action.type) ||
      after.share === null,
  );
});

test('a share is forgotten only after the server closed it or it expired', () => {
  assertEachTransition(({ action, before, after, nowMs }) =>
    listOpenIds(before).every(id => {
      const record =
        before.queuedEnds.find(end => end.shareId === id) ?? before.share;
      return (
        listOpenIds(after).includes(id) ||
        (record !== null && nowMs >= record.expiresAtMs) ||
        (action.type === 'shareGone' && action.shareId === id) ||
        (action.type === 'writeSettled' &&
          action.write.type === 'end' &&
          action.write.shareId === id)
      );
    }),
  );
});

test('a reachable state is valid for storage, and drains once the server answers', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      let state = SHARE_STATE_FORMAT.schema.parse(
        runSteps(steps).at(-1)?.after ?? INITIAL_SHARE_STATE,
      );
      for (let writeCount = 0; writeCount < 100; writeCount++) {
        const write = getNextWrite(state);
        state = write
          ? reduceShareState(state, { type: 'writeSettled', write })
          : state;
      }
      return getNextWrite(state) === null;
    }),
    PARAMETERS,
  );
});
