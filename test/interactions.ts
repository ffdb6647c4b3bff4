import { act, fireEvent, screen } from '@testing-library/react-native';
import { getQueryClient, type Services } from '../src/services';

/** Presses the element with this role and name, and waits for the work that the press starts. */
export async function pressByRole(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

/** Waits until no query is fetching and the screen has rendered every result. */
export async function waitForQueries(services: Services): Promise<void> {
  let wasFetching: boolean;
  do {
    wasFetching = getQueryClient(services).isFetching() > 0;
    // React Query notifies its observers from a timer.
    await act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
  } while (wasFetching || getQueryClient(services).isFetching() > 0);
}
