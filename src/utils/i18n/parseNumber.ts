import { isWithin, type Limits } from '../thermal/Conditions';

export type NumberProblem = 'notANumber' | 'outsideLimits' | 'ambiguous';
export type ParsedNumber = { readonly value: number } | { readonly problem: NumberProblem };

const NUMBER = /^([-+−–]?)\s*(\d{1,3}(?:\s\d{3})+|\d*)\s*(?:[.,]\s*(\d*))?\s*(\D*)$/;

const bare = (symbol: string): string => symbol.replace(/[\s°º]/g, '').toLowerCase();

/** Reads a number as people type it: either decimal mark, any minus, spaces, and the field's own unit. */
export function parseNumber(text: string, limits: Limits, unitSymbol = ''): ParsedNumber {
  const [, sign, whole = '', fraction = '', unit = ''] = NUMBER.exec(text.trim()) ?? [];
  const otherUnit = bare(unit) !== '' && bare(unit) !== bare(unitSymbol);
  if (whole + fraction === '' || otherUnit) return { problem: 'notANumber' };

  const magnitude = Number(`${whole.replace(/\s/g, '')}.${fraction}`);
  const value = sign === '' || sign === '+' ? magnitude : 0 - magnitude;
  const couldBeThousands = /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3;
  if (couldBeThousands && isWithin(value * 1000, limits)) return { problem: 'ambiguous' };
  return isWithin(value, limits) ? { value } : { problem: 'outsideLimits' };
}
