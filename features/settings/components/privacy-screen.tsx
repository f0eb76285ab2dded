import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Card } from '@/components/primitives/card';
import { IconRow } from '@/components/primitives/icon-row';
import { Section } from '@/components/primitives/section';
import { Typography } from '@/components/primitives/typography';

const PRIVACY_SECTIONS = [
  {
    section: 'stored',
    topics: [
      { topic: 'personalData', icon: 'phone-portrait-outline' },
      { topic: 'location', icon: 'location-outline' },
      { topic: 'backups', icon: 'cloud-offline-outline' },
    ],
  },
  {
    section: 'sent',
    topics: [
      { topic: 'updates', icon: 'sync-outline' },
      { topic: 'analytics', icon: 'stats-chart-outline' },
      { topic: 'media', icon: 'images-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      {PRIVACY_SECTIONS.map(({ section, topics }) => (
        <Section key={section} title={t(`settings.privacy.sections.${section}`)}>
          {topics.map(({ topic, icon }) => (
            <Card key={topic}>
              <IconRow icon={icon} title={t(`settings.privacy.topics.${topic}.title`)} />
              <Typography color="secondaryText">{t(`settings.privacy.topics.${topic}.text`)}</Typography>
            </Card>
          ))}
        </Section>
      ))}
    </StackScreen>
  );
}
