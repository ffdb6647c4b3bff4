import fc from 'fast-check';
import {
  buildGridCorridor,
  getGridPoint,
  type GridEdge,
  type GridOptions,
} from '../../../../../test/fixtures/corridor';
import { DEPARTURE_AT } from '../../../../../test/fixtures/routes';
import { completeTask } from '../../../../../test/fixtures/tasks';
import { measureLine } from '../../../../lib/geo';
import type { LegRoute } from '../../core/course';
import { buildCorridorGraph } from '../buildGraph';
import { findNearestAmenity, routeToPoint } from '../corridorRouter';
import { computeReturnCostFields } from '../costField';
import { searchCorridor } from '../search';
import { snapToEdges } from '../snap';

const NOW_MS = Date.parse(DEPARTURE_AT);
const ORIGIN = getGridPoint(0, 0);
const STEEP = { tier: 1, flags: 2, gradePermille: 90 };
const STEPS = { tier: 2, flags: 1 };

function buildGraph(options?: GridOptions) {
  return completeTask(buildCorridorGraph(buildGridCorridor(options)));
}

/** Routes 1 km due north. */
function routeNorth(options?: GridOptions, departureMs = NOW_MS) {
  return routeToPoint(
    buildGraph(options),
    ORIGIN,
    getGridPoint(0, 1000),
    departureMs,
  )?.route;
}

function listStreetNames(route?: LegRoute | null): string[] {
  return [...new Set(route?.segments.map(segment => segment.streetName))];
}

/** Describes every edge that crosses the line 550 m north. `gaps` overrides them by `eastM`. */
function buildBarrier(
  barrier: Partial<GridEdge>,
  gaps: Record<number, Partial<GridEdge>> = {},
): GridOptions {
  return {
    describeEdge: ({ eastM, northM }) =>
      northM === 550 ? (gaps[eastM] ?? barrier) : undefined,
  };
}

describe('routeToPoint', () => {
  it('takes the direct way when all ways are alike', () => {
    expect(routeNorth()).toMatchObject({
      distanceM: 1000,
      durationS: 750,
      shadePct: 100,
    });
  });

  it('starts and ends in the middle of one edge', () => {
    const connection = routeToPoint(
      buildGraph(),
      getGridPoint(3, 70),
      getGridPoint(-3, 30),
      NOW_MS,
    );
    expect(connection?.route?.distanceM).toBe(40);
  });

  it('takes a longer way that is more comfortable', () => {
    const route = routeNorth({
      describeEdge: ({ eastM }) => ({ costsPerM: [eastM === 100 ? 1 : 3] }),
    });
    expect(listStreetNames(route)).toEqual([
      'Street 0',
      'Avenue 100',
      'Street 1000',
    ]);
  });

  it('does not go over 30% further for comfort', () => {
    const route = routeNorth({
      describeEdge: ({ eastM }) => ({ costsPerM: [eastM === 300 ? 1 : 9] }),
    });
    expect(route?.distanceM).toBe(1000);
  });

  it('costs each edge for the time at which it is reached', () => {
    const route = routeNorth({
      slotStartTimes: [DEPARTURE_AT, new Date(NOW_MS + 300_000).toISOString()],
      describeEdge: ({ eastM, northM }) =>
        eastM === 0 && northM > 500 ? { costsPerM: [1, 5] } : undefined,
    });
    expect(route?.distanceM).toBe(1200);
  });

  it('goes far round to stay within the limits', () => {
    expect(routeNorth(buildBarrier(STEEP, { 600: {} }))).toMatchObject({
      distanceM: 2200,
      maxGradePct: 0,
    });
  });

  it('avoids a slope however long the gentle way is', () => {
    const connection = routeToPoint(
      buildGraph(buildBarrier(STEEP, { 1200: {} })),
      getGridPoint(0, 500),
      getGridPoint(0, 600),
      NOW_MS,
    );
    expect(connection?.route).toMatchObject({
      distanceM: expect.closeTo(2500, -1),
      maxGradePct: 0,
    });
  });

  it('gives no comfort score, which only the server can compute', () => {
    expect(routeNorth()).not.toHaveProperty('comfortScore');
  });

  it('flags a slope when there is no other way', () => {
    const flagged = routeNorth(buildBarrier(STEEP))?.segments.filter(
      segment => segment.isOverGradeCap,
    );
    expect(flagged).toMatchObject([{ gradePct: 9 }]);
  });

  it('prefers a slope to steps', () => {
    const route = routeNorth(buildBarrier(STEPS, { 300: STEEP }));
    expect(route?.segments.some(segment => segment.hasSteps)).toBe(false);
  });

  it('avoids steps however long the step-free way is', () => {
    const connection = routeToPoint(
      buildGraph(buildBarrier(STEPS, { 1200: {} })),
      getGridPoint(0, 500),
      getGridPoint(0, 600),
      NOW_MS,
    );
    expect(connection?.route?.distanceM).toBeCloseTo(2500, -1);
  });

  it('takes steps as the last resort, and flags them', () => {
    expect(
      routeNorth(buildBarrier(STEPS))?.segments.some(
        segment => segment.hasSteps,
      ),
    ).toBe(true);
  });

  it('finds no way across forbidden edges', () => {
    expect(
      routeNorth(buildBarrier({ tier: -1, backwardTier: 0 })),
    ).toBeUndefined();
  });

  it('reports the grade of an edge walked backward as a descent', () => {
    const connection = routeToPoint(
      buildGraph(buildBarrier(STEEP)),
      getGridPoint(0, 600),
      getGridPoint(0, 500),
      NOW_MS,
    );
    expect(
      connection?.route?.segments.map(segment => segment.gradePct),
    ).toEqual([-9]);
  });

  it('reports an unknown grade as unknown', () => {
    expect(routeNorth(buildBarrier({ flags: 16 }))?.maxGradePct).toBeNull();
  });

  it('finds no way to a point outside the corridor', () => {
    expect(
      routeToPoint(buildGraph(), ORIGIN, getGridPoint(0, 2000), NOW_MS),
    ).toBeNull();
  });

  it('lists the rest stops beside the way', () => {
    const route = routeNorth({
      amenities: [
        { kind: 'bench', eastM: 10, northM: 300 },
        { kind: 'bench', eastM: 40, northM: 650 },
      ],
    });
    expect(route).toMatchObject({
      restStops: [{ distanceAlongM: 300 }],
    });
  });

  it('finds the shortest way between any two junctions of a uniform grid', () => {
    const graph = buildGraph();
    const block = fc.integer({ min: 1, max: 10 });
    fc.assert(
      fc.property(block, block, (east, south) => {
        const distanceM = routeToPoint(
          graph,
          ORIGIN,
          getGridPoint(100 * east, -100 * south),
          NOW_MS,
        )?.route?.distanceM;
        expect(distanceM).toBeCloseTo(100 * (east + south), -1);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('routeToPoint with a cost field', () => {
  const FAR_SOUTH = getGridPoint(0, -1200);
  const FAR_NORTH = getGridPoint(0, 1200);

  function routeAcrossGrid(options: GridOptions, departureMs = NOW_MS) {
    const graph = buildGraph(options);
    const line = measureLine([FAR_SOUTH, FAR_NORTH]);
    const fields = completeTask(computeReturnCostFields(graph, line));
    return routeToPoint(graph, FAR_SOUTH, line.points[1], departureMs, fields)
      ?.route;
  }

  it('finds a comfortable way that starts away from the straight line', () => {
    const route = routeAcrossGrid({
      describeEdge: ({ eastM }) => ({ costsPerM: [eastM === 200 ? 1 : 1.8] }),
    });
    expect(listStreetNames(route)).toContain('Avenue 200');
  });

  it('uses the costs of the slot in which the walker sets off', () => {
    const laterMs = NOW_MS + 3_600_000;
    const route = routeAcrossGrid(
      {
        slotStartTimes: [DEPARTURE_AT, new Date(laterMs).toISOString()],
        describeEdge: ({ eastM }) => ({
          costsPerM: [eastM === 200 ? 1 : 1.8, eastM === -200 ? 1 : 1.8],
        }),
      },
      laterMs,
    );
    expect(listStreetNames(route)).toContain('Avenue -200');
  });

  it('follows one-way streets in their direction', () => {
    const route = routeAcrossGrid({
      describeEdge: ({ eastM }) => ({ backwardTier: eastM === 0 ? -1 : 0 }),
    });
    expect(listStreetNames(route)).toEqual(['Avenue 0']);
  });

  it('keeps to the limits', () => {
    expect(
      routeAcrossGrid(buildBarrier(STEEP, { 1200: {} }))?.maxGradePct,
    ).toBe(0);
  });
});

describe('searchCorridor', () => {
  it('visits no node when the target is cut off', () => {
    const graph = buildGraph(buildBarrier({ tier: -1 }));
    const estimateCost = jest.fn(() => 0);
    searchCorridor(graph, {
      origins: snapToEdges(graph, ORIGIN),
      targets: snapToEdges(graph, getGridPoint(0, 1000)).map(position => ({
        ...position,
        value: 'target',
        remainingCost: 0,
      })),
      metric: 'length',
      departureMs: NOW_MS,
      estimateCost,
    });
    expect(estimateCost).not.toHaveBeenCalled();
  });
});

describe('findNearestAmenity', () => {
  const graph = buildGraph({
    ...buildBarrier({ tier: -1 }, { 500: {} }),
    amenities: [
      { kind: 'bench', eastM: 0, northM: 620 },
      { kind: 'shelter', eastM: 0, northM: 250 },
      { kind: 'bench', eastM: 0, northM: 150, isShaded: true },
      { kind: 'water', eastM: 150, northM: 500 },
    ],
  });

  it.each([
    ['bench', 250],
    ['shadedBench', 350],
    ['water', 150],
  ] as const)('finds the nearest %s by walking distance', (need, expectedM) => {
    expect(
      findNearestAmenity(graph, getGridPoint(0, 500), need, NOW_MS)?.distanceM,
    ).toBeCloseTo(expectedM, 0);
  });

  it('finds an amenity at the far end of the corridor', () => {
    expect(
      findNearestAmenity(graph, getGridPoint(0, -1000), 'water', NOW_MS)
        ?.distanceM,
    ).toBeCloseTo(1650, -1);
  });

  it('finds nothing when the corridor has none', () => {
    expect(findNearestAmenity(graph, ORIGIN, 'toilets', NOW_MS)).toBeNull();
  });
});
