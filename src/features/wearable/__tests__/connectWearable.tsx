import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeWearablePlatform } from '../../../../dev/fakes/platform/wearablePlatform';
import type { TestServices } from '../../../../test/services';
import { startWearableSync } from '../phone/startWearableSync';
import { startWristController, WristApp } from '../wrist';

/** Renders the real watch app, joined to the real features of `phone` by the fake transport. */
export async function connectWearable(phone: TestServices) {
  const wearable = createFakeWearablePlatform(phone);
  startWearableSync(phone);
  render(<WristApp controller={startWristController(wearable)} />);

  const advanceTime = (durationS: number) =>
    act(() => phone.clock.advance(durationS * 1000));
  async function pressButton(name: string) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(1);
  }
  await advanceTime(0);
  return { phone, wearable, advanceTime, pressButton };
}
