/** The driver's recent steps, for a bug report. Users post it in public, so it gets no serial number. */
export interface Journal {
  log(line: string): void;
  lines(): readonly string[];
}

const MOST_LINES = 150;

export function createJournal(): Journal {
  const lines: string[] = [];
  const startMs = performance.now();
  return {
    log(line) {
      if (lines.length === MOST_LINES) lines.shift();
      lines.push(`${((performance.now() - startMs) / 1000).toFixed(2)} s  ${line}`);
    },
    lines: () => lines,
  };
}
