import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './banner';
import { Section } from './section';

/** Replaces a section whose query failed, while the rest of the screen stays usable. */
export function SectionError({
  title,
  onRetry,
}: Readonly<{ title: string; onRetry: () => void }>): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={title}>
      <Banner
        icon="alert-circle-outline"
        color="danger"
        message={t('common.loadFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Section>
  );
}
