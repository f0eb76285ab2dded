import { Platform } from 'react-native';

import { createExpoSharingService } from './expo-sharing-service';

const LINK = { title: 'North Palace', url: 'https://dapsa.example/place/tour-1' };

/** Receives the items that the system sheet passes to the chosen app, and returns whether one was chosen. */
const mockShowSheet = jest.fn();

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: {
    async share({ message }) {
      mockShowSheet([message]);
      return { action: 'sharedAction' };
    },
  },
}));

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {
    showShareActionSheetWithOptions: ({ message, url }, _onFailure, onCompletion) =>
      onCompletion(mockShowSheet([message, url])),
  },
}));

it('sends the name and the link once each', async () => {
  const expectedItems = { ios: [LINK.title, LINK.url], android: [`${LINK.title}\n${LINK.url}`] }[Platform.OS];

  await createExpoSharingService().shareLink(LINK);

  expect(mockShowSheet).toHaveBeenLastCalledWith(expectedItems);
});

it('resolves when the sheet is dismissed', async () => {
  mockShowSheet.mockReturnValueOnce(false);

  await expect(createExpoSharingService().shareLink(LINK)).resolves.toBeDefined();
});
