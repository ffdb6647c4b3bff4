import type { Segment } from '../../src/api';
import { generateLoop, generateRoute } from '../support/planning';
import { expect, test } from '../support/test';

const isSteep = (segment: Segment) => Math.abs(segment.gradePct ?? 0) > 5;

test.beforeEach(({ app }) => app.launch({ profile: { persona: 'stroller' } }));

test('a Stroller loop from the foot of the hill stays within 5%', async ({
  app,
  page,
}) => {
  const { routes } = await generateLoop(app, { from: 'Hillside Espresso' });

  const segments = routes.flatMap(route => route.segments);
  expect(segments.filter(segment => segment.gradePct === null)).toEqual([]);
  expect(segments.filter(isSteep)).toEqual([]);
  await expect(
    page.getByText(/^(Est\. max|Max) slope [1-5]%$/),
  ).toBeInViewport();
  await expect(page.getByText('No steps')).toBeInViewport();
  await expect(page.getByTestId('slope-warning')).toBeHidden();
});

test('a Stroller loop from a street with no gentle way out flags every steep segment', async ({
  app,
  page,
}) => {
  const { routes } = await generateLoop(app, { from: 'Chapel Tea Rooms' });

  const steepSegments = routes[0].segments.filter(isSteep);
  expect(steepSegments).not.toEqual([]);
  expect(steepSegments.filter(segment => !segment.isOverGradeCap)).toEqual([]);
  const warning = page.getByTestId('slope-warning');
  await expect(warning).toBeInViewport();
  await expect(warning).toContainText(
    /is steeper than 5%.*There is no gentler way\..*Wellness guidance, not medical advice\./,
  );
  await app.pressButton('Details');
  await expect(page.getByTestId('flagged-part').first()).toContainText(
    /(up|down)hill, up to \d+%/,
  );
});

test('when the gentle way is over twice as long, the flagged direct way can be chosen', async ({
  app,
  page,
}) => {
  await generateRoute(app, { from: 'Hillside Espresso', to: 'Beacon Terrace' });
  await expect(page.getByTestId('slope-warning')).toBeHidden();

  await app.pressButton('See the direct way');

  await expect(page.getByTestId('slope-warning')).toContainText(
    'is steeper than 5%',
  );
});
