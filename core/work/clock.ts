export interface Clock {
  /** The phone's date in milliseconds, which its user can change. */
  now(): number;
  /** Milliseconds that only ever go forward. */
  elapsed(): number;
  /** Returns the way to cancel. */
  after(milliseconds: number, run: () => void): () => void;
}
