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
  const queryClient = getQueryClient(services);
  const serializeStates = () =>
    JSON.stringify(
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ state }) => [
          state.fetchStatus,
          state.dataUpdateCount,
          state.errorUpdateCount,
        ]),
    );
  let previousStates: string;
  do {
    previousStates = serializeStates();
    // React Query notifies its observers from a timer, and a render can start a dependent query.
    await act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
  } while (
    queryClient.isFetching() > 0 ||
    serializeStates() !== previousStates
  );
}
