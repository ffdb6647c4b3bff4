import { expect, test } from '../support/test';

test('the Library of a fresh install shows the empty message', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.openTab('Library');

  await expect(
    page.getByText('No walks yet — plan your first route.'),
  ).toBeVisible();
});
