import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildRoute,
  buildRoutePlan,
  buildSavedRoute,
  ROUTE_START,
  SHADY_ROUTE,
} from '../../../../test/fixtures/routes';
import { renderWithServices } from '../../../../test/render';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import {
  ApiError,
  type Persona,
  type RoutePlan,
  type RouteRequest,
} from '../../../api';
import { Text } from '../../../components/ui';
import { createRouteChoices } from '../candidates';
import type { PlannedRoute } from '../plannedRoute';
import { getPreviewStore, openRepeat } from '../previewStore';
import { getSavedRouteStore } from '../savedRouteStore';
import { RoutePreviewScreen } from '../screens/RoutePreviewScreen';

const DIRECT_ROUTE = buildRoute(
  [{ lengthM: 1000, exposure: 'exposed', streetName: 'High Street' }],
  { comfortScore: 40 },
);
const STEEP_ROUTE = buildRoute([
  { lengthM: 300 },
  { lengthM: 60, gradePct: 8, isOverGradeCap: true },
]);

const press = (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));

function renderScreen(services: TestServices) {
  const renderStart = jest.fn((planned: PlannedRoute) => (
    <Text>{`Start ${planned.route.distanceM}`}</Text>
  ));
  renderWithServices(
    <RoutePreviewScreen onBack={jest.fn()} renderStart={renderStart} />,
    services,
  );
  return { services, getSelected: () => renderStart.mock.lastCall?.[0] };
}

function renderPlan(
  overrides: Partial<RoutePlan>,
  persona: Persona = 'walker',
) {
  const services = createTestServices();
  const request: RouteRequest = {
    mode: 'ab',
    start: ROUTE_START,
    persona,
    departureAt: '2026-07-15T14:00:00.000Z',
  };
  const choices = createRouteChoices(
    request,
    buildRoutePlan({ gradeCapPct: 5, ...overrides }),
    'Linden Park',
  );
  getPreviewStore(services).setState({
    source: {
      choices,
      origin: { request, destinationName: 'Linden Park' },
      refreshAtMs: null,
    },
  });
  return renderScreen(services);
}

function renderRepeat(
  evaluateRoute: () => Promise<RoutePlan>,
  persona: Persona = 'walker',
) {
  const services = createTestServices();
  jest
    .spyOn(services.router, 'evaluateRoute')
    .mockImplementation(evaluateRoute);
  openRepeat(
    services,
    buildSavedRoute({ persona, departureAt: '2026-07-14T08:30:00Z' }),
  );
  return renderScreen(services);
}

describe('a generated plan', () => {
  test('choosing a candidate hands it to the Start slot', () => {
    renderPlan({ routes: [SHADY_ROUTE, DIRECT_ROUTE] });
    press('Most direct, 5% shade, Comfort 40', 'radio');
    expect(screen.getByText('Start 1000')).toBeOnTheScreen();
  });

  test('winter reports sun instead of shade', () => {
    renderPlan({ routes: [DIRECT_ROUTE], weighting: 'winter' });
    expect(screen.getByText('Walker · 95% sun · Comfort 40')).toBeOnTheScreen();
  });

  test('after dark it says that the sun is down and advertises no shade', () => {
    renderPlan({
      routes: [{ ...SHADY_ROUTE, shadePct: 100 }],
      notices: ['sun_down'],
    });
    expect(screen.getByText('The sun is down')).toBeOnTheScreen();
    expect(screen.queryByText(/% shade|in shade/i)).toBeNull();
  });

  test('the guide names each street with its exposure, side and rest stops', () => {
    renderPlan({});
    expect(screen.getAllByTestId('guide-step')[0]).toHaveTextContent(
      'Head north on Main Street320 m in shade · Left side · 1 rest stop',
    );
  });

  test('a rest stop says whether it is shaded when reached', () => {
    renderPlan({});
    expect(
      screen.getByText('150 m from the start · In shade'),
    ).toBeOnTheScreen();
  });

  test('another departure time plans the same trip again', async () => {
    const { services, getSelected } = renderPlan({});
    const planRoutes = jest.spyOn(services.router, 'planRoutes');
    press('Shadows at 4:00 PM');
    fireEvent.press(await screen.findByRole('radio', { name: '7 PM' }));

    await screen.findByRole('button', { name: 'Shadows at 7:00 PM' });
    expect(planRoutes.mock.calls[0][0]).toMatchObject({
      start: ROUTE_START,
      departureAt: '2026-07-15T17:00:00.000Z',
    });
    expect(getSelected()?.name).toBe('To Linden Park');
  });

  test('a preview left open past its departure can be updated for now', async () => {
    const { services, getSelected } = renderPlan({});
    await act(() => services.clock.advance(90 * 60_000));
    press('Update for now');

    await screen.findByRole('button', { name: 'Shadows at 4:30 PM' });
    expect(getSelected()?.departureAt).toBe('2026-07-15T14:30:00.000Z');
  });

  test('Save stores the selected route', async () => {
    const { services } = renderPlan({ routes: [SHADY_ROUTE, DIRECT_ROUTE] });
    press(/^Most direct/, 'radio');
    press('Save route');

    await screen.findByText('Saved to your Library');
    expect(getSavedRouteStore(services).getState().routes).toMatchObject([
      { name: 'To Linden Park', route: { distanceM: 1000 } },
    ]);
  });

  test('removing a saved route can be undone', async () => {
    const { services } = renderPlan({});
    press('Save route');
    await screen.findByText('Saved to your Library');
    press('Remove from saved routes');
    fireEvent.press(await screen.findByText('Undo'));

    await waitFor(() =>
      expect(getSavedRouteStore(services).getState().routes).toHaveLength(1),
    );
  });
});

describe('slopes and steps', () => {
  test('a gentle Stroller route has the step-free mark and no warning', () => {
    renderPlan({}, 'stroller');
    expect(screen.getByText('No steps')).toBeOnTheScreen();
    expect(screen.queryByTestId('slope-warning')).toBeNull();
  });

  test('a route with steps never has the step-free mark', () => {
    renderPlan(
      {
        routes: [
          buildRoute([{ lengthM: 200 }, { lengthM: 20, hasSteps: true }]),
        ],
      },
      'senior',
    );
    expect(screen.getByText('Has steps')).toBeOnTheScreen();
    expect(screen.queryByText('No steps')).toBeNull();
  });

  test('a Walker sees that a route has steps without opening the details', () => {
    renderPlan({ routes: [buildRoute([{ lengthM: 20, hasSteps: true }])] });
    expect(screen.getByText(/^Has steps · /)).toBeOnTheScreen();
  });

  test('the slope mark says when it is an estimate', () => {
    renderPlan({ notices: ['grades_estimated'] }, 'senior');
    expect(screen.getByText('Est. max slope 2%')).toBeOnTheScreen();
  });

  test('a long gap between seats has a mark, however many seats there are', () => {
    const route = buildRoute([{ lengthM: 1000 }], {
      benchesAtM: [50, 80, 100],
    });
    renderPlan({ routes: [route] }, 'senior');
    expect(screen.getByText('900 m with no seat')).toBeOnTheScreen();
  });

  test('cobbles have a mark for Stroller', () => {
    renderPlan(
      { routes: [buildRoute([{ lengthM: 200, isRough: true }])] },
      'stroller',
    );
    expect(screen.getByText('200 m of cobbles or sand')).toBeOnTheScreen();
  });

  test('an unavoidable slope raises an advisory with the disclaimer', () => {
    renderPlan(
      { routes: [STEEP_ROUTE], notices: ['grade_cap_exceeded'] },
      'stroller',
    );
    expect(screen.getByTestId('slope-warning')).toHaveTextContent(
      /^60 m is steeper than 5%There is no gentler way\..*Wellness guidance, not medical advice\.$/,
    );
  });

  test('the flagged shortest route is never called the gentlest way', () => {
    renderPlan({ shortestRoute: STEEP_ROUTE }, 'stroller');
    press('See the direct way');
    expect(screen.getByText('Start 360')).toBeOnTheScreen();
    expect(screen.getByTestId('slope-warning')).not.toHaveTextContent(
      /no gentler way/,
    );
  });

  test('unknown slopes are never shown as flat', () => {
    renderPlan(
      {
        routes: [buildRoute([{ lengthM: 500, gradePct: null }])],
        notices: ['grades_unknown'],
      },
      'senior',
    );
    expect(screen.getByText('Slopes unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Steepest slope: Unknown')).toBeOnTheScreen();
  });

  test('slopes from a coarse raster are labelled as estimated', () => {
    renderPlan({ notices: ['grades_estimated'] }, 'senior');
    expect(
      screen.getByText('Slopes are estimated; short slopes may be missing.'),
    ).toBeOnTheScreen();
  });
});

describe('a repeat', () => {
  test('keeps its geometry and identity, and gets fresh figures', async () => {
    const { services, getSelected } = renderRepeat(async () =>
      buildRoutePlan({ routes: [{ ...SHADY_ROUTE, shadePct: 41 }] }),
    );

    await screen.findByText('Walker · 41% shade · Comfort 88');
    expect(services.router.evaluateRoute).toHaveBeenCalledWith(
      expect.objectContaining({
        polyline: SHADY_ROUTE.polyline,
        departureAt: '2026-07-15T13:00:00.000Z',
      }),
      expect.anything(),
    );
    expect(getSelected()?.id).toBe('route-1');
  });

  test('offline, shows the stored figures with their date', async () => {
    renderRepeat(() => Promise.reject(new ApiError()));

    expect(
      await screen.findByText('Stored figures · Yesterday, 10:30 AM'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Walker · 80% shade · Comfort 88'),
    ).toBeOnTheScreen();
  });

  test('steps mapped since saving replace the step-free mark with a warning', async () => {
    const error = new ApiError({
      code: 'no_step_free_route',
      status: 422,
      title: '',
      detail: '',
    });
    renderRepeat(() => Promise.reject(error), 'stroller');

    await screen.findByText('This route now has steps');
    expect(screen.queryByText('No steps')).toBeNull();
  });

  test('offline, hands no outdated weather to the slots', async () => {
    const { getSelected } = renderRepeat(() => Promise.reject(new ApiError()));

    await screen.findByText(/^Stored figures/);
    expect(getSelected()?.weatherHours).toEqual([]);
  });
});
