import { act, fireEvent, screen } from '@testing-library/react-native';
import { StartWalkButton, getActiveWalk, getHistoryStore } from '../..';
import { buildGridCorridor } from '../../../../../test/fixtures/corridor';
import {
  buildPlannedRoute,
  buildRoute,
} from '../../../../../test/fixtures/routes';
import { waitForQueries } from '../../../../../test/interactions';
import { renderWithServices } from '../../../../../test/render';
import { renderApp } from '../../../../../test/renderApp';
import {
  createTestServices,
  type TestServices,
} from '../../../../../test/services';
import {
  startGridWalk,
  walkGrid,
  type GridWalkOptions,
} from '../../../../../test/walking';
import { getProfile } from '../../../profile';
import { getSavedRouteStore } from '../../../routes';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await services.clock.advance(0);
  });
  await waitForQueries(services);
}

/** Opens the app, starts a walk and walks its first 100 m. */
async function openNavigation(options?: GridWalkOptions) {
  await renderApp(services);
  await waitForQueries(services);
  await act(async () => {
    await startGridWalk(services, options);
    await walkGrid(services, [0, 0], [0, 100]);
  });
  await waitForQueries(services);
}

async function openSummary() {
  await openNavigation();
  await pressButton('End');
  await pressButton('End walk');
  await screen.findByText('Walk complete');
}

describe('Start', () => {
  it('begins the offline download before it is pressed', async () => {
    const buildCorridor = jest.spyOn(services.router, 'buildCorridor');
    renderWithServices(
      <StartWalkButton planned={buildPlannedRoute()} />,
      services,
    );
    await act(() => services.clock.advance(1000));
    expect(buildCorridor).toHaveBeenCalledTimes(1);
  });

  it('explains what it needs when location is blocked', async () => {
    services.location.permission.status = 'blocked';
    renderWithServices(
      <StartWalkButton planned={buildPlannedRoute()} />,
      services,
    );
    await pressButton('Start');
    expect(screen.getByText('Guidance needs your location')).toBeOnTheScreen();
  });
});

describe('Navigation', () => {
  it('repeats the cue when the turn card is tapped', async () => {
    await openNavigation();
    await act(async () => fireEvent.press(screen.getByTestId('guidance-card')));
    expect(services.speech.spokenTexts.pop()).toBe(
      'In 500 metres, turn right onto Street 600.',
    );
  });

  it('mutes the voice', async () => {
    await openNavigation();
    await pressButton('Mute voice');
    expect(getProfile(services).voiceOn).toBe(false);
  });

  it('shows that the walk is paused', async () => {
    await openNavigation();
    await pressButton('Pause');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('asks before ending', async () => {
    await openNavigation();
    await pressButton('End');
    await pressButton('Keep going');
    expect(getActiveWalk(services)?.state).toBe('active');
  });

  it('shows the distance to the next rest stop', async () => {
    await openNavigation({
      route: buildRoute([{ lengthM: 1000 }], { benchesAtM: [50, 340] }),
      planned: { persona: 'senior' },
    });
    expect(screen.getByText(/^Bench in 240\sm$/)).toBeOnTheScreen();
  });

  it('leads to the nearest bench', async () => {
    await openNavigation({
      corridor: buildGridCorridor({
        amenities: [{ kind: 'bench', eastM: 70, northM: 100 }],
      }),
    });
    await pressButton('Nearest bench');
    expect(services.speech.spokenTexts).toContain(
      'Heading to the bench, 70 metres away.',
    );
  });
});

describe('Walk Summary', () => {
  it('shows the shade of the way walked', async () => {
    await openSummary();
    expect(screen.getByText('95% in shade')).toBeOnTheScreen();
  });

  it('saves the route as a favourite', async () => {
    await openSummary();
    await pressButton('Favourite');
    expect(getSavedRouteStore(services).getState().routes).toMatchObject([
      { id: 'route-1', favourite: true },
    ]);
  });

  it('deletes the walk', async () => {
    await openSummary();
    await pressButton('Delete');
    expect(getHistoryStore(services).getState().entries).toEqual([]);
  });
});
