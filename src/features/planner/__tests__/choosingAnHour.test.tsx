import { act, screen } from '@testing-library/react-native';
import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import {
  buildPlannedRoute,
  buildRoute,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import { pressByRole, waitForQueries } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import {
  getBuilderStore,
  getSavedRouteStore,
  type PlannedRoute,
} from '../../routes';

const FAVOURITE = buildPlannedRoute({
  name: 'Morning walk',
  mode: 'ab',
  persona: 'senior',
  route: buildRoute([
    { lengthM: 800, streetName: 'Mill Road' },
    { lengthM: 400, streetName: 'Park Lane' },
  ]),
});

async function renderWithFavourite(favourite: PlannedRoute) {
  const services = createTestServices();
  services.location.emitFix(ROUTE_START);
  jest
    .spyOn(services.weatherSource, 'rankHours')
    .mockResolvedValue(buildHourPlan());
  await getSavedRouteStore(services)
    .getState()
    .save(favourite, { favourite: true });
  await renderApp(services);
  await waitForQueries(services);
  return services;
}

async function chooseBestHour(
  services: TestServices,
  buttonName: string | RegExp,
) {
  await pressByRole('button', buttonName);
  await waitForQueries(services);
  await pressByRole('button', /^Rank 1 ·/);
  await waitForQueries(services);
}

function enterDestination(services: TestServices) {
  act(() =>
    getBuilderStore(services)
      .getState()
      .updateDraft({
        end: { kind: 'place', name: 'River Museum', position: ROUTE_START },
      }),
  );
}

const getButton = (name: string) => screen.getByRole('button', { name });

test('an hour for the favourite opens the builder with its ends and persona', async () => {
  const services = await renderWithFavourite(FAVOURITE);

  await chooseBestHour(services, 'Planner');

  expect(getButton('From: Mill Road')).toBeOnTheScreen();
  expect(getButton('To: Park Lane')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Senior' })).toBeChecked();
});

test('a favourite that is named after its destination fills in that name', async () => {
  const services = await renderWithFavourite({
    ...FAVOURITE,
    name: 'To Linden Park',
  });

  await chooseBestHour(services, 'Planner');

  expect(getButton('To: Linden Park')).toBeOnTheScreen();
});

test('an hour for a favourite loop opens the builder with its length', async () => {
  const services = await renderWithFavourite({ ...FAVOURITE, mode: 'loop' });

  await chooseBestHour(services, 'Planner');

  expect(screen.getByTestId('loop-length')).toHaveTextContent('1.2 km');
});

test('an hour chosen from the builder keeps the trip that was being entered', async () => {
  const services = await renderWithFavourite(FAVOURITE);
  await pressByRole('tab', 'Plan');
  enterDestination(services);
  await waitForQueries(services);

  await chooseBestHour(services, /^Better/);

  expect(getButton('To: River Museum')).toBeOnTheScreen();
});

test('an hour for a generated route keeps the trip that generated it', async () => {
  const services = await renderWithFavourite(FAVOURITE);
  await pressByRole('tab', 'Plan');
  enterDestination(services);
  await pressByRole('button', 'Generate');
  await waitForQueries(services);
  await pressByRole('button', 'Back');
  await pressByRole('tab', 'Home');

  await chooseBestHour(services, 'Planner');

  expect(getButton('From: My location')).toBeOnTheScreen();
});
