import { DAY_MS } from '@/core/calendar/korea-date';
import { CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import type { ContentMeta } from '@/core/user-data/content-meta';

const CHECK_INTERVAL_MS = DAY_MS;

/** A `lastCheckAt` after `now` means that the clock was moved back, so it cannot be trusted. */
export function isCheckDue({ lastCheckAt }: ContentMeta, now: number): boolean {
  return lastCheckAt === null || lastCheckAt > now || now - lastCheckAt >= CHECK_INTERVAL_MS;
}

/** Whether a release was refused for a schema that this app still does not support. */
export function isAppUpdateRequired({ requiredSchemaVersion }: ContentMeta): boolean {
  return requiredSchemaVersion !== null && requiredSchemaVersion > CATALOG_SCHEMA_VERSION;
}
