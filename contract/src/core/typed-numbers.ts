import { decimal, type Decimal } from './decimal';

const TYPED_NUMBER = /^([+-]?)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

export function toLatinDigits(text: string): string {
  // Both Arabic digit blocks start on a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Reads a number as people type it in English or Arabic, and gives plain decimal text.
 * A comma counts only between whole groups of three, so `1,35` is null and never 135.
 */
export function readTypedNumber(typed: string): string | null {
  const text = toLatinDigits(typed.trim())
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace('−', '-');
  const [, sign, whole = '', fraction = ''] = TYPED_NUMBER.exec(text) ?? [];
  if (whole === '' && fraction === '') return null;
  const digits = whole.replace(/,/g, '') || '0';
  return `${sign === '-' ? '-' : ''}${digits}${fraction === '' ? '' : `.${fraction}`}`;
}

/** For live totals, in which a blank or half-typed field counts as nothing. */
export function typedOrZero(typed: string | null | undefined): Decimal {
  return decimal(readTypedNumber(typed ?? '') ?? 0);
}
