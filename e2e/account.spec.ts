import { generateRoute } from './support/planning';
import { server } from './support/processes';
import {
  confirmShare,
  createEmail,
  requestSignInMail,
  test,
} from './support/sharing';
import { expect } from './support/test';

test('the mailed link still signs in after a browser has opened it', async ({
  app,
  page,
  viewer,
}) => {
  const email = createEmail();
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton(/^Sign in/);
  const { link } = await requestSignInMail(app, email);
  await viewer.goto(link);
  const appLink = await viewer
    .getByRole('link', { name: 'Open Dapple' })
    .getAttribute('href');

  await page.evaluate(url => window.simulator.openLink(url), appLink ?? '');

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('deleting the account ends an open viewer, and the link is then unknown', async ({
  app,
  page,
  viewer,
}) => {
  await app.launch();
  await generateRoute(app, { to: 'Linden Park' });
  await app.pressButton('Share with watchers');
  await viewer.goto(await confirmShare(app));
  await expect(viewer.getByText('Not started yet')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Settings');

  await app.pressButton('Delete account');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete account' })
    .click();

  await expect(viewer.getByText('This walk has ended.')).toBeVisible();
  await viewer.reload();
  await expect(viewer.getByText('We can’t find this walk')).toBeVisible();
});

test('a share link opens the Watch view in the app, with no session', async ({
  app,
  page,
  request,
}) => {
  const login = await request.post(`${server.url}/dev/login`, {
    data: { email: createEmail() },
  });
  const creation = await request.post(`${server.url}/shares`, {
    headers: { Authorization: `Bearer ${(await login.json()).sessionToken}` },
    data: {
      walkId: 'walk',
      watcherLabels: [],
      displayName: 'Mum',
      polyline: '_cua`B~b`|@o}@o}@',
    },
  });
  const { url } = await creation.json();
  await app.launch();
  await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();

  await page.evaluate(link => window.simulator.openLink(link), url);

  await expect(page.getByRole('heading', { name: 'Mum’s walk' })).toBeVisible();
});
