import { getActiveWalk, getAmenityStop, getHistoryStore } from '../..';
import {
  buildGridCorridor,
  buildJunctionCorridor,
  getGridPoint,
} from '../../../../../test/fixtures/corridor';
import { listRestingFixes } from '../../../../../test/fixtures/fixes';
import {
  buildRoute,
  buildRoutePlan,
} from '../../../../../test/fixtures/routes';
import {
  createTestServices,
  type TestServices,
} from '../../../../../test/services';
import {
  emitFixes,
  startGridWalk,
  walkCurrentLeg,
  walkGrid,
  type GridWalkOptions,
} from '../../../../../test/walking';

const LOOP = buildRoute(
  [0, 90, 180, 270].map(bearingDeg => ({ lengthM: 500, bearingDeg })),
);
const CAFE = {
  name: 'Café Linden',
  kind: 'category',
  ...getGridPoint(-150, 300),
} as const;
const SHOP = {
  name: 'Corner Shop',
  kind: 'category',
  ...getGridPoint(100, 250),
} as const;

let services: TestServices;

/** Starts a walk, goes offline and walks the first 200 m. */
async function startOffline(options?: GridWalkOptions) {
  services = createTestServices();
  const controller = await startGridWalk(services, options);
  services.connectivity.setOnline(false);
  await walkGrid(services, [0, 0], [0, 200]);
  return controller;
}

const listLegKinds = () =>
  getActiveWalk(services)?.navigation.legs.map(leg => leg.plan.kind);
const getLatestEntry = () => getHistoryStore(services).getState().entries[0];

async function walkToEnd() {
  for (let legCount = 0; legCount < 5 && getActiveWalk(services); legCount++) {
    await walkCurrentLeg(services);
  }
}

describe('leaving the route', () => {
  it('reroutes offline and guides on to the destination', async () => {
    await startOffline();
    await walkGrid(services, [0, 200], [-70, 200]);
    expect(services.speech.spokenTexts).toContain('Route updated.');
    await walkToEnd();
    expect(getLatestEntry().endReason).toBe('arrived');
  });

  it('announces the turn back onto the route', async () => {
    await startOffline({ route: LOOP });
    await walkGrid(services, [0, 200], [-70, 200]);
    await walkCurrentLeg(services);
    expect(services.speech.spokenTexts).toContainEqual(
      expect.stringMatching(/^Turn left onto .* Next 300 metres/),
    );
  });

  it('does not head home on a loop', async () => {
    await startOffline({ route: LOOP });
    await walkGrid(services, [0, 200], [70, 200]);
    expect(getActiveWalk(services)?.remainingM).toBeGreaterThan(1700);
  });

  it('leads to the beginning of a loop that was started from elsewhere', async () => {
    services = createTestServices();
    await startGridWalk(services, { route: LOOP });
    await walkGrid(services, [700, 600], [680, 600]);
    expect(getActiveWalk(services)?.navigation.legs[1].startM).toBeLessThan(
      151,
    );
  });

  it('keeps the persona’s limits', async () => {
    const corridor = buildGridCorridor({
      describeEdge: ({ eastM, northM }) =>
        eastM > 0 && northM > 200 && northM < 600
          ? { tier: 1, flags: 2 }
          : undefined,
    });
    await startOffline({ corridor });
    await walkGrid(services, [0, 200], [90, 200]);
    expect(
      getActiveWalk(services)?.navigation.legs.flatMap(
        leg => leg.course.hazards,
      ),
    ).toEqual([]);
  });

  it('does not reroute again and again while the walker rests away from any way', async () => {
    await startOffline({ corridor: buildGridCorridor() });
    await walkGrid(services, [0, 200], [-150, 200], [-150, 250]);
    const textCount = services.speech.spokenTexts.length;
    await emitFixes(services, listRestingFixes(getGridPoint(-150, 250), 300));
    expect(
      services.speech.spokenTexts
        .slice(textCount)
        .filter(text => text === 'Route updated.'),
    ).toHaveLength(1);
  });

  it('asks the server when there is no corridor', async () => {
    await startOffline({ corridor: null });
    services.connectivity.setOnline(true);
    const route = buildRoute([{ lengthM: 60, bearingDeg: 90 }], {
      start: getGridPoint(-60, 200),
    });
    jest
      .spyOn(services.router, 'planRoutes')
      .mockResolvedValue(buildRoutePlan({ routes: [route] }));
    await walkGrid(services, [0, 200], [-70, 200]);
    expect(listLegKinds()).toEqual(['rejoin', 'planned']);
  });

  it('gives the direction back when there is neither a corridor nor a network', async () => {
    await startOffline({ corridor: null });
    await walkGrid(services, [0, 200], [-70, 200]);
    expect(services.speech.spokenTexts).toContain(
      'You’re off the route. It’s 60 metres to the east.',
    );
  });
});

describe('stops', () => {
  it('reports the distance and the added time', async () => {
    const controller = await startOffline({ route: LOOP });
    const added = await controller.addStop(CAFE);
    expect(added?.distanceM).toBe(250);
    expect(added?.addedDurationS).toBeCloseTo(225, -1);
  });

  it('marks the stop reached, then resumes the route', async () => {
    const controller = await startOffline();
    await controller.addStop(CAFE);
    await walkCurrentLeg(services);
    expect(getActiveWalk(services)?.stops).toMatchObject([
      { reachedAtMs: expect.any(Number) },
    ]);
    await walkToEnd();
    expect(getLatestEntry().endReason).toBe('arrived');
  });

  it('keeps the rest of a loop', async () => {
    const controller = await startOffline({ route: LOOP });
    await controller.addStop(CAFE);
    await walkToEnd();
    expect(getLatestEntry().distanceM).toBeCloseTo(2300, -2);
  });

  it('visits a second stop first', async () => {
    const controller = await startOffline();
    await controller.addStop(CAFE);
    await controller.addStop(SHOP);
    await walkToEnd();
    expect(
      services.speech.spokenTexts.flatMap(
        text => text.match(/reached (.*?)\./)?.[1] ?? [],
      ),
    ).toEqual(['Corner Shop', 'Café Linden']);
  });

  it('replaces a stop with another choice', async () => {
    const controller = await startOffline();
    const added = await controller.addStop(CAFE);
    await controller.addStop(SHOP, { replacedStopId: added?.stop.id });
    expect(getActiveWalk(services)?.stops).toMatchObject([
      { name: 'Corner Shop' },
    ]);
  });

  it('returns to the route when a stop is undone', async () => {
    const controller = await startOffline({ route: LOOP });
    const added = await controller.addStop(CAFE);
    await controller.removeStop(added?.stop.id ?? '');
    expect(getActiveWalk(services)?.remainingM).toBeCloseTo(1800, -1);
  });

  it('changes nothing when a stop is outside the corridor and there is no network', async () => {
    const controller = await startOffline();
    expect(
      await controller.addStop({ ...CAFE, ...getGridPoint(3000, 0) }),
    ).toBeNull();
    expect(listLegKinds()).toEqual(['planned']);
  });

  it('uses the server for a stop outside the corridor', async () => {
    const controller = await startOffline();
    services.connectivity.setOnline(true);
    const [there, back] = [
      buildRoute([{ lengthM: 2000, bearingDeg: 270 }], {
        start: getGridPoint(0, 200),
      }),
      buildRoute([{ lengthM: 2000, bearingDeg: 90 }], {
        start: getGridPoint(-2000, 200),
      }),
    ].map(route => buildRoutePlan({ routes: [route] }));
    jest
      .spyOn(services.router, 'planRoutes')
      .mockResolvedValueOnce(there)
      .mockResolvedValueOnce(back);
    await controller.addStop({ ...CAFE, ...getGridPoint(-2000, 200) });
    expect(listLegKinds()).toEqual(['stop', 'rejoin', 'planned']);
  });

  it('leads to the nearest bench offline', async () => {
    const corridor = buildGridCorridor({
      amenities: [{ kind: 'bench', eastM: -60, northM: 205 }],
    });
    const controller = await startOffline({ corridor });
    const nearest = controller.findNearest('bench');
    expect(
      nearest && (await controller.addStop(getAmenityStop(nearest))),
    ).toMatchObject({ distanceM: 60, stop: { name: 'the bench' } });
  });
});

describe('returning', () => {
  it.each([
    ['on the corridor', undefined],
    ['by retracing the route when there is no corridor', null],
  ])('leads back to the start offline %s', async (_name, corridor) => {
    const controller = await startOffline({ corridor });
    await controller.returnTo('start');
    expect(getActiveWalk(services)?.state).toBe('returning');
    await walkToEnd();
    expect(getLatestEntry()).toMatchObject({
      endReason: 'arrived',
      distanceM: 400,
    });
  });

  it('says to turn around when the way back is behind the walker', async () => {
    const controller = await startOffline();
    await controller.returnTo('start');
    await services.clock.advance(0);
    expect(services.speech.spokenTexts.slice(-2)).toEqual([
      'Turn around.',
      'Head south on Avenue 0. Next 200 metres in shade.',
    ]);
  });

  it('is not compared with the shortest route to the destination', async () => {
    const shortest = { distanceM: 300, durationS: 225, shadePct: 0 };
    const controller = await startOffline({ planned: { shortest } });
    await controller.returnTo('start');
    await walkToEnd();
    const record = await getHistoryStore(services)
      .getState()
      .readWalk(getLatestEntry().id);
    expect(record?.planned.shortest).toBeNull();
  });

  it('does not arrive while the retraced route is still far away', async () => {
    const controller = await startOffline({ corridor: null });
    await walkGrid(services, [0, 200], [200, 200], [200, 0]);
    await controller.returnTo('start');
    await walkGrid(services, [200, 0], [150, 0]);
    expect(getActiveWalk(services)?.state).toBe('returning');
  });

  it('does not arrive from open ground whose nearest way is at the start', async () => {
    services = createTestServices();
    const route = buildRoute([{ lengthM: 500 }], {
      start: getGridPoint(0, -1200),
    });
    const controller = await startGridWalk(services, { route });
    await emitFixes(services, listRestingFixes(getGridPoint(0, -1300), 1));
    await controller.returnTo('start');
    expect(getActiveWalk(services)?.state).toBe('returning');
  });

  it('drops the pending stops', async () => {
    const controller = await startOffline();
    await controller.addStop(CAFE);
    await controller.returnTo('start');
    expect(listLegKinds()).toEqual(['return']);
  });

  it('reroutes to the start, not onto the planned route', async () => {
    const controller = await startOffline();
    await controller.returnTo('start');
    await walkGrid(services, [0, 200], [90, 200]);
    expect(getActiveWalk(services)).toMatchObject({
      state: 'returning',
      isOffRoute: false,
    });
    expect(listLegKinds()).toEqual(['return']);
  });

  it('previews the return without following it', async () => {
    const controller = await startOffline();
    expect(await controller.previewReturn()).toMatchObject({
      toStart: { distanceM: 200 },
      toDestination: null,
    });
    expect(listLegKinds()).toEqual(['planned']);
  });

  it('offers the destination when it is nearer', async () => {
    const controller = await startOffline();
    await walkGrid(services, [0, 200], [0, 600]);
    expect((await controller.previewReturn()).toDestination?.distanceM).toBe(
      400,
    );
  });
});

describe('returning by bicycle', () => {
  const planned = { persona: 'cyclist' } as const;
  const ONE_WAY_WARNING =
    'Take care. Walk your bike wherever a one-way street is against you.';

  it('obeys the corridor’s one-way streets from outside the corridor', async () => {
    const corridor = buildGridCorridor({
      blockRadius: 3,
      describeEdge: ({ eastM }) => ({ backwardTier: eastM === 0 ? -1 : 0 }),
    });
    const controller = await startOffline({ corridor, planned });
    controller.pause();
    await walkGrid(services, [0, 200], [500, 200]);
    expect((await controller.previewReturn()).toStart?.distanceM).toBe(400);
  });

  it('warns of one-way streets when it must retrace the route', async () => {
    const controller = await startOffline({ corridor: null, planned });
    await controller.returnTo('start');
    await services.clock.advance(0);
    expect(services.speech.spokenTexts).toContain(ONE_WAY_WARNING);
  });

  it('gives no such warning on the way forward to the destination', async () => {
    const controller = await startOffline({ corridor: null, planned });
    await controller.returnTo('destination');
    await services.clock.advance(0);
    expect(services.speech.spokenTexts).not.toContain(ONE_WAY_WARNING);
  });
});

describe('a fork', () => {
  const route = buildRoute([
    { lengthM: 200 },
    { lengthM: 200, bearingDeg: 10 },
  ]);
  const corridor = buildJunctionCorridor(
    getGridPoint(0, 200),
    [180, 10, 350].map(bearingDeg => ({ lengthM: 200, bearingDeg })),
  );

  it('is announced once the corridor is downloaded', async () => {
    await startOffline({ route, corridor });
    expect(services.speech.spokenTexts).toContain(
      'Keep right at the fork. Next 200 metres in shade.',
    );
  });
});
