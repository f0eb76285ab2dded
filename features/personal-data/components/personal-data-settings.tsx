import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { ActionRow, IconRow } from '@/components/primitives/icon-row';
import { Section } from '@/components/primitives/section';
import { Sheet } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import { useTheme } from '@/core/theme/use-theme';
import { usePersonalData } from '@/features/personal-data/hooks/use-personal-data';

type OperationRowProps = ComponentProps<typeof ActionRow> & Readonly<{ isPending: boolean }>;

/** Shows a spinner and ignores presses while its operation runs. */
function OperationRow({ isPending, onPress, ...rowProps }: OperationRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isPending) return <ActionRow onPress={onPress} {...rowProps} />;
  return (
    <IconRow {...rowProps}>
      <ActivityIndicator accessible accessibilityLabel={t('common.loading')} color={colors.accent} />
    </IconRow>
  );
}

export function PersonalDataSettings(): ReactNode {
  const { t } = useTranslation();
  const { jsonExport, gpxExport, fileImport, clearing, importErrorMessage, dismissImportError } =
    usePersonalData();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function closeConfirmation(): void {
    setIsConfirmingClear(false);
  }

  function confirmClear(): void {
    closeConfirmation();
    clearing.start();
  }

  return (
    <Section title={t('settings.data.title')}>
      <Card>
        <OperationRow
          icon="share-outline"
          title={t('settings.data.export')}
          subtitle={t('settings.data.exportHint')}
          isPending={jsonExport.isPending}
          onPress={jsonExport.start}
        />
        <OperationRow
          icon="download-outline"
          title={t('settings.import.title')}
          subtitle={t('settings.import.hint')}
          isPending={fileImport.isPending}
          onPress={fileImport.start}
        />
        <OperationRow
          icon="map-outline"
          title={t('settings.data.exportGpx')}
          subtitle={t('settings.data.exportGpxHint')}
          isPending={gpxExport.isPending}
          onPress={gpxExport.start}
        />
        <OperationRow
          icon="trash-outline"
          color="danger"
          title={t('settings.clear.title')}
          isPending={clearing.isPending}
          onPress={() => setIsConfirmingClear(true)}
        />
      </Card>

      {isConfirmingClear && (
        <Sheet title={t('settings.clear.question')} onClose={closeConfirmation}>
          <Typography>{t('settings.clear.warning')}</Typography>
          <Button variant="danger" label={t('settings.clear.confirm')} onPress={confirmClear} />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeConfirmation} />
        </Sheet>
      )}

      {importErrorMessage !== null && (
        <Sheet title={t('settings.import.failed')} onClose={dismissImportError}>
          <Typography>{importErrorMessage}</Typography>
          <Typography color="secondaryText">{t('settings.import.nothingChanged')}</Typography>
        </Sheet>
      )}
    </Section>
  );
}
