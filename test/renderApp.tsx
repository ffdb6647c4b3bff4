import { act, render } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { startApp } from '../src/app/startApp';
import { createTestServices, type TestServices } from './services';

/** Starts and renders the whole app, with its navigators. */
export async function renderApp(services: TestServices = createTestServices()) {
  const result = render(<App services={services} />);
  await act(() => startApp(services));
  return { ...result, services };
}
