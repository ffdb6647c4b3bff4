import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the element with this role and name, and waits for the work that the press starts. */
export async function pressByRole(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}
