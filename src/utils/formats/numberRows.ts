/** Append-only tables of little-endian float64 values with a fixed column count. */

export function encodeRow(row: readonly number[]): Uint8Array {
  return new Uint8Array(new Float64Array(row).buffer);
}

/** Returns all complete rows as one flat array. Ignores a truncated last row. */
export function decodeRows(bytes: Uint8Array, columnCount: number): Float64Array {
  const rowCount = Math.floor(bytes.length / (columnCount * Float64Array.BYTES_PER_ELEMENT));
  return new Float64Array(new Uint8Array(bytes).buffer, 0, rowCount * columnCount);
}
