// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { format as formatDate } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pl } from 'date-fns/locale/pl';
import { createInstance, type TFunction } from 'i18next';
import { asAppError } from '../ports/AppError';
import { clamp } from '../thermal/clamp';
import type { Reading } from '../thermal/Reading';
import { differenceIn, roundTo, shownTemperature, type Unit } from '../thermal/units';
import { catalogue } from './catalogue';
import { LANGUAGES, type Language } from './languages';

/** Words, numbers and dates in one language and unit: for the screen, pictures, PDF and Excel alike. */
export interface Formatter {
  readonly language: Language;
  readonly unit: Unit;
  /** `°C` or `°F`. */
  readonly unitSymbol: string;
  readonly t: TFunction;
  /** With the language's decimal mark and a true minus; never grouped. */
  number(value: number, decimals: number): string;
  /** A number and its unit, kept on one line: `1.5 m`. */
  quantity(value: number, decimals: number, symbol: string): string;
  /** A temperature without its unit: `−3.4`. */
  degrees(celsius: number): string;
  /** `−3.4 °C`. */
  temperature(celsius: number): string;
  /** A temperature, or the words for out of range. */
  reading(reading: Reading): string;
  /** A deviation or a width: `1.2 °C`. Null is out of range. */
  difference(kelvin: number | null): string;
  /** A signed ΔT: `+10.0 °C`. Null is out of range. */
  delta(kelvin: number | null): string;
  /** `±2.2`, in the unit's degrees. */
  plusMinus(kelvin: number): string;
  /** A share from 0 to 1 as a percentage. Only none reads `0.0 %`, and only all `100.0 %`. */
  share(share: number): string;
  date(date: Date): string;
  month(date: Date): string;
  time(date: Date): string;
  dateTime(date: Date): string;
  /** `4:05`, or `1:04:05` from an hour on. */
  duration(ms: number): string;
  error(error: unknown): string;
}

export const DATE_LOCALES = { en: enGB, pl, de, es };
const DECIMAL_MARKS: Record<Language, string> = { en: '.', pl: ',', de: ',', es: ',' };

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, catalogue(language)])),
  fallbackLng: 'en',
  initAsync: false,
  // Texts are plain. Whatever puts one into HTML escapes all of it.
  interpolation: { escapeValue: false },
});

function duration(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const twoDigits = (value: number): string => String(value % 60).padStart(2, '0');
  const leading = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${leading}:${twoDigits(seconds)}`;
}

export function createFormatter(language: Language, unit: Unit): Formatter {
  const t = i18n.getFixedT(language);
  const unitSymbol = `°${unit}`;
  const locale = DATE_LOCALES[language];

  const number: Formatter['number'] = (value, decimals) =>
    roundTo(value, decimals).toFixed(decimals).replace('.', DECIMAL_MARKS[language]).replace('-', '−');
  const quantity: Formatter['quantity'] = (value, decimals, symbol) =>
    `${number(value, decimals)}\u00a0${symbol}`;
  const temperature: Formatter['temperature'] = (celsius) =>
    quantity(shownTemperature(unit, celsius), 1, unitSymbol);
  const difference: Formatter['difference'] = (kelvin) =>
    kelvin === null ? t('common.outOfRange') : quantity(differenceIn(unit, kelvin), 1, unitSymbol);

  return {
    language,
    unit,
    unitSymbol,
    t,
    number,
    quantity,
    temperature,
    difference,
    duration,
    degrees: (celsius) => number(shownTemperature(unit, celsius), 1),
    reading: (reading) =>
      reading.kind === 'temperature' ? temperature(reading.celsius) : t('common.outOfRange'),
    delta: (kelvin) =>
      (kelvin !== null && roundTo(differenceIn(unit, kelvin), 1) > 0 ? '+' : '') + difference(kelvin),
    plusMinus: (kelvin) => `±${number(differenceIn(unit, kelvin), 1)}`,
    share: (share) => quantity(Number.isInteger(share) ? share * 100 : clamp(share * 100, 0.1, 99.9), 1, '%'),
    date: (date) => formatDate(date, 'PP', { locale }),
    month: (date) => formatDate(date, 'LLLL yyyy', { locale }),
    time: (date) => formatDate(date, 'p', { locale }),
    dateTime: (date) => formatDate(date, 'PP, p', { locale }),
    error: (error) => {
      const { code, detail } = asAppError(error);
      return t(`errors.${code}`, { detail });
    },
  };
}
