import {
  check,
  dayIn,
  field,
  fiscalYearOf,
  fiscalYearRange,
  html,
  translate,
} from '@stewardry/contract';
import { expect, test } from 'vitest';

test('a fiscal year is named by the year in which it starts', () => {
  expect(fiscalYearOf('2027-08-31', 9)).toBe(2026);
  expect(fiscalYearOf('2027-09-01', 9)).toBe(2027);
  expect(fiscalYearRange(2027, 3)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
});

test("today is the day in the institution's time zone", () => {
  const instant = new Date('2027-09-01T03:00:00Z');
  expect(dayIn('America/Los_Angeles', instant)).toBe('2027-08-31');
  expect(dayIn('Pacific/Auckland', instant)).toBe('2027-09-01');
});

test.each(['2027-02-29', '0000-01-01', '2027-1-1', '2027-01-01T00:00'])('%s is no day', (day) => {
  expect(check(field.day, day).ok).toBe(false);
});

test('text that PostgreSQL could not store is refused, and emoji are not', () => {
  expect(['a\0b', 'a\uD800', 'a😀'].map((text) => check(field.text(), text).ok)).toEqual([
    false,
    false,
    true,
  ]);
});

test("people's text stays text in documents and messages", () => {
  expect(html`<p>${'<b a="1">'}</p>`.markup).toBe('<p>&#60;b a=&#34;1&#34;&#62;</p>');
  const name = '{{name}} $t(common.required) $& $1';
  expect(translate('en', 'institution.log.created', { name })).toBe(`Created ${name}`);
});

test.each([
  ['common.tooShort', field.exactText(200).min(8), 'secret'],
  ['common.tooLong', field.text(3), 'four'],
  ['common.notText', field.text(3), 4],
  ['common.tooLarge', field.integer(1, 12), 13],
  ['common.tooSmall', field.integer(1, 12), 0],
  ['common.notAWholeNumber', field.integer(1, 12), 1.5],
  ['common.notATime', field.time, '08:30:15'],
])('a refusal names its own cause: %s', (key, schema, given) => {
  expect(check(schema, given)).toMatchObject({ problems: [{ key }] });
});

test.each(['08:00', '08:00:00'])('%s is a time', (given) => {
  expect(check(field.time, given)).toEqual({ ok: true, value: '08:00' });
});
