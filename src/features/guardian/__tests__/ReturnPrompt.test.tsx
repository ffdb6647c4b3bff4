import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildGridCorridor,
  getGridPoint,
  type GridOptions,
} from '../../../../test/fixtures/corridor';
import { buildRoute, buildWeatherHour } from '../../../../test/fixtures/routes';
import { renderWithServices } from '../../../../test/render';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import {
  GRID_ROUTE,
  startGridWalk,
  walkCurrentLeg,
  walkGrid,
} from '../../../../test/walking';
import { ApiError, type Persona, type Route } from '../../../api';
import { startApp } from '../../../app/startApp';
import { getDistanceM } from '../../../lib/geo';
import type { PlannedRoute } from '../../routes';
import { getActiveWalk, getHistoryStore } from '../../walk';
import { ReturnPrompt } from '../components/ReturnPrompt';
import { openReturnPrompt } from '../returnPrompt';

const STEPS_FLAG = 1;
const FORBIDDEN_TIER = -1;
const AMENITIES: GridOptions['amenities'] = [
  { kind: 'bench', eastM: 0, northM: 250 },
  { kind: 'bench', eastM: 100, northM: 200, isShaded: true },
  { kind: 'water', eastM: -100, northM: 200 },
];

interface PromptOptions extends GridOptions {
  persona?: Persona;
  route?: Route;
  feelsC?: number;
  planned?: Partial<PlannedRoute>;
  hasCorridor?: boolean;
}

/** Walks 200 m north, goes offline and opens the prompt. */
async function renderPrompt({
  persona = 'senior',
  route = GRID_ROUTE,
  feelsC = 35,
  planned,
  hasCorridor = true,
  ...grid
}: PromptOptions = {}) {
  const services = createTestServices({
    profile: { contact: { name: 'my daughter', phoneNumber: '07700 900123' } },
  });
  jest
    .spyOn(services.weatherSource, 'getForecast')
    .mockRejectedValue(new ApiError());
  await startApp(services);
  const time = new Date(services.clock.now()).toISOString();
  await startGridWalk(services, {
    route,
    corridor: hasCorridor ? buildGridCorridor(grid) : null,
    planned: {
      persona,
      weatherHours: [buildWeatherHour({ time, feelsC })],
      ...planned,
    },
  });
  services.connectivity.setOnline(false);
  await walkGrid(services, [0, 0], [0, 200]);
  openReturnPrompt(services);
  renderWithServices(<ReturnPrompt />, services);
  await screen.findByText(/back to the start$/);
  return services;
}

async function pressButton(services: TestServices, name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => services.clock.advance(1));
}

function getStopOffsetM(services: TestServices, eastM: number, northM: number) {
  const [stop] = getActiveWalk(services)?.navigation.stops ?? [];
  return getDistanceM(stop, getGridPoint(eastM, northM));
}

describe('with steps on the shortest way back', () => {
  const describeStepsEdge =
    (tier: number): GridOptions['describeEdge'] =>
    ({ eastM, northM }) =>
      eastM === 0 && northM === 50 ? { flags: STEPS_FLAG, tier } : undefined;

  test('Accept gives a Stroller a step-free way', async () => {
    const services = await renderPrompt({
      persona: 'stroller',
      describeEdge: describeStepsEdge(FORBIDDEN_TIER),
    });
    await pressButton(services, 'Accept');

    expect(getActiveWalk(services)?.navigation.legs).toMatchObject([
      {
        plan: {
          kind: 'return',
          route: {
            distanceM: expect.closeTo(400, -1),
            segments: expect.not.arrayContaining([
              expect.objectContaining({ hasSteps: true }),
            ]),
          },
        },
      },
    ]);
  });

  test('a Walker is told of the steps', async () => {
    await renderPrompt({
      persona: 'walker',
      describeEdge: describeStepsEdge(0),
    });
    expect(screen.getByText('This way has steps.')).toBeOnTheScreen();
  });
});

test('the bench action leads to the nearest shaded bench', async () => {
  const services = await renderPrompt({ amenities: AMENITIES });
  await pressButton(services, 'Shaded bench · 100 m');
  expect(getStopOffsetM(services, 100, 200)).toBeLessThan(1);
});

test('the water action leads to the nearest water', async () => {
  const services = await renderPrompt({ amenities: AMENITIES });
  await pressButton(services, 'Water · 100 m');
  expect(getStopOffsetM(services, -100, 200)).toBeLessThan(1);
});

test('water further away than the start is not offered', async () => {
  await renderPrompt({ amenities: [{ kind: 'water', eastM: 0, northM: 900 }] });
  expect(screen.queryByRole('button', { name: /^Water/ })).toBeNull();
});

test('cold strain offers no shaded bench', async () => {
  await renderPrompt({ amenities: AMENITIES, feelsC: -15 });
  expect(screen.queryByRole('button', { name: /bench/i })).toBeNull();
});

test('after dark with no forecast, the way back shows no shade figure', async () => {
  await renderPrompt({ planned: { weatherHours: [], notices: ['sun_down'] } });
  expect(screen.queryByText(/% shade$/)).toBeNull();
});

test('a Cyclist with no corridor is warned of one-way streets', async () => {
  await renderPrompt({ persona: 'cyclist', hasCorridor: false });
  expect(screen.getByText(/against one-way streets\.$/)).toBeOnTheScreen();
});

test('a destination further than the start is not offered', async () => {
  await renderPrompt();
  expect(screen.queryByRole('button', { name: /^Destination/ })).toBeNull();
});

describe('with the destination nearer than the start', () => {
  const route = buildRoute([{ lengthM: 300 }]);

  test('its action leads there', async () => {
    const services = await renderPrompt({ route });
    await pressButton(services, 'Destination is nearer · 1 min');
    expect(getActiveWalk(services)?.returnTarget).toBe('destination');

    await act(() => walkCurrentLeg(services));
    expect(getHistoryStore(services).getState().entries).toMatchObject([
      { state: 'completed' },
    ]);
  });

  test('its action names the steps on the way', async () => {
    await renderPrompt({
      route,
      describeEdge: ({ eastM, northM }) =>
        eastM === 0 && northM === 250 ? { flags: STEPS_FLAG } : undefined,
    });
    expect(
      screen.getByRole('button', { name: /^Destination.* · has steps$/ }),
    ).toBeOnTheScreen();
  });
});

test('the call action dials the contact and leaves the question open', async () => {
  const services = await renderPrompt();
  await pressButton(services, 'Call my daughter');
  expect(services.links.calledNumbers).toEqual(['07700 900123']);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});
