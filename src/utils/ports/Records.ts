/** Small texts by key. The phone can lose all of them at once. Failures are `storage/…` errors. */
export interface Records {
  /** Every record whose key starts with `prefix`, by its whole key. */
  getAll(prefix: string): Promise<Map<string, string>>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
