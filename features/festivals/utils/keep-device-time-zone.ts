import { extend, type PluginFunc } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

/**
 * A dayjs plugin that makes `tz()` return the date unchanged. On every render the date picker converts local
 * dates to the device's own time zone, through `Intl` date formatting, which can throw. Nothing else calls `tz()`.
 */
export const keepDeviceTimeZone: PluginFunc = (_options, dayjsClass) => {
  // dayjs installs a plugin once, so the picker cannot restore the original method when it loads later.
  extend(timezone);
  dayjsClass.prototype.tz = dayjsClass.prototype.clone;
};
