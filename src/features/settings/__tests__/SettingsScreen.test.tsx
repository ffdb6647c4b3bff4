import { fireEvent, screen } from '@testing-library/react-native';
import { buildFinishedWalk } from '../../../../test/fixtures/history';
import { pressByRole, waitForQueries } from '../../../../test/interactions';
import { renderWithServices } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
import { getProfile } from '../../profile';
import { getHistoryStore } from '../../walk';
import { SettingsScreen } from '../screens/SettingsScreen';

async function renderSettings(services = createTestServices()) {
  renderWithServices(<SettingsScreen />, services);
  await waitForQueries(services);
  return services;
}

async function renderSettingsWithWalk() {
  const services = createTestServices({ profile: { maxHeartRateBpm: 173 } });
  const walk = buildFinishedWalk({
    avgHr: 137,
    maxStrain: 72,
    strainSeries: [{ elapsedS: 0, strain: 72 }],
    shareId: 'share-1',
  });
  await getHistoryStore(services).getState().saveWalk(walk);
  return renderSettings(services);
}

test.each([
  [/^Plan for/, /^Stroller/, { persona: 'stroller' }],
  [/^Season/, /^Winter/, { seasonOverride: 'winter' }],
  [/^Units/, /^Imperial/, { units: 'imperial' }],
])('the row %s offers %s', async (rowName, optionName, expectedChanges) => {
  const services = await renderSettings();

  await pressByRole('button', rowName);
  await pressByRole('radio', optionName);

  expect(getProfile(services)).toMatchObject(expectedChanges);
});

test.each([
  ['Voice guidance', { voiceOn: false }],
  ['Bike lights', { hasBikeLights: true }],
  ['Daily notice', { isDailyNoticeOn: true }],
])('the switch %s changes the profile', async (name, expectedChanges) => {
  const services = await renderSettings();

  await pressByRole('switch', name);
  await waitForQueries(services);

  expect(getProfile(services)).toMatchObject(expectedChanges);
});

test('a breed is chosen from a misspelt search', async () => {
  const services = await renderSettings();
  await pressByRole('button', /^Dog/);

  fireEvent.changeText(await screen.findByLabelText('Search breeds'), 'wippet');
  await pressByRole('radio', /^Whippet/);

  expect(getProfile(services).dogBreedId).toBe(97);
});

test('the notice time is chosen from the hours of the day', async () => {
  const services = await renderSettings(
    createTestServices({ profile: { isDailyNoticeOn: true } }),
  );

  await pressByRole('button', /^Notice time/);
  await pressByRole('radio', '6 PM');

  expect(getProfile(services).dailyNoticeHour).toBe(18);
});

test('turning on the notice with notifications blocked explains why it cannot arrive', async () => {
  const services = createTestServices();
  services.notifications.permission.status = 'blocked';
  await renderSettings(services);

  await pressByRole('switch', 'Daily notice');

  expect(
    await screen.findByText(/Notifications are off for Dapple/),
  ).toBeOnTheScreen();
});

test('the export contains each walk with its track', async () => {
  const services = await renderSettingsWithWalk();

  await pressByRole('button', /^Export everything/);

  expect(
    JSON.parse(services.shareSheet.sharedFiles[0].text).walks,
  ).toMatchObject([
    {
      name: 'To Linden Park',
      startedAt: '2026-07-15T11:00:00.000Z',
      trackPolyline: buildFinishedWalk().track.polyline,
    },
  ]);
});

test('the export contains no heart rate, strain or share id', async () => {
  const services = await renderSettingsWithWalk();

  await pressByRole('button', /^Export everything/);

  expect(services.shareSheet.sharedFiles[0].text).not.toMatch(
    /avgHr|heart|strain|share-1|\b(137|173|72)\b/i,
  );
});

test('an export that cannot be shared is reported', async () => {
  const services = await renderSettings();
  jest
    .spyOn(services.shareSheet, 'shareFile')
    .mockRejectedValue(new Error('Disk full'));

  await pressByRole('button', /^Export everything/);

  expect(screen.getByText(/The export couldn’t be shared/)).toBeOnTheScreen();
});

test('a confirmed deletion removes every record and file', async () => {
  const services = await renderSettingsWithWalk();
  await services.files.writeText('corridors/1.json', '{}');
  await pressByRole('button', 'Delete local data');

  await pressByRole('button', 'Delete everything');

  expect([
    await services.storage.getAllKeys(),
    await services.files.readText('corridors/1.json'),
  ]).toEqual([[], null]);
});

test('a cancelled deletion removes nothing', async () => {
  const services = await renderSettingsWithWalk();
  await pressByRole('button', 'Delete local data');

  await pressByRole('button', 'Cancel');

  expect(services.storage.items.has('walk/walk-1')).toBe(true);
});
