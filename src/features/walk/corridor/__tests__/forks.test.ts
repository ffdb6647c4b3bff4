import {
  buildJunctionCorridor,
  getGridPoint,
  type JunctionBranch,
} from '../../../../../test/fixtures/corridor';
import { buildRoute } from '../../../../../test/fixtures/routes';
import { completeTask } from '../../../../../test/fixtures/tasks';
import { measureRoute } from '../../../../lib/guide';
import { buildCorridorGraph } from '../buildGraph';
import { findForks } from '../forks';

type Branch = Omit<JunctionBranch, 'lengthM'> & { lengthM?: number };

/** The route arrives from the south and leaves by the first of `branches`. */
function listForkSides(...branches: Branch[]) {
  const ways = branches.map(branch => ({ lengthM: 200, ...branch }));
  const approach = { lengthM: 200, streetName: ways[0].streetName ?? '' };
  const corridor = buildJunctionCorridor(getGridPoint(0, 200), [
    { ...approach, bearingDeg: 180 },
    ...ways,
  ]);
  const graph = completeTask(buildCorridorGraph(corridor));
  const route = measureRoute(buildRoute([approach, ways[0]]));
  return completeTask(findForks(graph, route)).map(fork => fork.side);
}

describe('findForks', () => {
  it.each([
    [-10, 10, 'left'],
    [10, -10, 'right'],
    [-20, 0, 'left'],
  ])(
    'takes a route at %d° and a branch at %d° for a fork to the %s',
    (routeDeg, branchDeg, expected) => {
      expect(
        listForkSides({ bearingDeg: routeDeg }, { bearingDeg: branchDeg }),
      ).toEqual([expected]);
    },
  );

  it.each<[string, Branch]>([
    ['is clearly less straight than the route', { bearingDeg: 25 }],
    ['runs beside the route', { bearingDeg: 1 }],
    ['is a short dead end', { bearingDeg: 10, lengthM: 30 }],
    ['is a line across a square', { bearingDeg: 10, wayKind: 'plaza' }],
  ])('ignores a branch that %s', (_name, branch) => {
    expect(listForkSides({ bearingDeg: -5 }, branch)).toEqual([]);
  });

  it('ignores a side street when the route stays on its named street', () => {
    expect(
      listForkSides(
        { bearingDeg: -10, streetName: 'Main Street' },
        { bearingDeg: 10, streetName: 'Mill Lane' },
      ),
    ).toEqual([]);
  });

  it('takes a sidestep for no fork', () => {
    const corridor = buildJunctionCorridor(getGridPoint(0, 200), [
      { lengthM: 200, bearingDeg: 180 },
      { lengthM: 200, bearingDeg: -10 },
    ]);
    const graph = completeTask(buildCorridorGraph(corridor));
    const route = buildRoute([
      { lengthM: 200 },
      { lengthM: 6, bearingDeg: 90 },
      { lengthM: 200, bearingDeg: 10 },
    ]);
    expect(completeTask(findForks(graph, measureRoute(route)))).toEqual([]);
  });

  it('names no side for the middle one of three branches', () => {
    expect(
      listForkSides({ bearingDeg: 8 }, { bearingDeg: -10 }, { bearingDeg: 30 }),
    ).toEqual([]);
  });
});
