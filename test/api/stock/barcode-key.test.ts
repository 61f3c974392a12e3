import { barcodeKey } from '@stewardry/contract/stock';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  '04252614',
  '042100005264',
  ' 0042100005264 ',
  '00042100005264',
  '٠٤٢١٠٠٠٠٥٢٦٤',
  '(01)00042100005264',
  '(01)00042100005264(17)280131(10)AB12',
  '(10)AB12(01)00042100005264',
  ']C1010004210000526417280131',
  'https://example.org/01/00042100005264/10/AB12',
])('%s is a form of one product number', (code) => {
  expect(barcodeKey(code)).toBe('00042100005264');
});

test.each([
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
  ['96385074', '0000096385074'],
])('the short %s is the long %s', (short, long) => {
  expect(barcodeKey(short)).toBe(long.padStart(14, '0'));
});

test('a case of a product, and long numbers that only start alike, stay apart', () => {
  expect(barcodeKey('10042100005261')).not.toBe(barcodeKey('042100005264'));
  expect(barcodeKey('01000421000052649901')).not.toBe(barcodeKey('01000421000052649902'));
});

test('a key is its own key', () => {
  const code = fc.oneof(fc.string(), fc.stringMatching(/^0{0,6}\d{8}$/));
  const stable = fc.property(code, (text) => barcodeKey(barcodeKey(text)) === barcodeKey(text));
  expect(fc.check(stable, { seed: 5, numRuns: 500 }).counterexample).toBeNull();
});
