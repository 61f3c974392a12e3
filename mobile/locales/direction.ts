export const ARABIC = /[\u0600-\u06FF]/;
const LATIN = /[a-z]/i;
const RIGHT_TO_LEFT_MARK = '\u200F';

export const PART_SEPARATOR = ' · ';

/** Keeps a Latin name, such as "5210 Lab supplies", in one piece within Arabic text. */
export function isolateLatin(text: string): string {
  return LATIN.test(text) && !ARABIC.test(text) ? `\u2066${text}\u2069` : text;
}

/** Keeps an Arabic word from turning round the figures beside it. */
export function isolateArabic(text: string): string {
  return ARABIC.test(text) ? `\u200E\u2067${text}\u2069` : text;
}

/** Makes a line read from the right, although it may start with a Latin name or a number. */
export function fromTheRight(text: string): string {
  const parts = text.split(PART_SEPARATOR);
  if (parts.length === 1 && !ARABIC.test(text)) return text;
  const mark = ARABIC.test(text.charAt(0)) ? '' : RIGHT_TO_LEFT_MARK;
  return mark + parts.map(isolateLatin).join(PART_SEPARATOR);
}
