import type { ImageRequireSource } from 'react-native';

import type { Category, Importance } from '@/core/catalog/place-attributes';

/** Written by `npm run assets:pins`. */
export const PIN_IMAGES: Record<Category, Record<Importance | 'selected', ImageRequireSource>> = {
  nature: {
    1: require('@/assets/pins/nature-1.png'),
    2: require('@/assets/pins/nature-2.png'),
    3: require('@/assets/pins/nature-3.png'),
    selected: require('@/assets/pins/nature-selected.png'),
  },
  history: {
    1: require('@/assets/pins/history-1.png'),
    2: require('@/assets/pins/history-2.png'),
    3: require('@/assets/pins/history-3.png'),
    selected: require('@/assets/pins/history-selected.png'),
  },
  culture: {
    1: require('@/assets/pins/culture-1.png'),
    2: require('@/assets/pins/culture-2.png'),
    3: require('@/assets/pins/culture-3.png'),
    selected: require('@/assets/pins/culture-selected.png'),
  },
  festival: {
    1: require('@/assets/pins/festival-1.png'),
    2: require('@/assets/pins/festival-2.png'),
    3: require('@/assets/pins/festival-3.png'),
    selected: require('@/assets/pins/festival-selected.png'),
  },
};
