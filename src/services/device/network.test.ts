import NetInfo from '@react-native-community/netinfo';
import {subscribeToNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const addEventListener = jest.mocked(NetInfo.addEventListener);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the function that unsubscribes', () => {
  const unsubscribe = jest.fn();
  addEventListener.mockReturnValueOnce(unsubscribe);

  expect(subscribeToNetwork(jest.fn())).toBe(unsubscribe);
});

test('disables reachability requests to a third party', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
