/** Apple Maps on iOS, and whichever app handles `geo:` on Android. */
export type SystemMapApp = 'apple' | 'geo';

export interface LinkService {
  readonly systemMapApp: SystemMapApp;
  /** Returns the URL that launched the app, and null on every later call. */
  consumeLaunchUrl(): string | null;
  /** Calls `listener` with each URL that arrives while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
}
