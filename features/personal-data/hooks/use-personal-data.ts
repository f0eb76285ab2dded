import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/primitives/toast-store';
import { clearPersonalData } from '@/features/personal-data/utils/clear-personal-data';
import { createExportDocument, createGpxDocument } from '@/features/personal-data/utils/export-personal-data';
import { ImportError } from '@/features/personal-data/utils/import-error';
import { importPersonalData, MAX_IMPORT_SIZE_MB } from '@/features/personal-data/utils/import-personal-data';
import { useRuntime } from '@/services/runtime/runtime-context';

type Operation = Readonly<{ start: () => void; isPending: boolean }>;

type PersonalDataState = Readonly<{
  jsonExport: Operation;
  gpxExport: Operation;
  fileImport: Operation;
  clearing: Operation;
  /** Why the last import failed, in the user's words. */
  importErrorMessage: string | null;
  dismissImportError: () => void;
}>;

function useExport(createDocument: typeof createExportDocument): Operation {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const document = await createDocument(runtime);
      if (document) await runtime.services.documents.shareDocument(document);
      else showToast({ message: t('settings.data.nothingToExport') });
    },
  });
  return { start: () => mutate(), isPending };
}

export function usePersonalData(): PersonalDataState {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();

  const importMutation = useMutation({
    mutationFn: () => importPersonalData(runtime),
    onSuccess(counts) {
      if (!counts) return;
      const isUnchanged = counts.favoriteCount + counts.visitCount === 0;
      showToast({
        message: isUnchanged ? t('settings.import.unchanged') : t('settings.import.added', counts),
      });
    },
    // Replaces the default toast: the screen shows `importErrorMessage`.
    onError: () => undefined,
  });

  const clearMutation = useMutation({
    mutationFn: () => clearPersonalData(runtime),
    onSuccess: () => showToast({ message: t('settings.clear.done') }),
  });

  function describeImportError(error: Error): string {
    if (!(error instanceof ImportError)) return t('settings.import.errors.other');
    return t(`settings.import.errors.${error.code}`, {
      entryNumber: error.entryNumber,
      maxSizeMb: MAX_IMPORT_SIZE_MB,
    });
  }

  return {
    jsonExport: useExport(createExportDocument),
    gpxExport: useExport(createGpxDocument),
    fileImport: { start: () => importMutation.mutate(), isPending: importMutation.isPending },
    clearing: { start: () => clearMutation.mutate(), isPending: clearMutation.isPending },
    importErrorMessage: importMutation.error && describeImportError(importMutation.error),
    dismissImportError: importMutation.reset,
  };
}
