import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SetupScreen } from '@/components/navigation/setup-screen';
import { BrandMark } from '@/components/primitives/brand-mark';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { LanguageList } from '@/components/primitives/language-list';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import { useUpdateSettings } from '@/services/runtime/use-settings';

export function LanguageStep({ onContinue }: Readonly<{ onContinue: () => void }>): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  return (
    <SetupScreen footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <View style={styles.brand}>
        <BrandMark />
        <Typography role="heading" variant="title" language="en">
          Dapsa
        </Typography>
      </View>
      <Typography color="secondaryText">{t('onboarding.tagline')}</Typography>
      <Card>
        <LanguageList onSelect={(language) => updateSettings({ language })} />
      </Card>
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
