import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK_PATH } from '@/core/theme/brand-mark-path';
import { DARK_COLORS } from '@/core/theme/tokens';

const MARK_SIZE = 72;

export function BrandMark(): ReactNode {
  return (
    <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={DARK_COLORS.surface} />
      <Path d={BRAND_MARK_PATH} fill={DARK_COLORS.accent} fillRule="evenodd" />
    </Svg>
  );
}
