export type PlaceNotification = Readonly<{ placeId: string; title: string; body: string }>;

/** Local notifications about places. */
export interface NotificationService {
  /** False when the permission is missing, or the user has blocked the app or its Android channel. */
  hasPermission(): Promise<boolean>;
  /** Android shows its prompt only after `setChannelName`. Resolves to the result of `hasPermission`. */
  requestPermission(): Promise<boolean>;
  /** Creates or renames the Android notification channel. Does nothing on iOS. */
  setChannelName(name: string): Promise<void>;
  postNotification(notification: PlaceNotification): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (placeId: string) => void): () => void;
}
