import { generateRoute } from '../support/planning';
import { server } from '../support/processes';
import {
  confirmShare,
  createEmail,
  signInWithCode,
  test,
} from '../support/sharing';
import { expect } from '../support/test';
import { endWalk, followRoute, startWalk } from '../support/walking';

test('a watcher sees the dot move within 30 s, and then that the walk has ended', async ({
  app,
  page,
  viewer,
}) => {
  const viewerOrigins = new Set<string>();
  viewer.on('request', request =>
    viewerOrigins.add(new URL(request.url()).origin),
  );
  const dot = viewer.getByTitle('Latest position');
  await app.launch({ weather: 'mild' });
  await generateRoute(app, { to: 'Linden Park' });
  await app.pressButton('Share with watchers');

  await viewer.goto(await confirmShare(app, '<b>Mum</b>'));

  await expect(
    viewer.getByRole('heading', { name: '<b>Mum</b>’s walk' }),
  ).toBeVisible();
  await expect(viewer.getByText('Not started yet')).toBeVisible();
  await expect(dot).toBeHidden();

  await startWalk(app);
  await followRoute(app, 20);
  await expect(
    page.getByRole('button', { name: 'Sharing live' }),
  ).toBeVisible();
  await expect(viewer.getByText('On the move')).toBeVisible();
  const firstBox = await dot.boundingBox();

  await followRoute(app, 30);

  await expect.poll(() => dot.boundingBox()).not.toEqual(firstBox);

  await endWalk(app);

  await expect(viewer.getByText('This walk has ended.')).toBeVisible();
  await expect(viewer.getByText('The walker ended it.')).toBeVisible();
  await expect(dot).toBeHidden();
  expect([...viewerOrigins]).toEqual([server.url]);
});

test('a walk ended offline ends its share on reconnection', async ({
  app,
  page,
  viewer,
}) => {
  await app.launch({ weather: 'mild' });
  await generateRoute(app, { to: 'Linden Park' });
  await startWalk(app);
  await app.pressButton('Share walk');
  await viewer.goto(await confirmShare(app));
  await app.configureSimulator({ isOnline: false });
  await expect(
    page.getByRole('button', { name: 'Sharing paused' }),
  ).toBeVisible();
  await endWalk(app);
  await page.reload();
  await expect(
    viewer.getByRole('heading', { name: 'Live walk' }),
  ).toBeVisible();

  await app.configureSimulator({ isOnline: true });

  await expect(viewer.getByText('This walk has ended.')).toBeVisible();
});

test('a walk ended with an expired session ends its share after a sign-in', async ({
  app,
  page,
  viewer,
}) => {
  const email = createEmail();
  await app.launch({ weather: 'mild' });
  await generateRoute(app, { to: 'Linden Park' });
  await startWalk(app);
  await app.pressButton('Share walk');
  await viewer.goto(await confirmShare(app, '', email));
  await page.route(
    '**/end',
    route =>
      route.continue({
        headers: {
          ...route.request().headers(),
          authorization: 'Bearer expired',
        },
      }),
    { times: 1 },
  );
  await endWalk(app);
  await expect(
    viewer.getByRole('heading', { name: 'Live walk' }),
  ).toBeVisible();

  await app.pressButton('Sign in to close it');
  await signInWithCode(app, email);

  await expect(viewer.getByText('This walk has ended.')).toBeVisible();
});
