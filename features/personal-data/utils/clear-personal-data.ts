import { clearPersonalTables } from '@/core/user-data/personal-tables';
import type { Runtime } from '@/services/runtime/runtime';

/** The InstallId is in a cleared table, so the next update check creates a new one. */
export async function clearPersonalData({ userDatabase, settings, services }: Runtime): Promise<void> {
  await userDatabase.write(clearPersonalTables);
  userDatabase.notifyChange();
  await Promise.all([settings.update({ tripDates: null }), services.documents.deleteTemporaryFiles()]);
}
