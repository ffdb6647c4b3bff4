import { screen } from '@testing-library/react-native';
import { buildDailyWalks } from '../../../../test/fixtures/history';
import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import {
  buildPlannedRoute,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import { renderWithServices } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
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

test("shows today's best hour in the user's units", async () => {
  renderWithServices(
    <HomeScreen />,
    createServices({ profile: { units: 'imperial' } }),
  );
  expect(await screen.findByText('8 – 9 PM')).toBeOnTheScreen();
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
  renderWithServices(<HomeScreen />, services);
  await screen.findByTestId('best-hour-card');
  expect(services.weatherSource.rankHours).toHaveBeenCalledWith(
    expect.objectContaining({ polyline: planned.route.polyline }),
  );
});

test('asks for location when it is denied', async () => {
  const services = createServices();
  services.location.permission.status = 'denied';
  renderWithServices(<HomeScreen />, services);
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
});

test('lists only the three newest walks', async () => {
  const services = createServices();
  await Promise.all(
    buildDailyWalks(5).map(getHistoryStore(services).getState().saveWalk),
  );
  renderWithServices(<HomeScreen />, services);
  await screen.findByTestId('best-hour-card');
  expect(screen.getAllByRole('button', { name: /^Repeat / })).toHaveLength(3);
});
