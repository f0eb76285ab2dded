import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/core/theme/tokens';
import { WIDGET_DATA_KEY } from '@/core/widget/widget-data';
import { ANDROID_WIDGET_NAME, APP_GROUP_ID } from '@/core/widget/widget-identifiers';

import { createExpoWidgetService } from './expo-widget-service';

const mockUserDefaults = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Both libraries run unmodified. Only the native modules that they look up at import are replaced.
jest.mock('@bacons/apple-targets', () => {
  globalThis.expo.modules.ExtensionStorage = {
    setString: (key, value, suiteName) => mockUserDefaults.set(`${suiteName}/${key}`, value),
    get: (key, suiteName) => mockUserDefaults.get(`${suiteName}/${key}`),
    reloadWidget: jest.fn(),
  };
  return jest.requireActual('@bacons/apple-targets');
});

jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(async () => []),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const DEFAULT_DATA = { heading: 'Today in History', emptyMessage: 'Open Dapsa', events: {} };
const DATA = {
  ...DEFAULT_DATA,
  events: {
    '12-31': { dateLabel: 'Dec 31', year: 1900, title: 'Treaty', summary: 'Signed.' },
    '01-01': { dateLabel: 'Jan 1', year: 1896, title: 'Calendar', summary: 'Adopted.' },
  },
};

beforeEach(async () => {
  jest.clearAllMocks();
  mockUserDefaults.clear();
  await AsyncStorage.clear();
});

it('has no revision before the first write', async () => {
  expect(await createExpoWidgetService().readRevision()).toBeNull();
});

it('keeps the revision across processes', async () => {
  await createExpoWidgetService().writeData(DATA, 'revision-1');

  expect(await createExpoWidgetService().readRevision()).toBe('revision-1');
});

if (Platform.OS === 'ios') {
  it('writes one JSON string to the App Group and reloads the timelines', async () => {
    await createExpoWidgetService().writeData(DATA, 'revision-1');

    expect(JSON.parse(mockUserDefaults.get(`${APP_GROUP_ID}/${WIDGET_DATA_KEY}`))).toEqual(DATA);
    expect(globalThis.expo.modules.ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
  const mediumWidget = { widgetName: ANDROID_WIDGET_NAME, widgetId: 7, width: 330, height: 180 };

  const getLastDrawing = () => drawWidgetById.mock.lastCall[0];
  const listDrawnTexts = () => getLastDrawing().light.children.map((child) => child.props.text);

  async function runHeadlessTask(overrides = {}) {
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    createExpoWidgetService().defineRenderTask(() => DEFAULT_DATA);
    const [, getTask] = registerTask.mock.lastCall;
    await getTask()({ ...mediumWidget, widgetAction: 'WIDGET_UPDATE', ...overrides });
  }

  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-12-31T14:59:59Z') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['missing', ''],
    ['damaged', '{"heading":'],
    ['in another format', '{"events":[]}'],
  ])('draws the default message when the stored data is %s', async (_description, storedJson) => {
    if (storedJson) await AsyncStorage.setItem(WIDGET_DATA_KEY, storedJson);

    await runHeadlessTask({ widgetAction: 'WIDGET_ADDED' });

    expect(listDrawnTexts()).toEqual(['Today in History', 'Open Dapsa']);
  });

  it('redraws the widgets on the home screen after a write', async () => {
    getWidgetInfo.mockResolvedValueOnce([mediumWidget]);

    await createExpoWidgetService().writeData(DATA, 'revision-1');

    expect(listDrawnTexts()).toEqual(['Today in History · Dec 31', '1900', 'Treaty', 'Signed.']);
  });

  describe('with stored data', () => {
    beforeEach(() => createExpoWidgetService().writeData(DATA, 'revision-1'));

    it('draws the next event after Korean midnight', async () => {
      jest.advanceTimersByTime(1000);

      await runHeadlessTask();

      expect(listDrawnTexts()).toContain('Calendar');
    });

    it('omits the heading and the summary at the small size', async () => {
      await runHeadlessTask({ widgetAction: 'WIDGET_RESIZED', width: 150 });

      expect(listDrawnTexts()).toEqual(['Dec 31', '1900', 'Treaty']);
    });

    it('draws a light and a dark version', async () => {
      await runHeadlessTask();

      expect(getLastDrawing()).toMatchObject({
        light: { props: { backgroundColor: LIGHT_COLORS.surface } },
        dark: { props: { backgroundColor: DARK_COLORS.surface } },
      });
    });

    it('opens History on a tap', async () => {
      await runHeadlessTask();

      expect(getLastDrawing().light.props).toMatchObject({
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'dapsa://history' },
      });
    });
  });
}
