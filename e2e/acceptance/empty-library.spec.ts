import { expect, test } from '../support/test';

test('the Library of a fresh install shows the empty message', async ({
  app,
  page,
}) => {
  await app.launch({ profile: null });
  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await expect(page.getByText('How do you go out?')).toBeVisible();
  await app.pressButton('Continue');
  await app.pressButton('Start using Dapple');

  await app.openTab('Library');

  await expect(
    page.getByText('No walks yet — plan your first route.'),
  ).toBeVisible();
});
