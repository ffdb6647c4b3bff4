import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createApiError,
  FIXED_SESSION,
  FIXED_TOKEN,
} from '../../../../dev/fakes/api';
import { pressByRole } from '../../../../test/interactions';
import { renderWithServices } from '../../../../test/render';
import { renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services';
import { ApiError } from '../../../api';
import { getNavigationRef } from '../../../navigation/navigationRef';
import { getProfile } from '../../profile';
import { AccountSettingsSection } from '../components/AccountSettingsSection';
import { getSession, loadSession, setSession } from '../sessionStore';

async function renderSignedInSection() {
  const services = createTestServices({ profile: { birthYear: 1948 } });
  await setSession(services, FIXED_SESSION);
  return renderWithServices(<AccountSettingsSection />, services).services;
}

async function confirmDeletion() {
  await act(async () =>
    fireEvent.press(
      screen.getAllByRole('button', { name: 'Delete account' }).at(-1)!,
    ),
  );
}

async function openLink(url: string, services = createTestServices()) {
  await renderApp(services);
  await act(async () => services.links.emitUrl(url));
  return services;
}

async function openCodeStep() {
  const services = await openLink('dapple://sign-in');
  fireEvent.changeText(
    screen.getByLabelText('Email address'),
    ' walker@example.com ',
  );
  await pressByRole('button', 'Send the link');
  return {
    services,
    codeField: await screen.findByLabelText('Six-digit code'),
  };
}

test('the session is stored in the keychain only', async () => {
  const services = createTestServices();
  await setSession(services, FIXED_SESSION);
  await services.clock.advance(0);
  const withKeychain = createTestServices({
    secureStorage: services.secureStorage,
  });
  const keys = await services.storage.getAllKeys();

  await loadSession(withKeychain);

  expect(getSession(withKeychain)).toEqual(FIXED_SESSION);
  expect(
    (await Promise.all(keys.map(services.storage.getItem))).join(),
  ).not.toContain(FIXED_SESSION.sessionToken);
});

test('a mailed link signs in and closes the screen', async () => {
  const services = await openLink(`dapple://sign-in?token=${FIXED_TOKEN}`);

  expect(getSession(services)).toEqual(FIXED_SESSION);
  expect(screen.queryByTestId('sign-in-screen')).toBeNull();
});

test('an expired link offers a new one', async () => {
  await openLink('dapple://sign-in?token=old');

  await pressByRole('button', 'Get a new link');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

test('a link never replaces an existing session', async () => {
  const services = createTestServices();
  await setSession(services, { ...FIXED_SESSION, email: 'first@example.com' });

  await openLink(`dapple://sign-in?token=${FIXED_TOKEN}`, services);

  expect(getSession(services)?.email).toBe('first@example.com');
});

test('a code pasted with spaces signs in', async () => {
  const { services, codeField } = await openCodeStep();

  await act(async () => fireEvent.changeText(codeField, ' 246 810 '));

  expect(getSession(services)?.email).toBe('walker@example.com');
});

test('a wrong code is explained beside the field', async () => {
  const { codeField } = await openCodeStep();

  fireEvent.changeText(codeField, '111111');

  expect(
    await screen.findByText(/code is wrong or has expired/),
  ).toBeOnTheScreen();
});

test('running out of code attempts points to the link', async () => {
  const { services, codeField } = await openCodeStep();
  jest
    .spyOn(services.accounts, 'verifyCode')
    .mockRejectedValue(createApiError('rate_limited'));

  fireEvent.changeText(codeField, '246810');

  expect(
    await screen.findByText(/Open the link in an email/),
  ).toBeOnTheScreen();
});

test('a passkey signs in without an address', async () => {
  const services = await openLink('dapple://sign-in');

  await pressByRole('button', 'Use a passkey');

  expect(getSession(services)).toEqual(FIXED_SESSION);
});

test('adding a passkey sends the device’s credential', async () => {
  const services = await renderSignedInSection();
  const finishRegistration = jest.spyOn(
    services.accounts,
    'finishPasskeyRegistration',
  );

  await pressByRole('button', /^Add a passkey/);

  expect(finishRegistration).toHaveBeenCalledWith('fixed-session', {
    ceremonyId: 'fixed-ceremony',
    credential: services.passkeys.credential,
  });
});

test('deleting the account keeps local data by default', async () => {
  const services = await renderSignedInSection();
  await pressByRole('button', 'Delete account');

  await confirmDeletion();

  expect(getProfile(services)).toMatchObject({
    accountId: null,
    birthYear: 1948,
  });
});

test('deleting the account also deletes local data when chosen', async () => {
  const services = await renderSignedInSection();
  await pressByRole('button', 'Delete account');
  await pressByRole('switch', /^Also delete data/);

  await confirmDeletion();

  expect(getProfile(services)).toMatchObject({
    accountId: null,
    birthYear: null,
  });
});

test('a failed deletion is shown and deletes nothing', async () => {
  const services = await renderSignedInSection();
  jest
    .spyOn(services.accounts, 'deleteAccount')
    .mockRejectedValue(new ApiError());
  await pressByRole('button', 'Delete account');
  await pressByRole('switch', /^Also delete data/);

  await confirmDeletion();

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(getProfile(services)).toMatchObject({
    accountId: 'fixed-account',
    birthYear: 1948,
  });
});

test('a 401 on deletion asks for sign-in, and then for confirmation again', async () => {
  const services = createTestServices();
  await setSession(services, FIXED_SESSION);
  jest
    .spyOn(services.accounts, 'deleteAccount')
    .mockRejectedValue(createApiError('unauthorized'));
  await renderApp(services);
  await act(async () =>
    getNavigationRef(services).navigate('Tabs', { screen: 'Settings' }),
  );
  await pressByRole('button', 'Delete account');
  await confirmDeletion();

  await pressByRole('button', 'Use a passkey');

  expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
});
