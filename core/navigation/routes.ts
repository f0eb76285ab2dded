import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  /** `placeId` moves the camera to that place and opens its card. */
  Map: { placeId: string } | undefined;
  Explore: undefined;
  Festivals: undefined;
  /** `monthDay` is `MM-DD`. Navigating with it shows that day. */
  History: { monthDay: string } | undefined;
  Saved: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceDetail: { placeId: string };
  DriverCard: { placeId: string };
  Collection: { collectionId: 'world-heritage' | 'palaces' | 'top-100' };
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
};
