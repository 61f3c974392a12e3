// In a CSV file, a spreadsheet runs text that begins like a formula, unless an apostrophe leads it.
const LIKE_A_FORMULA = /^'*[=+\-@\t\r]/;

export function guardText(text: string): string {
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

export function unguardText(text: string): string {
  return text.startsWith("'") && LIKE_A_FORMULA.test(text) ? text.slice(1) : text;
}
