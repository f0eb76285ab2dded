import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/navigation/stack-screen';
import { BrandMark } from '@/components/primitives/brand-mark';
import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import { useServices } from '@/services/runtime/runtime-context';

const CREDIT_GROUPS = [
  { topic: 'places', publishers: ['kto', 'khs', 'localGovernments', 'kcisa', 'ministry', 'unesco'] },
  { topic: 'map', publishers: ['statisticsKorea', 'openStreetMap', 'naturalEarth'] },
  { topic: 'history', publishers: ['historyInstitute', 'wikimedia'] },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;

  return (
    <StackScreen title={t('settings.about.title')}>
      <View style={styles.introduction}>
        <BrandMark />
        <Typography isCentered>{t('settings.about.introduction')}</Typography>
        <Typography variant="caption" color="secondaryText">
          {t('settings.about.version', { version: appVersion })}
        </Typography>
      </View>

      <Section title={t('settings.about.authorshipTitle')}>
        <Card>
          <Typography>{t('settings.about.authorship')}</Typography>
        </Card>
      </Section>

      {CREDIT_GROUPS.map(({ topic, publishers }) => (
        <Section key={topic} title={t(`settings.creditTopics.${topic}`)}>
          <Card>
            {publishers.map((publisher) => (
              <View key={publisher} accessible>
                <Typography variant="strong">{t(`settings.credits.${publisher}.name`)}</Typography>
                <Typography variant="caption" color="secondaryText">
                  {t(`settings.credits.${publisher}.data`)}
                </Typography>
              </View>
            ))}
          </Card>
        </Section>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
