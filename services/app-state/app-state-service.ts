export interface AppStateService {
  /** Whether the app is in the foreground. */
  isActive(): boolean;
  subscribe(listener: () => void): () => void;
}
