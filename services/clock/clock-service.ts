export interface ClockService {
  /** Unix time in milliseconds. */
  getNow(): number;
  /** Calls `listener` whenever the date may have changed. */
  subscribe(listener: () => void): () => void;
}
