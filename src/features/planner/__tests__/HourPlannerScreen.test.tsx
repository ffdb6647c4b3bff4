import { fireEvent, screen } from '@testing-library/react-native';
import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import {
  buildPlannedRoute,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import { renderWithServices } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
import { getBuilderStore, getSavedRouteStore } from '../../routes';
import { HourPlannerScreen } from '../screens/HourPlannerScreen';

function createServices(plan = buildHourPlan()) {
  const services = createTestServices();
  services.location.emitFix(ROUTE_START);
  jest.spyOn(services.weatherSource, 'rankHours').mockResolvedValue(plan);
  return services;
}

test('names the nearby streets when there is no route', async () => {
  renderWithServices(<HourPlannerScreen />, createServices());
  await screen.findAllByTestId('hour-row');
  expect(screen.getByText('For the streets around you')).toBeOnTheScreen();
});

test('prefers the current route to the favourite', async () => {
  const services = createServices();
  await getSavedRouteStore(services)
    .getState()
    .save(buildPlannedRoute({ name: 'Favourite loop' }), { favourite: true });
  getBuilderStore(services).setState({
    lastPlanned: buildPlannedRoute({ name: 'Current route' }),
  });
  renderWithServices(<HourPlannerScreen />, services);
  await screen.findAllByTestId('hour-row');
  expect(screen.getByText('For Current route')).toBeOnTheScreen();
});

test('"By time" puts the current hour first', async () => {
  renderWithServices(<HourPlannerScreen />, createServices());
  fireEvent.press(await screen.findByText('By time'));
  expect(screen.getAllByTestId('hour-row')[0]).toHaveTextContent(/Now/);
});

test("a cyclist's night hours are disabled without lights", async () => {
  const plan = buildHourPlan();
  const hours = plan.hours.map(hour =>
    hour.isDaylight ? hour : { ...hour, rank: null },
  );
  renderWithServices(<HourPlannerScreen />, createServices({ ...plan, hours }));
  expect(
    await screen.findAllByRole('button', {
      name: /Needs bike lights/,
      disabled: true,
    }),
  ).toHaveLength(9);
});
