import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/primitives/badge';
import type { FestivalStatus } from '@/core/calendar/festival-status';
import type { ColorName } from '@/core/theme/tokens';

const STATUS_COLORS: Record<FestivalStatus, ColorName> = {
  ongoing: 'accent',
  upcoming: 'festival',
  ended: 'secondaryText',
};

export function FestivalStatusBadge({ status }: Readonly<{ status: FestivalStatus }>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.festivalStatus.${status}`)} color={STATUS_COLORS[status]} />;
}
