import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services';
import { updateProfile } from '../../features/profile';

const FAILED_WRITE_MESSAGE = /Your latest changes aren’t saved/;

afterEach(() => jest.restoreAllMocks());

test('opens a tab from the tab bar', async () => {
  await renderApp();

  await act(async () =>
    fireEvent.press(screen.getByRole('tab', { name: 'Library' })),
  );

  expect(
    screen.getByText('No walks yet — plan your first route.'),
  ).toBeOnTheScreen();
});

test('offers a retry when the storage cannot be read at start-up', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(services);

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Try again' })),
  );

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

test('retries a failed start-up when the app becomes visible', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  services.appVisibility.setVisible(false);
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('The device is locked'));
  await renderApp(services);

  await act(async () => services.appVisibility.setVisible(true));

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

test('shows a failed write', async () => {
  const { services } = await renderApp();
  services.storage.writeError = new Error('Disk full');

  await act(() => updateProfile(services, { units: 'imperial' }));

  expect(screen.getByText(FAILED_WRITE_MESSAGE)).toBeOnTheScreen();
});

test('saves a failed write when the app becomes visible again', async () => {
  const { services } = await renderApp();
  services.storage.writeError = new Error('Disk full');
  await act(() => updateProfile(services, { units: 'imperial' }));
  services.storage.writeError = null;

  await act(async () => {
    services.appVisibility.setVisible(false);
    services.appVisibility.setVisible(true);
  });

  expect(services.storage.items.get('profile')).toContain('"units":"imperial"');
});
