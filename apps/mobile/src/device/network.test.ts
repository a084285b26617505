import { addNetworkStateListener } from 'expo-network';

import { createNetwork } from './network.ts';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test.each([
  [false, false],
  [true, true],
  [undefined, true],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
