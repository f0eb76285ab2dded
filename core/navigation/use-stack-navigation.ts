import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { StackParamList } from './routes';

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}

/** Returns a stable function that opens Place detail. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useStackNavigation();
  return useCallback(
    (placeId) => navigation.navigate('PlaceDetail', { placeId }, { pop: true }),
    [navigation],
  );
}
