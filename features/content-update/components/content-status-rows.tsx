import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow } from '@/components/primitives/icon-row';
import { getKoreaDate } from '@/core/calendar/korea-date';
import { formatDate } from '@/core/i18n/format-date';
import { getContentMeta } from '@/core/user-data/content-meta';
import { useSetting } from '@/services/runtime/use-settings';
import { useUserDataQuery } from '@/services/runtime/use-user-data';

import { describeError } from '../utils/describe-error';
import { getBuildDate } from '../utils/get-build-date';
import { isAppUpdateRequired } from '../utils/update-rules';

export function ContentStatusRows(): ReactNode {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { data: contentMeta } = useUserDataQuery(['content-meta'], getContentMeta);
  if (!contentMeta || contentMeta.version === null || contentMeta.installedAt === null) return null;

  const { version, installedAt, lastError } = contentMeta;
  const buildDate = getBuildDate(version, installedAt);
  const edition = buildDate
    ? t('updates.edition', { date: formatDate(buildDate, language), version })
    : t('updates.numberedEdition', { version });

  return (
    <>
      <IconRow icon="library-outline" title={t('updates.version')} subtitle={edition} />
      <IconRow
        icon="time-outline"
        title={t('updates.lastUpdate')}
        subtitle={formatDate(getKoreaDate(installedAt), language)}
      />
      {isAppUpdateRequired(contentMeta) && (
        <IconRow
          icon="arrow-up-circle-outline"
          color="danger"
          title={t('updates.appUpdateRequired')}
          subtitle={describeError(t, 'unsupported_schema')}
        />
      )}
      {lastError !== null && lastError !== 'unsupported_schema' && (
        <IconRow
          icon="alert-circle-outline"
          color="danger"
          title={t('updates.failed')}
          subtitle={describeError(t, lastError)}
        />
      )}
    </>
  );
}
