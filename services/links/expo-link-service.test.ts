import { Linking, Platform } from 'react-native';

import { createExpoLinkService } from './expo-link-service';

/** The native module holds the latest URL until it is cleared. */
let mockStoredUrl;

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockStoredUrl,
  clearInitialURL() {
    mockStoredUrl = null;
  },
}));

const nativeListeners = new Set();

function deliverUrl(url) {
  mockStoredUrl = url;
  nativeListeners.forEach((listener) => listener({ url }));
}

beforeEach(() => {
  mockStoredUrl = null;
  nativeListeners.clear();
  Linking.addEventListener.mockImplementation((_type, listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

it('returns the launch URL once', () => {
  const { consumeLaunchUrl } = createExpoLinkService();

  deliverUrl('dapsa://place/tour-1');

  expect([consumeLaunchUrl(), consumeLaunchUrl()]).toEqual(['dapsa://place/tour-1', null]);
});

it('reports URLs until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createExpoLinkService().subscribe(listener);

  deliverUrl('dapsa://place/tour-1');
  unsubscribe();
  deliverUrl('dapsa://place/tour-2');

  expect(listener.mock.calls).toEqual([['dapsa://place/tour-1']]);
});

it('does not return a reported URL as the launch URL', () => {
  const { subscribe, consumeLaunchUrl } = createExpoLinkService();
  subscribe(jest.fn());

  deliverUrl('dapsa://place/tour-1');

  expect(consumeLaunchUrl()).toBeNull();
});

it('selects Apple Maps on iOS, which does not open geo URLs', () => {
  expect(createExpoLinkService().systemMapApp).toBe({ ios: 'apple', android: 'geo' }[Platform.OS]);
});

it('answers true for a scheme with an installed app', async () => {
  Linking.canOpenURL.mockResolvedValueOnce(true);

  expect(await createExpoLinkService().canOpenUrl('nmap://place')).toBe(true);
});

it('answers false when the system rejects the query', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(new Error('Add nmap to LSApplicationQueriesSchemes'));

  expect(await createExpoLinkService().canOpenUrl('nmap://place')).toBe(false);
});

it('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(createExpoLinkService().openUrl('geo:37.5,127')).rejects.toThrow('No Activity');
});
