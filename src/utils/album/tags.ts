export const TAGS_MAX_LENGTH = 200;

/** Returns a comparison key that ignores case and whitespace differences. */
export function normalizeTag(tag: string): string {
  return tag.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Keeps the first spelling of each tag. */
export function deduplicateTags(tags: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of tags) {
    const key = normalizeTag(tag);
    if (key !== '' && !byKey.has(key)) byKey.set(key, tag.trim().replace(/\s+/g, ' '));
  }
  return [...byKey.values()];
}

export function parseTags(text: string): string[] {
  return deduplicateTags(text.split(/[,;\n]/));
}
