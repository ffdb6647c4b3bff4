import NetInfo from '@react-native-community/netinfo';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import {
  createAppVisibility,
  createConnectivity,
  createKeepAwake,
} from '../deviceState';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('connectivity reports changes only, and counts an unknown state as online', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const emitState = (NetInfo.addEventListener as jest.Mock).mock.lastCall[0];
  [null, true, false, false, true].forEach(isConnected =>
    emitState({ isConnected }),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('connectivity contacts no third-party host', () => {
  createConnectivity();
  expect(
    jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
] as const)('in the app state %s, isVisible is %s', (state, expected) => {
  const visibility = createAppVisibility();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  expect(visibility.isVisible()).toBe(expected);
});

test('the screen stays on until every holder has released it', () => {
  const keepAwake = createKeepAwake();
  const [releaseFirst, releaseSecond] = [
    keepAwake.acquire(),
    keepAwake.acquire(),
  ];
  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
