import { getNetworkStateAsync } from 'expo-network';

import { createExpoNetworkService } from './expo-network-service';

jest.mock('expo-network', () => ({ ...jest.requireActual('expo-network'), getNetworkStateAsync: jest.fn() }));

it.each([
  [{ type: 'WIFI', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'metered'],
  [{ type: 'VPN', isConnected: true }, 'metered'],
  [{ type: 'NONE', isConnected: false }, 'offline'],
])('classifies %j as %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createExpoNetworkService().getConnectionType()).toBe(expected);
});
