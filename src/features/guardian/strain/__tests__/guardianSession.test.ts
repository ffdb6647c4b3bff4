import {
  advanceGuardianSession,
  createGuardianSession,
  getAverageBpm,
  type GuardianSample,
  type GuardianSession,
} from '../guardianSession';
import { createHours, MINUTE_MS, START_MS } from './strainFixtures';

/** At 33 °C in shade, a Walker's strain equals the elapsed minutes. */
function advanceToMinute(
  session: GuardianSession,
  minute: number,
  overrides: Partial<GuardianSample> = {},
) {
  return advanceGuardianSession(session, {
    nowMs: START_MS + minute * MINUTE_MS,
    persona: 'walker',
    hours: createHours(33, 33),
    heartRateSamples: [],
    maxHeartRateBpm: null,
    exposure: 'shaded',
    isReturning: false,
    ...overrides,
  });
}

const started = advanceToMinute(
  createGuardianSession('walk-1', START_MS),
  0,
).session;
const promptedAt72 = advanceToMinute(started, 72).session;
const dismissedAt72 = { ...promptedAt72, isPromptOpen: false };

describe('return prompt', () => {
  test.each([
    [69, false],
    [70, true],
  ])('at strain %d the first prompt is %s', (strain, expected) => {
    expect(advanceToMinute(started, strain).shouldAnnouncePrompt).toBe(
      expected,
    );
  });

  test.each([
    [81, false],
    [82, true],
  ])(
    'after Dismiss at 72, the prompt at strain %d is %s',
    (strain, expected) => {
      expect(advanceToMinute(dismissedAt72, strain).session.isPromptOpen).toBe(
        expected,
      );
    },
  );

  test('an unanswered prompt stays open without a second announcement', () => {
    expect(advanceToMinute(promptedAt72, 75)).toMatchObject({
      shouldAnnouncePrompt: false,
      session: { isPromptOpen: true },
    });
  });

  test('there is no prompt while returning', () => {
    expect(
      advanceToMinute(promptedAt72, 95, { isReturning: true }),
    ).toMatchObject({
      shouldAnnouncePrompt: false,
      session: { isPromptOpen: false },
    });
  });
});

test('a clock that goes backwards does not count time twice', () => {
  const rewound = advanceToMinute(
    advanceToMinute(started, 30).session,
    10,
  ).session;
  expect(advanceToMinute(rewound, 31).strain.total).toBe(31);
});

test('the peak survives a fall in strain', () => {
  const hours = createHours(33, 20);
  const cooled = advanceToMinute(
    advanceToMinute(started, 60, { hours }).session,
    100,
    { hours },
  );
  expect([cooled.strain.total, cooled.session.maxStrain]).toEqual([40, 60]);
});

test('no peak is recorded while Guardian is unavailable', () => {
  const { session } = advanceToMinute(
    createGuardianSession('walk-1', START_MS),
    10,
    { hours: [] },
  );
  expect(session.maxStrain).toBeNull();
});

test('the average heart rate skips time without a reading', () => {
  let session = started;
  [100, null, 120, 140].forEach((bpm, index) => {
    const minute = (index + 1) / 6;
    const heartRateSamples =
      bpm === null ? [] : [{ timeMs: START_MS + minute * MINUTE_MS, bpm }];
    session = advanceToMinute(session, minute, { heartRateSamples }).session;
  });
  expect(getAverageBpm(session)).toBe(120);
});

test('the series of a long walk stays within 120 points', () => {
  let session = started;
  for (let minute = 0.5; minute <= 119; minute += 0.5)
    session = advanceToMinute(session, minute).session;
  expect(session.series).toHaveLength(120);
});
