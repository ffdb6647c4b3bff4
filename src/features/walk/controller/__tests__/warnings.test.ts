import { getGridPoint } from '../../../../../test/fixtures/corridor';
import {
  listRestingFixes,
  listWalkingFixes,
} from '../../../../../test/fixtures/fixes';
import {
  startNavigation,
  type TestNavigation,
} from '../../../../../test/fixtures/navigation';
import { buildRoute } from '../../../../../test/fixtures/routes';
import { createTestServices } from '../../../../../test/services';
import { startGridWalk, walkGrid } from '../../../../../test/walking';

/** Due north, with steps from 300 m to 320 m. */
const ROUTE = buildRoute([
  { lengthM: 300 },
  { lengthM: 20, hasSteps: true },
  { lengthM: 300 },
]);

function listWarningDistancesM(navigation: TestNavigation): number[] {
  return navigation
    .listCues()
    .flatMap(cue => (cue.type === 'hazard' ? cue.distanceM : []));
}

it('vibrates before steps, for a walker who has muted the voice', () => {
  const navigation = startNavigation(ROUTE);
  navigation.walkPlanned(0, 280);
  expect(navigation.effects).toContainEqual({
    type: 'vibrate',
    pattern: 'alert',
  });
});

it('warns again after a pause between the warning and the steps', () => {
  const navigation = startNavigation(ROUTE);
  navigation.walkPlanned(0, 270);
  navigation.dispatch({ type: 'pause' });
  navigation.dispatch({ type: 'resume' });
  navigation.walkPlanned(270, 280);
  expect(listWarningDistancesM(navigation)).toHaveLength(2);
});

it('warns again when the walker comes back onto the route before the steps', () => {
  const navigation = startNavigation(ROUTE);
  navigation.walkPlanned(0, 270);
  const excursion = [0, 80, 0].map(eastM => getGridPoint(eastM, 270));
  navigation.emitFixes(listWalkingFixes(excursion));
  expect(listWarningDistancesM(navigation)).toHaveLength(2);
});

it('warns during a detour of steps that begin where it rejoins the route', () => {
  const navigation = startNavigation(ROUTE);
  const start = getGridPoint(-100, 300);
  const route = buildRoute([{ lengthM: 100, bearingDeg: 90 }], { start });
  navigation.emitFixes(listRestingFixes(start, 1));
  navigation.dispatch({
    type: 'itinerary',
    itinerary: {
      legs: [
        { kind: 'rejoin', route, rejoinM: 300 },
        { kind: 'planned', startM: 300 },
      ],
      stops: [],
      returnTarget: null,
    },
  });
  navigation.emitFixes(listWalkingFixes([start, getGridPoint(0, 300)]));
  expect(listWarningDistancesM(navigation)[0]).toBeGreaterThan(40);
});

it('warns in time when the phone reports a speed of 0 throughout', () => {
  const navigation = startNavigation(ROUTE);
  const fixes = listWalkingFixes(navigation.state.planned.line.points);
  navigation.emitFixes(fixes.map(fix => ({ ...fix, speedMps: 0 })));
  expect(listWarningDistancesM(navigation)[0]).toBeGreaterThan(44);
});

it('repeats the warning with the instruction', async () => {
  const services = createTestServices();
  const controller = await startGridWalk(services, { route: ROUTE });
  await walkGrid(services, [0, 0], [0, 280]);
  controller.repeatCue();
  await services.clock.advance(10_000);
  expect(services.speech.spokenTexts).toContain(
    'Take care. Steps in 20 metres.',
  );
});
