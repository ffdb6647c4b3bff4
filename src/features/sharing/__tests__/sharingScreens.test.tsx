import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createApiError,
  FIXED_CODE,
  FIXED_SESSION,
} from '../../../../dev/fakes/api';
import { pressByRole } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services';
import { startGridWalk, walkGrid } from '../../../../test/walking';
import { ApiError } from '../../../api';
import { setSession } from '../../auth';
import { getWalkController } from '../../walk';
import { createShare } from '../shareActions';
import { dispatchShareAction } from '../shareStore';

async function renderWalk() {
  const { services } = await renderApp(createTestServices());
  await act(() => startGridWalk(services));
  return services;
}

async function renderSharedWalk() {
  const services = await renderWalk();
  await act(async () => {
    await setSession(services, FIXED_SESSION);
    await createShare(services, { displayName: '', watcherLabels: [] });
  });
  return services;
}

async function signInWithCode() {
  fireEvent.changeText(
    await screen.findByLabelText('Email address'),
    'walker@example.com',
  );
  await pressByRole('button', 'Send the link');
  fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    FIXED_CODE,
  );
}

test('sign-in returns to the filled form, and sharing starts only on confirmation', async () => {
  const services = await renderWalk();
  await pressByRole('button', 'Share walk');
  fireEvent.changeText(screen.getByLabelText(/^Who is it for/), 'Anna, Ben');
  await pressByRole('button', 'Sign in to share');
  await signInWithCode();
  await screen.findByRole('button', { name: 'Start sharing' });
  expect(services.shares.records).toEqual([]);

  await pressByRole('button', 'Start sharing');

  expect(await screen.findByText('Anna, Ben')).toBeOnTheScreen();
  expect(services.shareSheet.sharedTexts).toEqual([
    'Follow my walk live on Dapple: https://dapple.example/watch/share-1',
  ]);
});

test('an unreachable server shows "Sharing paused" until it answers again', async () => {
  const services = await renderSharedWalk();
  services.shares.error = new ApiError();
  await act(() => walkGrid(services, [0, 0], [0, 3]));
  expect(screen.getByText('Sharing paused')).toBeOnTheScreen();

  services.shares.error = null;
  await act(() => services.clock.advance(15_000));

  expect(screen.getByText('Sharing live')).toBeOnTheScreen();
});

test('a 401 shows a banner and never replaces navigation', async () => {
  const services = await renderSharedWalk();
  services.shares.error = createApiError('unauthorized');

  await act(() => walkGrid(services, [0, 0], [0, 3]));

  expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(screen.queryByTestId('sign-in-screen')).toBeNull();
});

test('signing in after a 401 resumes the same link', async () => {
  const services = await renderSharedWalk();
  await act(() => setSession(services, null));
  await act(() => walkGrid(services, [0, 0], [0, 3]));

  await pressByRole('button', 'Sign in');
  await signInWithCode();

  expect(await screen.findByText('Sharing live')).toBeOnTheScreen();
  expect(services.shares.records[0].pings).not.toEqual([]);
});

describe('a walk that ends when the session has expired', () => {
  async function endWalkWithExpiredSession() {
    const services = await renderSharedWalk();
    await act(() => walkGrid(services, [0, 0], [0, 100]));
    services.shares.error = createApiError('unauthorized');
    await act(async () => getWalkController(services).end());
    await screen.findByText('Walk complete');
    services.shares.error = null;
    return services;
  }

  const queryBanner = () =>
    screen.queryByText('Your sharing link is still open');

  test('says in the summary that its link is open', async () => {
    await endWalkWithExpiredSession();
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('says so on Home after the summary is closed', async () => {
    await endWalkWithExpiredSession();
    await pressByRole('button', 'Done');
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('closes its link after a sign-in', async () => {
    const services = await endWalkWithExpiredSession();

    await pressByRole('button', 'Sign in to close it');
    await signInWithCode();
    await screen.findByText(/^Signed in as/);

    expect(services.shares.records[0].endReason).toBe('ended');
    expect(queryBanner()).toBeNull();
  });

  test('says that its link stays open after a sign-in to another account', async () => {
    const services = await endWalkWithExpiredSession();
    jest
      .spyOn(services.shares, 'endShare')
      .mockRejectedValue(createApiError('forbidden'));

    await pressByRole('button', 'Sign in to close it');
    await signInWithCode();

    expect(
      await screen.findByText(/belongs to another account/),
    ).toBeOnTheScreen();
  });
});

test('the expiry warning offers a new link, which replaces the old one', async () => {
  const services = await renderSharedWalk();
  act(() =>
    dispatchShareAction(services, {
      type: 'timePassed',
      nowMs: services.clock.now() + 5.9 * 3_600_000,
    }),
  );

  await pressByRole('button', 'Send a new link');

  expect(services.shares.records.map(record => record.endReason)).toEqual([
    'revoked',
    null,
  ]);
  expect(services.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('share-2'),
  ]);
});

test('a share link opens the Watch view on a fresh install, with no sign-in', async () => {
  const services = createTestServices({
    profile: { hasCompletedOnboarding: false },
  });
  services.links.initialUrl = `${services.serverUrl}/watch/share-1`;
  await renderApp(services);
  await screen.findByText('Finding the walk…');

  act(() =>
    services.shares.streams.forEach(stream =>
      stream.onEvent({ type: 'ended', endReason: 'arrived' }),
    ),
  );

  expect(screen.getByText('This walk has ended.')).toBeOnTheScreen();
});
