import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/core/map/projection';

/** The size is null until the first layout. A hidden view keeps its last size. */
export function useMeasuredSize(): [size: Size | null, handleLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
