import { APP_ID } from '../links/place-links';

/** The App Group through which the app and the iOS widget share data. */
export const APP_GROUP_ID = `group.${APP_ID}`;

/** The class name of the Android widget provider. */
export const ANDROID_WIDGET_NAME = 'TodayInHistory';
