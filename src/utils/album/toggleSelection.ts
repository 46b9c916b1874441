/** Returns a copy of `selectedIds` with `id` removed if present, and appended otherwise. */
export function toggleSelection(selectedIds: ReadonlySet<string>, id: string): Set<string> {
  const toggled = new Set(selectedIds);
  if (toggled.has(id)) toggled.delete(id);
  else toggled.add(id);
  return toggled;
}
