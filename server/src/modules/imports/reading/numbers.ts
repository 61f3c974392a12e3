import { CURRENCIES, decimal, toLatinDigits } from '@stewardry/contract';
import type { DecimalMark } from '@stewardry/contract/imports';
import type { Cell } from './header';

/** What a cell means under each convention that can read it. */
export type Readings<Convention extends string> = Partial<Record<Convention, string>>;

const CURRENCY_SIGN = new RegExp(
  [
    String.raw`[A-Z]{0,2}\p{Sc}(?:[A-Z]{2})?`,
    `(?<![A-Z])(?:${CURRENCIES.join('|')})(?![A-Z])`,
    String.raw`(?<![A-Za-z])(?:Rp|Rs|KSh|kr|zł|R)(?![A-Za-z])\.?`,
    String.raw`[درجل]\.\s?\p{sc=Arabic}\.?|ريال|دينار|درهم|جنيه`,
  ].join('|'),
  'u',
);
const SIGN_AT_AN_END = new RegExp(
  String.raw`(?<=^[(+\- ]*)(?:${CURRENCY_SIGN.source})|(?:${CURRENCY_SIGN.source})(?=[)\- ]*$)`,
  'u',
);
const NEGATIVE = /^\((.+)\)$|^-(.+)$|^(.+)-$/;
const MAX_LENGTH = 60;

// Groups of three, or the Indian twos before a last three.
const WRITTEN_WITH: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?(e[+-]?\d\d?)?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]?\d\d?)?$/i,
};

/** A workbook's number as the spreadsheet shows it, without the noise of binary fractions. */
export function shownNumber(value: number): string {
  return Number.isFinite(value) ? decimal(value.toPrecision(15)).round(9).toFixed() : String(value);
}

export function currencySignIn(cell: Cell): string | undefined {
  return CURRENCY_SIGN.exec(String(cell))?.[0];
}

/** `1.234` has two readings that differ, `1,35` has one, and `12` has two that agree. */
export function readNumber(cell: Cell): Readings<DecimalMark> {
  if (typeof cell === 'number') return { point: shownNumber(cell), comma: shownNumber(cell) };
  if (cell.length > MAX_LENGTH) return {};
  const signed = toLatinDigits(cell)
    .replace(/[\uFF00-\uFFEF\s]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–—]/g, '-')
    .replace(/[’٬]/g, "'")
    .replaceAll('،', ',')
    .replace(SIGN_AT_AN_END, '')
    .trim();
  // Accounting formats write zero as a dash.
  if (signed === '-') return { point: '0', comma: '0' };
  const negated = NEGATIVE.exec(signed)?.slice(1).find(Boolean);
  const digits = (negated ?? signed.replace(/^\+/, '')).trim();

  const readWith = (mark: DecimalMark): string | undefined => {
    const written = digits.replace('٫', mark === 'point' ? '.' : ',');
    const [, whole = '', fraction = '', exponent = ''] = WRITTEN_WITH[mark].exec(written) ?? [];
    if (whole === '' && fraction === '') return undefined;
    const value = decimal(`0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`);
    return (negated === undefined ? value : value.neg()).toFixed();
  };
  return { point: readWith('point'), comma: readWith('comma') };
}
