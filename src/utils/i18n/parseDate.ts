import type { Month } from 'date-fns';
import { isExists } from 'date-fns/isExists';
import { DATE_LOCALES } from './Formatter';
import type { Language } from './languages';

export type TypedDate =
  | { readonly kind: 'date'; readonly date: Date }
  | { readonly kind: 'ambiguous'; readonly first: Date; readonly second: Date }
  | { readonly kind: 'unreadable' | 'impossible' };

type Digits = readonly [year: string, month: string, day: string];

/** As in "7th of January", "7 de enero de 2027" and "2027 r.". */
const FILLER = /^(st|nd|rd|th|of|de|del|r|roku)$/;
const SHORTEST_NAME = 3;

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  Object.values(DATE_LOCALES).flatMap(({ localize }) =>
    (['standalone', 'formatting'] as const).map((context) =>
      localize.month(month as Month, { width: 'wide', context }).toLowerCase(),
    ),
  ),
);

/** Every way in which a writer of this language could mean the text. */
function readingsOf(text: string, language: Language): Digits[] {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const words = (text.match(/[^\d\s.,/-]+/g) ?? []).filter((word) => !FILLER.test(word));
  if (numbers.length + words.length !== 3 || words.length > 1) return [];
  const [a = '', b, c] = numbers;

  if (words.length === 1) {
    const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(words[0])));
    if (index < 0 || words[0].length < SHORTEST_NAME) return [];
    return [a.length === 4 ? [a, `${index + 1}`, b] : [b, `${index + 1}`, a]];
  }
  if (a.length === 4) return [[a, b, c]];
  const readings: Digits[] = [[c, b, a]];
  if (language === 'en' && !text.includes('.')) readings.push([c, a, b]);
  if (c.length === 2 && text.includes('-')) readings.push([a, b, c]);
  return readings;
}

/** Reads a day written in figures, or with the month's name in any of the app's languages. It never guesses. */
export function parseDate(text: string, language: Language): TypedDate {
  const readings = readingsOf(text.trim().toLowerCase(), language).filter(([year]) =>
    /^(19|20)?\d\d$/.test(year),
  );
  if (readings.length === 0) return { kind: 'unreadable' };
  const times = readings
    .map(([year, month, day]) => [Number(year.padStart(4, '20')), Number(month) - 1, Number(day)] as const)
    .filter((parts) => isExists(...parts))
    .map((parts) => new Date(...parts).getTime());
  const [first, second] = [...new Set(times)].map((time) => new Date(time));
  if (!first) return { kind: 'impossible' };
  return second ? { kind: 'ambiguous', first, second } : { kind: 'date', date: first };
}
