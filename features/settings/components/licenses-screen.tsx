import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { StackHeader } from '@/components/navigation/stack-screen';
import { Sheet } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import type { LicenseNotice } from '@/features/settings/utils/license-notice';
// Written by `npm run licenses`.
import licenseNotices from '@/features/settings/utils/license-notices.json';

import { LicenseRow, type LicenseRowData } from './license-row';

const GROUPS = ['fonts', 'libraries'] as const;

/** A group name is a section title. */
type ListItem = (typeof GROUPS)[number] | LicenseRowData;

const LIST_ITEMS = GROUPS.flatMap((group): ListItem[] => [
  group,
  ...licenseNotices[group].map((notice, index, notices) => ({
    notice,
    isFirst: index === 0,
    isLast: index === notices.length - 1,
  })),
]);

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <>
      <StackHeader title={t('settings.licenses.title')} />
      <FlashList
        data={LIST_ITEMS}
        getItemType={(item) => typeof item}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <Typography
              role="heading"
              variant="heading"
              style={[styles.title, index > 0 && styles.laterTitle]}
            >
              {t(`settings.licenses.groups.${item}`)}
            </Typography>
          ) : (
            <LicenseRow {...item} onPress={() => setOpenNotice(item.notice)} />
          )
        }
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.md }}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          {openNotice.paragraphIndexes.map((paragraphIndex, index) => (
            <Typography key={index} variant="caption" language="en">
              {licenseNotices.paragraphs[paragraphIndex]}
            </Typography>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  laterTitle: { paddingTop: SPACING.xl },
});
