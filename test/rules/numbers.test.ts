import {
  check,
  decimal,
  field,
  fixed,
  formatMoney,
  lineValue,
  readTypedNumber,
} from '@stewardry/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['1.35', '1.35'],
  ['1,350.5', '1350.5'],
  [' 2500 ', '2500'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['−2', '-2'],
  ['١٬٢٣٤٫٥', '1234.5'],
  ['۱۲', '12'],
  ['1,35', null],
  ['0,350', null],
  ['1.234,50', null],
  ['1e3', null],
  ['-', null],
])('typing %j means %j', (typed, meaning) => {
  expect(readTypedNumber(typed)).toBe(meaning);
});

test.each([
  ['10.50', 2, true],
  [10.5, 2, true],
  ['10.500', 2, true],
  ['10.505', 2, false],
  ['10.505', 3, true],
  ['10.5', 0, false],
  [0.1 + 0.2, 2, false],
  [1e-7, 3, false],
  [1e21, 2, false],
  ['NaN', 2, false],
  ['0', 2, false],
])('money %j with %i places is accepted: %s', (amount, places, accepted) => {
  expect(check(field.money(), amount, places).ok).toBe(accepted);
});

test('a line is rounded half up', () => {
  expect(lineValue('1.5', '0.33', 2).toFixed(2)).toBe('0.50');
  expect(lineValue('1', '1.005', 2).toFixed(2)).toBe('1.01');
});

test('money is shown exactly, however large', () => {
  expect(formatMoney('999999999999999.99', 'USD')).toBe('$999,999,999,999,999.99');
  expect(formatMoney('-1284', 'JPY')).toBe('−¥1,284');
  expect(formatMoney('-0.001', 'USD')).toBe('$0.00');
});

test('an amount is written alike from its text and from its value', () => {
  const text = fc.stringMatching(/^-?[019]{1,4}(\.[059]{1,5})?$/);
  const alike = fc.property(text, fc.constantFrom(0, 2, 3), (amount, places) => {
    expect(fixed(amount, places)).toBe(fixed(decimal(amount), places));
  });
  fc.assert(alike, { seed: 1, numRuns: 2000 });
});
