import { expect, test } from 'vitest';
import { fromTheRight } from '../../mobile/locales/direction';

test.each([
  ['5210 Lab supplies', '5210 Lab supplies'],
  ['الإعدادات', 'الإعدادات'],
  ['3 أيام', '\u200F3 أيام'],
  ['5210 Lab supplies · 7 يناير', '\u200F\u20665210 Lab supplies\u2069 · 7 يناير'],
  ['مسودة · PO-2027-0004', 'مسودة · \u2066PO-2027-0004\u2069'],
])('an Arabic line reads from the right and keeps Latin names whole: %s', (line, shown) => {
  expect(fromTheRight(line)).toBe(shown);
});
