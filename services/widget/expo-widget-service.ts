import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { parseWidgetData, WIDGET_DATA_KEY } from '@/core/widget/widget-data';
import { ANDROID_WIDGET_NAME, APP_GROUP_ID } from '@/core/widget/widget-identifiers';

import { renderAndroidWidget } from './android-widget';
import type { WidgetService } from './widget-service';

/** Written last, so that an interrupted write is repeated. */
const REVISION_KEY = 'widget-revision';

function createIosWidgetService(): WidgetService {
  const storage = new ExtensionStorage(APP_GROUP_ID);
  return {
    readRevision: async () => storage.get(REVISION_KEY) ?? null,
    async writeData(data, revision) {
      storage.set(WIDGET_DATA_KEY, JSON.stringify(data));
      ExtensionStorage.reloadWidget();
      storage.set(REVISION_KEY, revision);
    },
    // The iOS widget is drawn by its own Swift process.
    defineRenderTask: () => undefined,
  };
}

function createAndroidWidgetService(): WidgetService {
  return {
    readRevision: () => AsyncStorage.getItem(REVISION_KEY),
    async writeData(data, revision) {
      await AsyncStorage.setItem(WIDGET_DATA_KEY, JSON.stringify(data));
      await requestWidgetUpdate({
        widgetName: ANDROID_WIDGET_NAME,
        renderWidget: (widgetInfo) => renderAndroidWidget(data, widgetInfo),
      });
      await AsyncStorage.setItem(REVISION_KEY, revision);
    },
    defineRenderTask(createDefaultData) {
      registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        const data = parseWidgetData(await AsyncStorage.getItem(WIDGET_DATA_KEY)) ?? createDefaultData();
        renderWidget(renderAndroidWidget(data, widgetInfo));
      });
    },
  };
}

export function createExpoWidgetService(): WidgetService {
  return Platform.OS === 'ios' ? createIosWidgetService() : createAndroidWidgetService();
}
