import escapeHtml from 'escape-html';

export interface Markup {
  readonly html: string;
}

type Part = Markup | string | number | false | null | readonly Part[];

function htmlOf(part: Part): string {
  if (part === false || part === null) return '';
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'html' in part ? part.html : part.map(htmlOf).join('');
}

/** Escapes every value that is not markup itself, so that no text can become a tag. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: literals.reduce((html, literal, i) => html + htmlOf(parts[i - 1]) + literal) };
}
