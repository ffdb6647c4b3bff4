import {
  buildPlannedRoute,
  buildRoute,
  SHADY_ROUTE,
} from '../../../../test/fixtures/routes';
import { describeComparison, getCandidateLabels } from '../comparison';
import type { PlannedRoute } from '../plannedRoute';

function buildCandidate(
  distanceM: number,
  shadePct: number,
  overrides: Partial<PlannedRoute> = {},
) {
  return buildPlannedRoute({
    route: { ...SHADY_ROUTE, distanceM, durationS: distanceM * 0.75, shadePct },
    ...overrides,
  });
}

describe('getCandidateLabels', () => {
  const figures = [
    [1200, 76],
    [1100, 64],
    [1000, 39],
  ];
  const getLabels = (overrides: Partial<PlannedRoute>) =>
    getCandidateLabels(
      figures.map(([distanceM, shadePct]) =>
        buildCandidate(distanceM, shadePct, overrides),
      ),
    );

  test('names the shadiest and the shortest in summer', () => {
    expect(getLabels({})).toEqual(['mostShade', 'balanced', 'mostDirect']);
  });

  test('names the sunniest in winter, even when it is not the best', () => {
    expect(getLabels({ weighting: 'winter' })).toEqual([
      'bestOverall',
      'alternative',
      'mostSun',
    ]);
  });

  test('calls a candidate shorter, not most direct, when a shorter route exists', () => {
    const shortest = { distanceM: 900, durationS: 675, shadePct: 20 };
    expect(getLabels({ shortest })).toEqual([
      'mostShade',
      'balanced',
      'shorter',
    ]);
  });

  test('calls no loop direct or balanced', () => {
    expect(getLabels({ mode: 'loop' })).toEqual([
      'mostShade',
      'alternative',
      'anotherWay',
    ]);
  });

  test('advertises no shade after dark', () => {
    expect(getLabels({ notices: ['sun_down'] })).toEqual([
      'bestOverall',
      'alternative',
      'mostDirect',
    ]);
  });

  test('calls neither of two equally shady routes the shadiest', () => {
    expect(
      getCandidateLabels([
        buildCandidate(1000, 70.2),
        buildCandidate(1100, 69.9),
      ]),
    ).toEqual(['bestOverall', 'alternative']);
  });

  test.each([
    ['less shade than the most direct', 1100, 30],
    ['a greater length than the shadiest', 1250, 64],
  ])('calls no candidate with %s balanced', (_name, distanceM, shadePct) => {
    expect(
      getCandidateLabels([
        buildCandidate(1200, 76),
        buildCandidate(distanceM, shadePct),
        buildCandidate(1000, 39),
      ]),
    ).toEqual(['mostShade', 'alternative', 'mostDirect']);
  });

  test('balances length against comfort after dark', () => {
    const candidates = figures.map(([distanceM, comfortScore]) =>
      buildPlannedRoute({
        route: { ...SHADY_ROUTE, distanceM, comfortScore },
        notices: ['sun_down'],
      }),
    );
    expect(getCandidateLabels(candidates)[1]).toBe('balanced');
  });
});

describe('describeComparison', () => {
  const shortest = { distanceM: 1000, durationS: 750, shadePct: 34 };

  test.each<[string, PlannedRoute, string | null]>([
    [
      'more shade',
      buildCandidate(1160, 76, { shortest }),
      '76% shade vs 34% on the direct way · 2 min longer',
    ],
    [
      'more shade at no delay',
      buildCandidate(1020, 76, { shortest }),
      '76% shade vs 34% on the direct way',
    ],
    [
      'more sun in winter',
      buildCandidate(1160, 10, { shortest, weighting: 'winter' }),
      '90% sun vs 66% on the direct way · 2 min longer',
    ],
    [
      'no gain',
      buildCandidate(1160, 35, { shortest }),
      '2 min longer than the direct way',
    ],
    [
      'darkness',
      buildCandidate(1160, 100, { shortest, notices: ['sun_down'] }),
      '2 min longer than the direct way',
    ],
    [
      'the shortest itself',
      buildCandidate(1000, 34, { shortest }),
      'This is also the most direct way',
    ],
    ['a repeat', buildCandidate(1000, 34), null],
  ])('describes %s', (_name, planned, expected) => {
    expect(describeComparison(planned, null, 'metric')).toBe(expected);
  });

  test('says how much longer a route within the grade cap is', () => {
    const flaggedShortest = buildPlannedRoute({
      route: buildRoute([{ lengthM: 1000, gradePct: 9, isOverGradeCap: true }]),
    });
    expect(
      describeComparison(
        buildCandidate(1800, 50, { shortest }),
        flaggedShortest,
        'imperial',
      ),
    ).toBe('Avoids the steep direct way, and is 0.5 mi longer');
  });
});
