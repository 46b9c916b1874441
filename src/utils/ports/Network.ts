export interface Network {
  /** Asks the system, and sends nothing. */
  isOnline(): Promise<boolean>;
}
