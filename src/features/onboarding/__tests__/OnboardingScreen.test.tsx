import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
import { getProfile } from '../../profile';
import { OnboardingScreen } from '../screens/OnboardingScreen';

async function pressInOrder(...texts: string[]) {
  for (const text of texts) {
    await act(async () => fireEvent.press(screen.getByText(text)));
  }
}

function renderOnboarding() {
  return renderWithServices(
    <OnboardingScreen />,
    createTestServices({ profile: { hasCompletedOnboarding: false } }),
  ).services;
}

test('the choices are saved at the last step', async () => {
  const services = renderOnboarding();
  await pressInOrder(
    'Get started',
    'Not now',
    'Senior',
    'Continue',
    'Metric',
    'Start using Dapple',
  );
  expect(getProfile(services)).toMatchObject({
    hasCompletedOnboarding: true,
    persona: 'senior',
    units: 'metric',
  });
});

test('a pet owner is asked for the breed', async () => {
  renderOnboarding();
  await pressInOrder('Get started', 'Not now', 'Pet owner', 'Continue');
  expect(screen.getByText('What breed is your dog?')).toBeOnTheScreen();
});

test('refusing location moves on to the next step', async () => {
  const services = renderOnboarding();
  services.location.permission.status = 'denied';
  await pressInOrder('Get started', 'Continue');
  expect(screen.getByText('How do you go out?')).toBeOnTheScreen();
});
