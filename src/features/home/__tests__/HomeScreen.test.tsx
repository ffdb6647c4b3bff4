import { act, screen } from '@testing-library/react-native';
import {
  buildDailyWalks,
  buildFinishedWalk,
} from '../../../../test/fixtures/history';
import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import {
  buildPlannedRoute,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import { pressByRole, waitForQueries } from '../../../../test/interactions';
import { renderWithServices } from '../../../../test/render';
import { renderApp } from '../../../../test/renderApp';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { ApiError } from '../../../api';
import { getSavedRouteStore } from '../../routes';
import { getHistoryStore } from '../../walk';
import { HomeScreen } from '../screens/HomeScreen';

function createServices(options?: Parameters<typeof createTestServices>[0]) {
  const services = createTestServices(options);
  services.location.emitFix(ROUTE_START);
  jest
    .spyOn(services.weatherSource, 'rankHours')
    .mockResolvedValue(buildHourPlan());
  return services;
}

async function renderHome(services: TestServices) {
  renderWithServices(<HomeScreen />, services);
  await waitForQueries(services);
}

test("shows today's best hour in the user's units", async () => {
  await renderHome(createServices({ profile: { units: 'imperial' } }));
  expect(screen.getByText('8 – 9 PM')).toBeOnTheScreen();
  expect(
    screen.getByText('Feels like 82° · UV 2 · 61% shade'),
  ).toBeOnTheScreen();
});

test('ranks the hours for the favourite walk', async () => {
  const services = createServices();
  const planned = buildPlannedRoute();
  await getSavedRouteStore(services)
    .getState()
    .save(planned, { favourite: true });
  await renderHome(services);
  expect(services.weatherSource.rankHours).toHaveBeenCalledWith(
    expect.objectContaining({ polyline: planned.route.polyline }),
  );
});

test('asks for location when it is denied', async () => {
  const services = createServices();
  services.location.permission.status = 'denied';
  await renderHome(services);
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});

test('lists only the three newest walks', async () => {
  const services = createServices();
  await Promise.all(
    buildDailyWalks(5).map(getHistoryStore(services).getState().saveWalk),
  );
  await renderHome(services);
  expect(screen.getAllByRole('button', { name: /^Repeat / })).toHaveLength(3);
});

test('"See all" opens the history, not the saved routes', async () => {
  const services = createServices();
  await getSavedRouteStore(services).getState().save(buildPlannedRoute());
  await getHistoryStore(services).getState().saveWalk(buildFinishedWalk());
  await renderApp(services);
  await waitForQueries(services);
  await pressByRole('button', 'See all');
  expect(screen.getByText('July 2026')).toBeOnTheScreen();
});

test('shows the season override when there is no hour plan', async () => {
  const services = createServices({ profile: { seasonOverride: 'winter' } });
  jest
    .spyOn(services.weatherSource, 'rankHours')
    .mockRejectedValue(new ApiError());
  await renderHome(services);
  expect(screen.getByText('Sun mode')).toBeOnTheScreen();
});

test('the rings are empty when the app returns after midnight', async () => {
  const services = createServices();
  await getHistoryStore(services).getState().saveWalk(buildFinishedWalk());
  await renderHome(services);
  await act(async () => {
    services.appVisibility.setVisible(false);
    services.clock.setTime(Date.parse('2026-07-16T00:00:30+02:00'));
    services.appVisibility.setVisible(true);
  });
  await waitForQueries(services);
  expect(screen.getByLabelText(/^Today\D*0 minutes/)).toBeOnTheScreen();
});

describe('when the connection returns', () => {
  function setOnline(services: TestServices, isOnline: boolean) {
    jest
      .mocked(services.weatherSource.rankHours)
      .mockImplementation(() =>
        isOnline
          ? Promise.resolve(buildHourPlan())
          : Promise.reject(new ApiError()),
      );
    act(() => services.connectivity.setOnline(isOnline));
  }

  test('loads the hours in an app that started offline', async () => {
    const services = createServices();
    setOnline(services, false);
    await renderApp(services);
    await waitForQueries(services);

    setOnline(services, true);
    await waitForQueries(services);

    expect(screen.getByText('8 – 9 PM')).toBeOnTheScreen();
  });

  test('replaces the stored hours', async () => {
    const services = createServices();
    await renderApp(services);
    await waitForQueries(services);
    setOnline(services, false);
    await act(() => services.clock.advance(3_600_000));
    await waitForQueries(services);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();

    setOnline(services, true);
    await waitForQueries(services);

    expect(screen.queryByText(/^You’re offline/)).toBeNull();
  });
});
