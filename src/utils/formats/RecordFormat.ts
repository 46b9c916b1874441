import type { z } from 'zod';

/** JSON with a `version` field. */
export interface RecordFormat<Value> {
  readonly version: number;
  readonly schema: z.ZodType<Value>;
}

export type RecordProblem = 'damaged' | 'newer';
export type ParsedRecord<Value> = { readonly value: Value } | { readonly problem: RecordProblem };

export function parseRecord<Value>(
  { version, schema }: RecordFormat<Value>,
  text: string,
): ParsedRecord<Value> {
  try {
    const json = JSON.parse(text) as { version: number };
    return json.version > version ? { problem: 'newer' } : { value: schema.parse(json) };
  } catch {
    return { problem: 'damaged' };
  }
}
