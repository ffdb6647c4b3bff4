import {
  getDistanceM,
  measureLine,
  movePoint,
  projectOntoLine,
} from '../../../src/lib/geo';
import { createFakePlatform } from '../../fakes/platform';
import { DEFAULT_SETTINGS } from '../settings';
import { createSimulator } from '../simulator';

const START = DEFAULT_SETTINGS.position;
const ROUTE = { points: [START, movePoint(START, 90, 1000)], progressM: 0 };

function startFollowing(route = ROUTE) {
  const platform = createFakePlatform();
  const simulator = createSimulator(platform, () => route, {
    movement: 'following',
    speedMps: 2,
  });
  const locateFix = () =>
    projectOntoLine(measureLine(route.points), platform.location.currentFix!);
  return { platform, simulator, locateFix };
}

test('follows the route at the chosen speed', async () => {
  const { platform, locateFix } = startFollowing();
  await platform.clock.advance(100_000);
  expect(locateFix().alongM).toBeCloseTo(200, 1);
});

test('jumps to the start of a distant route', async () => {
  const distantStart = movePoint(START, 0, 5000);
  const { platform } = startFollowing({
    ...ROUTE,
    points: [distantStart, START],
  });
  await platform.clock.advance(1000);
  expect(getDistanceM(platform.location.currentFix!, distantStart)).toBeCloseTo(
    0,
  );
});

test('leaves the route by the chosen offset and stays there', async () => {
  const { platform, simulator, locateFix } = startFollowing();
  await platform.clock.advance(100_000);
  simulator.leaveRoute(59);
  await platform.clock.advance(120_000);
  expect(locateFix().offsetM).toBeCloseTo(60, 0);
});

test('GPS noise has about the chosen deviation', async () => {
  const { platform, simulator } = startFollowing();
  simulator.configure({ movement: 'still', gpsNoiseM: 10 });
  let squareSum = 0;
  platform.location.watchFixes(
    fix => (squareSum += getDistanceM(fix, START) ** 2),
  );
  await platform.clock.advance(2000_000);
  expect(Math.sqrt(squareSum / 2000 / 2)).toBeCloseTo(10, -0.5);
});
