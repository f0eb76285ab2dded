import { parseMonthDay } from '@/core/calendar/month-day';
import { listFirstEvents, type HistoryEvent } from '@/core/catalog/history-events';
import { createI18n } from '@/core/i18n/create-i18n';
import type { Language } from '@/core/i18n/languages';
import type { WidgetData } from '@/core/widget/widget-data';
import { formatMonthDay } from '@/features/history/utils/format-history-date';
import type { Runtime } from '@/services/runtime/runtime';

export function createWidgetData(events: readonly HistoryEvent[], language: Language): WidgetData {
  const { t } = createI18n(language);
  const entries = events.map(({ monthDay, calendar, year, title, summary }) => {
    const dateLabel =
      calendar === 'lunar'
        ? t('widget.lunarDay', parseMonthDay(monthDay))
        : formatMonthDay(monthDay, language);
    return [monthDay, { dateLabel, year, title, summary }] as const;
  });
  return {
    heading: t('widget.heading'),
    emptyMessage: t('widget.openApp'),
    events: Object.fromEntries(entries),
  };
}

/** Writes the first event of every day for the widget, unless the stored data is current or no catalog is open. */
export async function syncWidgetData({ catalog, settings, services }: Runtime): Promise<void> {
  const { version } = catalog.store.getState();
  if (version === null) return;

  // A headless process has not loaded the settings.
  const { language } = await settings.load();
  const revision = `${services.config.appVersion}/${version}/${language}`;
  if ((await services.widget.readRevision()) === revision) return;

  const events = await catalog.read((database) => listFirstEvents(database, language));
  await services.widget.writeData(createWidgetData(events, language), revision);
}
