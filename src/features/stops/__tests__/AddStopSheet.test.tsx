import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  listPendingStopNames,
  NEAR_CAFE,
  startLoop,
} from '../../../../test/fixtures/stops';
import { pressByRole } from '../../../../test/interactions';
import { renderWithServices } from '../../../../test/render';
import type { TestServices } from '../../../../test/services';
import { walkCurrentLeg } from '../../../../test/walking';
import type { Place } from '../../../api';
import { getActiveWalk, getWalkController } from '../../walk';
import { getAddStopStore } from '../addStopStore';
import { AddStopButton } from '../components/AddStopButton';
import { AddStopSheet } from '../screens/AddStopSheet';

async function openSheet(places?: Place[]) {
  const loop = await startLoop(places);
  renderWithServices(
    <>
      <AddStopButton />
      <AddStopSheet />
    </>,
    loop.services,
  );
  await pressByRole('button', 'Add stop');
  await screen.findByText('Add a stop');
  return loop;
}

const pressMicrophone = () => pressByRole('button', /Tap and say where/);

async function sayPhrase(services: TestServices, ...transcripts: string[]) {
  await pressMicrophone();
  await act(async () => services.speechRecognizer.emitResult(...transcripts));
}

function isSheetOpen(services: TestServices): boolean {
  return getAddStopStore(services).getState().isOpen;
}

test('shows the words as they are heard', async () => {
  const { services } = await openSheet();
  await pressMicrophone();

  act(() => services.speechRecognizer.emitPartial('route me to'));

  expect(screen.getByText('route me to')).toBeOnTheScreen();
});

test('uses the first transcript that is a request', async () => {
  const { services } = await openSheet();

  await sayPhrase(services, 'I kneed a copy', 'I need a coffee');

  expect(await screen.findByText('Stop added')).toBeOnTheScreen();
  expect(listPendingStopNames(services)).toEqual(['Near Café']);
});

test('unrelated speech adds no stop and sends nothing to the server', async () => {
  const { services, findNearbyPlaces } = await openSheet();

  await sayPhrase(services, 'what a lovely day');

  expect(screen.getByText('That didn’t sound like a place')).toBeOnTheScreen();
  expect(findNearbyPlaces).not.toHaveBeenCalled();
});

test('a blocked microphone offers the system settings', async () => {
  const { services } = await openSheet();
  services.speechRecognizer.permission.status = 'blocked';

  await pressMicrophone();
  await pressByRole('button', 'Open settings');

  expect(services.links.openSettingsCount).toBe(1);
});

test('closing the sheet releases the microphone', async () => {
  const { services } = await openSheet();
  await pressMicrophone();

  await pressByRole('button', 'Close');

  expect(services.speechRecognizer.isListening()).toBe(false);
});

test('a search that finds nothing keeps the typed text', async () => {
  await openSheet([]);
  const field = screen.getByLabelText('Place or address');
  fireEvent.changeText(field, '12 Moon Street');

  await pressByRole('button', 'Search');

  expect(screen.getByText('Couldn’t find “12 moon street”')).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('12 Moon Street');
});

test('says when nothing of a category is nearby', async () => {
  await openSheet([]);

  await pressByRole('button', 'Toilets');

  expect(screen.getByText('No public toilets nearby')).toBeOnTheScreen();
});

test('a cancelled search adds no stop when its result arrives', async () => {
  const { services, findNearbyPlaces } = await openSheet();
  let resolveSearch = (_: Place[]) => {};
  findNearbyPlaces.mockReturnValue(
    new Promise(resolve => {
      resolveSearch = resolve;
    }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Coffee' }));

  await pressByRole('button', 'Cancel');
  await act(async () => resolveSearch([NEAR_CAFE]));

  expect(listPendingStopNames(services)).toEqual([]);
});

test('another choice replaces the stop and shows its whole added time', async () => {
  const { services } = await openSheet();
  await pressByRole('button', 'Coffee');

  await pressByRole('button', /Far Café/);

  expect(listPendingStopNames(services)).toEqual(['Far Café']);
  expect(
    screen.getByLabelText('Added to your walk: +10 min'),
  ).toBeOnTheScreen();
});

test('Undo removes the stop', async () => {
  const { services } = await openSheet();
  await pressByRole('button', 'Coffee');

  await pressByRole('button', 'Undo');

  expect(listPendingStopNames(services)).toEqual([]);
});

test('tapping Home asks before heading back', async () => {
  const { services } = await openSheet();

  await pressByRole('button', /^Home/);
  expect(getActiveWalk(services)?.state).toBe('active');
  await pressByRole('button', 'Head back');

  expect(getActiveWalk(services)?.state).toBe('returning');
});

test('the sheet closes when the stop is reached', async () => {
  const { services } = await openSheet();
  await pressByRole('button', 'Coffee');

  await act(() => walkCurrentLeg(services));

  expect(isSheetOpen(services)).toBe(false);
});

test('the sheet closes when the walk ends', async () => {
  const { services } = await openSheet();

  await act(async () => getWalkController(services).end());

  expect(isSheetOpen(services)).toBe(false);
});
