import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from '../src/app/AppProviders';
import { createTestServices, type TestServices } from './services';

/** Renders `element` inside the app's providers. `useNavigation` works, but there is no navigator. */
export function renderWithServices(
  element: ReactElement,
  services: TestServices = createTestServices(),
) {
  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  return { ...render(element, { wrapper: Wrapper }), services };
}
