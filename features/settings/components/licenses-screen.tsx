import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Section } from '@/components/primitives/section';
import { Sheet } from '@/components/primitives/sheet';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import type { LicenseNotice } from '@/features/settings/utils/license-notice';
// Written by `npm run licenses`.
import licenseNotices from '@/features/settings/utils/license-notices.json';

function LicenseRow({ name, license, text }: LicenseNotice): ReactNode {
  const { t } = useTranslation();
  const [isTextOpen, setIsTextOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsTextOpen(true)} style={styles.row}>
        <View style={styles.text}>
          <Typography variant="label" language="en">
            {name}
          </Typography>
          <Typography variant="caption" color="secondaryText" language="en">
            {license}
          </Typography>
        </View>
        <Icon name="chevron-forward" size="sm" color="secondaryText" />
      </Touchable>
      {isTextOpen && (
        <Sheet title={name} onClose={() => setIsTextOpen(false)}>
          {text === null ? (
            <Typography>{t('settings.licenses.withoutText', { license })}</Typography>
          ) : (
            <Typography variant="caption" language="en">
              {text}
            </Typography>
          )}
        </Sheet>
      )}
    </>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.licenses.title')}>
      {(['fonts', 'libraries'] as const).map((group) => (
        <Section key={group} title={t(`settings.licenses.groups.${group}`)}>
          <Card style={styles.card}>
            {licenseNotices[group].map((notice) => (
              <LicenseRow key={notice.name} {...notice} />
            ))}
          </Card>
        </Section>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
