import type { WidgetData } from '@/core/widget/widget-data';

export interface WidgetService {
  /** Returns the `revision` of the last complete `writeData`, or null before the first. */
  readRevision(): Promise<string | null>;
  /** Stores `data` where the widget reads it, and redraws the widgets on the home screen. */
  writeData(data: WidgetData, revision: string): Promise<void>;
  /**
   * Defines the headless task that draws the Android widget. Call it while the entry file is evaluated.
   * The task uses `createDefaultData` until data is stored.
   */
  defineRenderTask(createDefaultData: () => WidgetData): void;
}
