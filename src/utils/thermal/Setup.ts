import type { Conditions } from './Conditions';
import type { Region } from './Region';

/** Everything the user sets that the numbers depend on. */
export interface Setup {
  readonly conditions: Conditions;
  readonly regions: readonly Region[];
  /** The region that the others' ΔT is taken against. */
  readonly referenceId: string | null;
}
