import { getProfile, loadProfile, updateProfile } from '..';
import { createTestServices } from '../../../../test/services';
import { deleteLocalData } from '../../../storage';

test('a change survives a restart', async () => {
  const services = createTestServices();
  await updateProfile(services, { persona: 'senior', birthYear: 1948 });

  const restarted = createTestServices({ storage: services.storage });
  await loadProfile(restarted);

  expect(getProfile(restarted)).toEqual(getProfile(services));
});

test('an invalid field takes its default and leaves the others', async () => {
  const services = createTestServices();
  services.storage.items.set(
    'profile',
    '{"version":1,"data":{"id":1,"dailyNoticeHour":99,"units":"imperial"}}',
  );

  await loadProfile(services);

  expect(getProfile(services)).toMatchObject({
    dailyNoticeHour: 8,
    units: 'imperial',
  });
});

test('deleting local data resets the settings and keeps the account', async () => {
  const services = createTestServices({
    profile: { birthYear: 1948, accountId: 'account-1' },
  });

  await deleteLocalData(services);

  expect(getProfile(services)).toMatchObject({
    birthYear: null,
    hasCompletedOnboarding: false,
    accountId: 'account-1',
  });
});
