import type { RoutePlan } from '../../src/api';
import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** Searches for `text` in the builder's field and picks the first match that contains it. */
export async function chooseEndpoint(
  app: AppDriver,
  field: 'From' | 'To' | 'Start and finish',
  text: string,
) {
  const { page } = app;
  await app.pressButton(new RegExp(`^${field}: `));
  await page.getByRole('textbox', { name: 'Address or place' }).fill(text);
  await page
    .getByTestId('place-suggestion')
    .filter({ hasText: text })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseOption(app: AppDriver, name: string) {
  await app.page.getByRole('radio', { name, exact: true }).click();
}

/** Presses Generate, waits for Route Preview, and returns the server's plan. */
export async function pressGenerate(app: AppDriver): Promise<RoutePlan> {
  const { page } = app;
  const response = page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/routes') &&
      candidate.request().method() === 'POST',
  );
  await app.pressButton('Generate');
  await expect(page.getByTestId('route-preview')).toBeVisible();
  return (await response).json();
}

/** From any tab to Route Preview. Without `from`, the route starts at the simulated position. */
export async function generateRoute(
  app: AppDriver,
  { from, to }: { from?: string; to: string },
): Promise<RoutePlan> {
  await app.openTab('Plan');
  if (from) {
    await chooseEndpoint(app, 'From', from);
  }
  await chooseEndpoint(app, 'To', to);
  return pressGenerate(app);
}

/** From any tab to Route Preview, for a loop of the default 3 km. */
export async function generateLoop(
  app: AppDriver,
  { from }: { from?: string } = {},
): Promise<RoutePlan> {
  await app.openTab('Plan');
  await chooseOption(app, 'Loop');
  if (from) {
    await chooseEndpoint(app, 'Start and finish', from);
  }
  return pressGenerate(app);
}
