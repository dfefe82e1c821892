export interface Mail {
  /** Succeeds whether or not the address has an account. */
  sendPasswordReset(email: string, language: string): Promise<void>;
}
