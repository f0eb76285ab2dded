import { z } from 'zod';

import { LANGUAGES, type Language } from '@/core/i18n/languages';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const MIN_RADIUS_M = 200;
export const MAX_RADIUS_M = 5000;
export const ALERT_FREQUENCIES_MIN = [15, 60, 360, 1440] as const;
export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2] as const;

const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine((range) => range.startDate <= range.endDate);

/** Each `catch` is the default of its field, so one invalid stored value resets only itself. */
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).nullable().catch(null),
  themeMode: z.enum(THEME_MODES).catch('system'),
  isOnboardingComplete: z.boolean().catch(false),
  alertsOn: z.boolean().catch(false),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M).catch(1000),
  frequencyMin: z.literal(ALERT_FREQUENCIES_MIN).catch(60),
  autoVisitOn: z.boolean().catch(true),
  playbackRate: z.literal(PLAYBACK_RATES).catch(1),
  analyticsOn: z.boolean().catch(true),
  tripDates: dateRangeSchema.nullable().catch(null),
});

export type Settings = Readonly<z.infer<typeof settingsSchema> & { language: Language }>;

/** Reads stored settings. Text that is not a JSON object gives the defaults. */
export function parseSettings(storedJson: string, defaultLanguage: Language): Settings {
  let settings: z.infer<typeof settingsSchema>;
  try {
    settings = settingsSchema.parse(JSON.parse(storedJson));
  } catch {
    settings = settingsSchema.parse({});
  }
  return { ...settings, language: settings.language ?? defaultLanguage };
}
