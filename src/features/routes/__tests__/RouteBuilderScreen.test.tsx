import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRoutePlan, ROUTE_START } from '../../../../test/fixtures/routes';
import { renderWithServices } from '../../../../test/render';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { ApiError, type RoutePlan } from '../../../api';
import { getQueryClient } from '../../../services';
import { updateProfile } from '../../profile';
import { getBuilderStore } from '../builderStore';
import { RouteBuilderScreen } from '../screens/RouteBuilderScreen';

const PARK = { lat: 50.9036, lng: -1.0071 };

const press = async (
  name: string | RegExp,
  role: 'button' | 'radio' = 'button',
) => fireEvent.press(await screen.findByRole(role, { name }));

async function renderBuilder(
  prepareServices: (services: TestServices) => void = () => {},
) {
  const services = createTestServices();
  services.location.emitFix(ROUTE_START);
  const planRoutes = jest.spyOn(services.router, 'planRoutes');
  const onGenerated = jest.fn();
  prepareServices(services);
  renderWithServices(
    <RouteBuilderScreen onGenerated={onGenerated} />,
    services,
  );
  await waitFor(() => expect(getQueryClient(services).isFetching()).toBe(0));
  return { services, planRoutes, onGenerated };
}

function setDestination(services: TestServices) {
  getBuilderStore(services)
    .getState()
    .updateDraft({
      end: { kind: 'place', name: 'Linden Park', position: PARK },
    });
}

function blockLocation(services: TestServices) {
  services.location.permission.status = 'blocked';
}

test('Generate plans from the current position to the chosen suggestion', async () => {
  const { planRoutes, onGenerated } = await renderBuilder();
  await press('To: Where to?');
  fireEvent.changeText(
    await screen.findByLabelText('Address or place'),
    ' linden ',
  );
  fireEvent.press(await screen.findByText('Linden Park'));
  await press('Generate');

  await waitFor(() => expect(onGenerated).toHaveBeenCalledTimes(1));
  expect(planRoutes).toHaveBeenCalledWith({
    mode: 'ab',
    start: ROUTE_START,
    end: PARK,
    persona: 'walker',
    departureAt: '2026-07-15T13:00:00.000Z',
    seasonOverride: 'auto',
  });
});

test('Generate without a destination asks for one', async () => {
  const { planRoutes } = await renderBuilder();
  await press('Generate');

  expect(await screen.findByText('Go to')).toBeOnTheScreen();
  expect(planRoutes).not.toHaveBeenCalled();
});

test('a search with no match offers the map', async () => {
  await renderBuilder();
  await press('To: Where to?');
  fireEvent.changeText(
    await screen.findByLabelText('Address or place'),
    'Atlantis',
  );

  expect(
    await screen.findByText('Nothing matches “Atlantis”'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose on the map' }),
  ).toBeOnTheScreen();
});

test('swap exchanges the start and the destination', async () => {
  await renderBuilder(setDestination);
  await press('Swap start and destination');

  expect(
    await screen.findByRole('button', { name: 'From: Linden Park' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'To: My location' }),
  ).toBeOnTheScreen();
});

test('a spot picked on the map keeps its own position and takes the nearest address', async () => {
  const { services } = await renderBuilder();
  await press('To: Where to?');
  await press('Choose on the map');
  fireEvent(screen.getByTestId('builder-map'), 'centerChange', PARK);
  await screen.findByText('12 Main Street');
  await press('Use this spot');

  expect(getBuilderStore(services).getState().end).toEqual({
    kind: 'place',
    name: '12 Main Street',
    position: PARK,
  });
});

test('a loop by time sends a duration and no destination', async () => {
  const { planRoutes, onGenerated } = await renderBuilder(setDestination);
  await press('Loop', 'radio');
  await press('Time', 'radio');
  await press('Increase: Loop length');
  await press('Senior', 'radio');
  await press('Generate');

  await waitFor(() => expect(onGenerated).toHaveBeenCalled());
  expect(planRoutes).toHaveBeenCalledWith({
    mode: 'loop',
    start: ROUTE_START,
    targetDurationS: 2100,
    persona: 'senior',
    departureAt: '2026-07-15T13:00:00.000Z',
    seasonOverride: 'auto',
  });
});

test('the chosen hour is the departure time of the request', async () => {
  const { planRoutes, onGenerated } = await renderBuilder(setDestination);
  await press('Leave now');
  await press('7 PM', 'radio');
  await press('Generate');

  await waitFor(() => expect(onGenerated).toHaveBeenCalled());
  expect(planRoutes.mock.calls[0][0].departureAt).toBe(
    '2026-07-15T17:00:00.000Z',
  );
});

test('the persona follows a change in the profile', async () => {
  const { services } = await renderBuilder();
  await act(() => updateProfile(services, { persona: 'stroller' }));

  expect(screen.getByRole('radio', { name: 'Stroller' })).toBeChecked();
});

test('when no loop fits, the nearest length can be planned in one tap', async () => {
  const { planRoutes, onGenerated } = await renderBuilder();
  planRoutes.mockRejectedValueOnce(
    new ApiError({
      code: 'loop_length_unavailable',
      status: 422,
      title: '',
      detail: '',
      nearestDistanceM: 2100,
    }),
  );
  await press('Loop', 'radio');
  await press('Generate');
  await press('Plan a 2.1 km loop');

  await waitFor(() => expect(onGenerated).toHaveBeenCalled());
  expect(planRoutes.mock.calls[1][0].targetDistanceM).toBe(2100);
});

test('an unreachable server keeps the draft for another try', async () => {
  const { planRoutes, onGenerated } = await renderBuilder(setDestination);
  planRoutes.mockRejectedValueOnce(new ApiError());
  await press('Generate');
  await press('Try again');

  await waitFor(() => expect(onGenerated).toHaveBeenCalled());
  expect(planRoutes.mock.calls[1][0].end).toEqual(PARK);
});

test('routes for a draft that has since changed are dropped', async () => {
  const { planRoutes, onGenerated } = await renderBuilder(setDestination);
  let resolvePlan = (_plan: RoutePlan) => {};
  planRoutes.mockReturnValueOnce(
    new Promise(resolve => (resolvePlan = resolve)),
  );
  await press('Generate');
  await waitFor(() => expect(planRoutes).toHaveBeenCalled());
  await press('Stroller', 'radio');
  await act(async () => resolvePlan(buildRoutePlan()));

  await screen.findByRole('button', { name: 'Generate' });
  expect(onGenerated).not.toHaveBeenCalled();
});

test('with location blocked, the start must be an address', async () => {
  await renderBuilder(blockLocation);

  expect(
    await screen.findByRole('button', { name: 'From: Choose a start' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});

test('with location blocked, a loop leads to the system settings instead of Generate', async () => {
  const { services } = await renderBuilder(blockLocation);
  const openSettings = jest.spyOn(services.links, 'openSettings');
  await press('Loop', 'radio');
  await press('Allow location');

  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a position outside every region names the covered ones', async () => {
  await renderBuilder(services =>
    services.location.emitFix({ lat: 48.85, lng: 2.35 }),
  );

  expect(
    await screen.findByText('You can plan routes in Alderford.'),
  ).toBeOnTheScreen();
});
