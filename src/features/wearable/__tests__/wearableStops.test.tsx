import { screen } from '@testing-library/react-native';
import {
  buildCafe,
  listPendingStopNames,
  startLoop,
} from '../../../../test/fixtures/stops';
import type { Place } from '../../../api';
import { getActiveWalk } from '../../walk';
import { connectWearable } from './connectWearable';

async function openStopList(places?: Place[]) {
  const { services, findNearbyPlaces } = await startLoop(places);
  const { pressButton } = await connectWearable(services);
  await pressButton('Add stop');
  return { phone: services, findNearbyPlaces, pressButton };
}

test.each([
  ['Coffee', 'coffee'],
  ['Water', 'water'],
  ['Restroom', 'toilets'],
] as const)(
  '%s adds the nearest place of category %s',
  async (label, category) => {
    const place = { ...buildCafe('Linden', -100, 100), category };
    const { phone, findNearbyPlaces, pressButton } = await openStopList([
      place,
    ]);
    await pressButton(label);
    expect(findNearbyPlaces.mock.calls[0][0].category).toBe(category);
    expect(listPendingStopNames(phone)).toEqual(['Linden']);
    expect(screen.getByText('Linden')).toBeOnTheScreen();
  },
);

test('a stop on the route shows no added time', async () => {
  const { pressButton } = await openStopList([buildCafe('Linden', 0, 300)]);
  await pressButton('Coffee');
  expect(screen.getByText('On your way')).toBeOnTheScreen();
});

test('an empty search says that nothing is nearby', async () => {
  const { pressButton } = await openStopList([]);
  await pressButton('Water');
  expect(screen.getByText('Nothing nearby')).toBeOnTheScreen();
});

test('Home heads back once confirmed, also offline', async () => {
  const { phone, pressButton } = await openStopList();
  phone.connectivity.setOnline(false);
  await pressButton('Home');
  await pressButton('Head back');
  expect(getActiveWalk(phone)?.state).toBe('returning');
});

test('Keep going after Home leaves the walk on its route', async () => {
  const { phone, pressButton } = await openStopList();
  await pressButton('Home');
  await pressButton('Keep going');
  expect(getActiveWalk(phone)?.state).toBe('active');
});
