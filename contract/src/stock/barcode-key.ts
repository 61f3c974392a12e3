import { toLatinDigits } from '../core';

const GTIN_LENGTH = 14;

/** Forms that can only be a product number: bare, after "(01)", or in a GS1 web address. */
const PLAIN_FORMS = [
  /^(\d{8}|\d{12,14})$/,
  /^(?:\(\d{2,4}\)[^(]*)*?\(01\) ?(\d{14})(?!\d)/,
  /^https?:\/\/[^?#]+\/01\/(\d{14})(?:[/?#]|$)/,
];

/** GS1 data as a hand scanner types it, where a batch, date, serial or measure may follow. */
const UNBRACKETED_GS1 = /^(?:\][a-z]\d)?01(\d{14})(?:$|1[0-7]|2[0-4]|3\d)/;

export function hasRightCheckDigit(gtin: string): boolean {
  const digits = [...gtin.padStart(GTIN_LENGTH, '0')];
  const weighted = digits.map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return weighted.reduce((total, value) => total + value) % 10 === 0;
}

function productNumberIn(code: string): string | undefined {
  const plain = PLAIN_FORMS.map((form) => form.exec(code)?.[1]).find(Boolean);
  if (plain) return plain.padStart(GTIN_LENGTH, '0');
  const unbracketed = UNBRACKETED_GS1.exec(code)?.[1];
  return unbracketed && hasRightCheckDigit(unbracketed) ? unbracketed : undefined;
}

/** UPC-E leaves out a run of zeros, and its sixth digit says where. */
function restoreZeros(six: string): string {
  const place = Number(six[5]);
  if (place <= 2) return `${six.slice(0, 2)}${place}0000${six.slice(2, 5)}`;
  if (place <= 4) return `${six.slice(0, place)}00000${six.slice(place, 5)}`;
  return `${six.slice(0, 5)}0000${place}`;
}

/** Eight digits are UPC-E if their check digit fits that reading, and otherwise EAN-8. */
function expandUpcE(gtin: string): string {
  const [, system, six, checkDigit] = /^0{6}([01])(\d{6})(\d)$/.exec(gtin) ?? [];
  if (six === undefined) return gtin;
  const expanded = `00${system}${restoreZeros(six)}${checkDigit}`;
  return hasRightCheckDigit(expanded) ? expanded : gtin;
}

/** Two barcodes are the same if their keys are: a GTIN-14, or else the text in lower case. */
export function barcodeKey(text: string): string {
  const code = toLatinDigits(text.trim()).toLowerCase();
  const gtin = productNumberIn(code);
  return gtin === undefined ? code : expandUpcE(gtin);
}
