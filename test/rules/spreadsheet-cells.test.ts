import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guardText, unguardText } from '../../server/src/modules/imports/formula-guard';
import { readDay } from '../../server/src/modules/imports/reading/days';
import { readNumber } from '../../server/src/modules/imports/reading/numbers';

const meanings = (readings) => [...new Set(Object.values(readings).filter(Boolean))];

test.each([
  ['1,35', ['1.35']],
  ['$1,284.50', ['1284.5']],
  ['1.284,50 €', ['1284.5']],
  ['1 284,50', ['1284.5']],
  ["CHF 1'284.50", ['1284.5']],
  ['12,34,567.50', ['1234567.5']],
  ['Rp 1.500.000', ['1500000']],
  ['١٬٢٨٤٫٥٠٠ د.ك', ['1284.5']],
  ['１２．５', ['12.5']],
  ['($12.50)', ['-12.5']],
  ['-$12.50', ['-12.5']],
  ['12.50-', ['-12.5']],
  ['$ -', ['0']],
  ['1.0245E+02', ['102.45']],
  ['0,125', ['0.125']],
  [100.1 - 100, ['0.1']],
  ['1.234', ['1.234', '1234']],
  ['1,234', ['1234', '1.234']],
  ['1,2,3', []],
  ['1$2', []],
  ['12 boxes', []],
  ['about 12', []],
  ['15%', []],
  ['NaN', []],
])('the number cell %j means %j', (cell, expected) => {
  expect(meanings(readNumber(cell))).toEqual(expected);
});

test('an amount is read back as any locale writes it', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'ar-EG');
  const property = fc.property(fc.integer({ min: -2e9, max: 2e9 }), locale, (cents, tag) => {
    const written = (cents / 100).toLocaleString(tag, { style: 'currency', currency: 'USD' });
    expect(meanings(readNumber(written))).toEqual([String(cents / 100)]);
  });
  fc.assert(property, { seed: 8, numRuns: 1000 });
});

test.each([
  ['2027-03-04', ['2027-03-04']],
  ['2027/3/4 00:00:00', ['2027-03-04']],
  ['20270304', ['2027-03-04']],
  [46450, ['2027-03-04']],
  ['4-Mar-27', ['2027-03-04']],
  ['Thursday, March 4, 2027', ['2027-03-04']],
  ['٤ مارس ٢٠٢٧', ['2027-03-04']],
  ['4 كانون الأول 2027', ['2027-12-04']],
  ['31.01.98', ['1998-01-31']],
  ['1/31/2027 3:00 PM', ['2027-01-31']],
  ['03/04/2027', ['2027-04-03', '2027-03-04']],
  ['2027-02-30', []],
  ['March 2027', []],
  ['2027', []],
])('the date cell %j means %j', (cell, expected) => {
  expect(meanings(readDay(cell, '2027-06-01'))).toEqual(expected);
});

test('guarded text never begins like a formula, and comes back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom("'", '=', '+', '-', '@', 'a', '1') });
  const property = fc.property(text, (given) => {
    expect(guardText(given)).not.toMatch(/^[=+\-@]/);
    expect(unguardText(guardText(given))).toBe(given);
  });
  fc.assert(property, { seed: 8 });
});
