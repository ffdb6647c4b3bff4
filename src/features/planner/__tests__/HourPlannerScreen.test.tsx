import { fireEvent, screen } from '@testing-library/react-native';
import { HISTORY_NOW_MS } from '../../../../test/fixtures/history';
import {
  buildHourPlan,
  buildRankedHour,
} from '../../../../test/fixtures/hourPlan';
import {
  buildPlannedRoute,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import { waitForQueries } from '../../../../test/interactions';
import { renderWithServices } from '../../../../test/render';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { getBuilderStore, getSavedRouteStore } from '../../routes';
import { HourPlannerScreen } from '../screens/HourPlannerScreen';

function createServices(plan = buildHourPlan()) {
  const services = createTestServices();
  services.location.emitFix(ROUTE_START);
  jest.spyOn(services.weatherSource, 'rankHours').mockResolvedValue(plan);
  return services;
}

async function renderPlanner(services: TestServices) {
  renderWithServices(<HourPlannerScreen />, services);
  await waitForQueries(services);
}

/** Lists the time and day of `hourCount` rows that start at `startTime`. */
async function listRowTimes(startTime: string, hourCount: number) {
  const startMs = Date.parse(startTime);
  const offsetHours = (startMs - HISTORY_NOW_MS) / 3_600_000;
  const hours = Array.from({ length: hourCount }, (_, index) =>
    buildRankedHour(offsetHours + index, { rank: index + 1 }),
  );
  const services = createServices(buildHourPlan({ hours }));
  services.clock.setTime(startMs);
  await renderPlanner(services);
  return screen
    .getAllByTestId('hour-row')
    .map(row =>
      row.props.accessibilityLabel.split(' · ').slice(1, 3).join(' '),
    );
}

test('names the nearby streets when there is no route', async () => {
  await renderPlanner(createServices());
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
  await renderPlanner(services);
  expect(screen.getByText('For “Current route”')).toBeOnTheScreen();
});

test('"By time" puts the current hour first', async () => {
  await renderPlanner(createServices());
  fireEvent.press(await screen.findByText('By time'));
  expect(screen.getAllByTestId('hour-row')[0]).toHaveTextContent(/Now/);
});

test("a cyclist's night hours are disabled without lights", async () => {
  const plan = buildHourPlan();
  const hours = plan.hours.map(hour =>
    hour.isDaylight ? hour : { ...hour, rank: null },
  );
  await renderPlanner(createServices({ ...plan, hours }));
  expect(
    await screen.findAllByRole('button', {
      name: /Needs bike lights/,
      disabled: true,
    }),
  ).toHaveLength(9);
});

test('ranks the nearby streets for the persona chosen in the builder', async () => {
  const services = createServices();
  getBuilderStore(services).getState().updateDraft({ persona: 'cyclist' });
  await renderPlanner(services);
  expect(services.weatherSource.rankHours).toHaveBeenLastCalledWith(
    expect.objectContaining({ persona: 'cyclist' }),
  );
});

test('the rows skip the missing hour of a 23-hour day', async () => {
  expect(await listRowTimes('2027-03-27T23:00:00+01:00', 4)).toEqual([
    'Now Today',
    '12 AM Tomorrow',
    '1 AM Tomorrow',
    '3 AM Tomorrow',
  ]);
});

test('the rows list the repeated hour of a 25-hour day twice', async () => {
  expect(await listRowTimes('2026-10-25T01:00:00+02:00', 4)).toEqual([
    'Now Today',
    '2 AM Today',
    '2 AM Today',
    '3 AM Today',
  ]);
});
