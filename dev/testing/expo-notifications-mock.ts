/**
 * expo-notifications with the permission granted.
 * Usage: `jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/expo-notifications-mock'))`.
 */
export const AndroidImportance = { NONE: 2, HIGH: 6 };

export const getPermissionsAsync = jest.fn(async () => ({ granted: true, status: 'granted' }));
export const requestPermissionsAsync = jest.fn();
export const getNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const getLastNotificationResponse = jest.fn(() => null);

export function clearLastNotificationResponse(): void {
  getLastNotificationResponse.mockReturnValue(null);
}
