import { preview, server } from './support/processes';
import { createEmail } from './support/sharing';
import { expect, test } from './support/test';

// The server accepts a passkey only from its own origin, so the preview's files are served under it.
test.use({ baseURL: server.url });

test('a passkey added in Settings signs in again after signing out', async ({
  app,
  page,
  context,
}) => {
  await context.route(/\/(phone\.html|assets\/)/, async route => {
    const url = route.request().url().replace(server.url, preview.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const email = createEmail();
  await app.launch();
  await app.openTab('Settings');
  await page.evaluate(address => window.simulator.signIn(address), email);
  await app.pressButton(/^Add a passkey/);
  await expect(page.getByText('Passkey added')).toBeVisible();
  await app.pressButton('Sign out');
  await app.pressButton(/^Sign in/);

  await app.pressButton('Use a passkey');

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});
