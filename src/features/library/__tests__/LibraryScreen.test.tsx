import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDailyWalks,
  buildFinishedWalk,
} from '../../../../test/fixtures/history';
import { buildSavedRoute } from '../../../../test/fixtures/routes';
import { pressByRole, waitForQueries } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services';
import type { ProfileChanges } from '../../profile';
import { getSavedRouteStore, type SavedRoute } from '../../routes';
import { getHistoryStore, type WalkRecord } from '../../walk';

interface LibraryContents {
  routes?: SavedRoute[];
  walks?: WalkRecord[];
  profile?: ProfileChanges;
}

async function openLibrary({
  routes = [],
  walks = [],
  profile,
}: LibraryContents) {
  const services = createTestServices({ profile });
  await Promise.all(
    routes.map(getSavedRouteStore(services).getState().restore),
  );
  walks.forEach(walk =>
    services.storage.items.set(
      `walk/${walk.id}`,
      JSON.stringify({ version: 1, data: walk }),
    ),
  );
  await renderApp(services);
  await pressByRole('tab', 'Library');
  await waitForQueries(services);
  return services;
}

async function chooseMenuItem(name: string | RegExp) {
  await pressByRole('button', 'More for To Linden Park');
  await pressByRole('button', name);
}

describe.each([
  ['saved route', { routes: [buildSavedRoute()] }, 'route/route-1'],
  ['walk', { walks: [buildFinishedWalk()] }, 'walk/walk-1'],
])('a %s', (_description, contents, storageKey) => {
  test('is renamed', async () => {
    const services = await openLibrary(contents);
    await chooseMenuItem('Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), '  Sunday   stroll ');
    await pressByRole('button', 'Save');

    expect(
      JSON.parse(services.storage.items.get(storageKey) ?? '').data.name,
    ).toBe('Sunday stroll');
  });

  test('is deleted', async () => {
    const services = await openLibrary(contents);

    await chooseMenuItem('Delete');

    expect(services.storage.items.has(storageKey)).toBe(false);
  });

  test('is restored by Undo', async () => {
    await openLibrary(contents);
    await chooseMenuItem('Delete');

    await pressByRole('button', 'Undo');

    expect(screen.getByTestId('library-item')).toHaveTextContent(
      /To Linden Park/,
    );
  });

  test('is repeated with its geometry at the current time', async () => {
    const services = await openLibrary(contents);
    const evaluateRoute = jest.spyOn(services.router, 'evaluateRoute');

    await pressByRole('button', 'Repeat To Linden Park');
    await waitForQueries(services);

    expect(evaluateRoute.mock.calls[0][0]).toMatchObject({
      polyline: buildSavedRoute().route.polyline,
      departureAt: '2026-07-15T13:00:00.000Z',
    });
  });

  test('is shown in imperial units', async () => {
    await openLibrary({ ...contents, profile: { units: 'imperial' } });

    expect(screen.getByTestId('library-item')).toHaveTextContent(
      /0\.7 mi · 15 min/,
    );
  });
});

test('a blank name is refused beside its field', async () => {
  await openLibrary({ routes: [buildSavedRoute()] });
  await chooseMenuItem('Rename');

  fireEvent.changeText(screen.getByLabelText('Name'), '   ');
  await pressByRole('button', 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('a walk is exported as GPX through the share sheet', async () => {
  const services = await openLibrary({ walks: [buildFinishedWalk()] });

  await chooseMenuItem('Export as GPX');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    {
      fileName: 'dapple-walk-2026-07-15-1300.gpx',
      mimeType: 'application/gpx+xml',
    },
  ]);
});

test('repeating a corrupt walk says that it is damaged', async () => {
  const services = await openLibrary({ walks: [buildFinishedWalk()] });
  services.storage.items.set('walk/walk-1', 'corrupt');

  await pressByRole('button', 'Repeat To Linden Park');

  expect(screen.getByText(/This walk is damaged/)).toBeOnTheScreen();
});

test('a history of 2,000 walks renders only the rows near the screen', async () => {
  const services = await openLibrary({ walks: buildDailyWalks(2000) });

  expect(getHistoryStore(services).getState().entries).toHaveLength(2000);
  expect(screen.getAllByTestId('library-item').length).toBeLessThan(30);
});
