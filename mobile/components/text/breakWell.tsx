import type { ReactNode } from 'react';
import { DOCUMENT_NUMBER, dottedParts, LONGEST_WHOLE_PART } from './line-breaks';

const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200B';
const NO_BREAK_SPACE = '\u00A0';

function keepShortPartWhole(part: string): string {
  return part.length > LONGEST_WHOLE_PART ? part : part.replaceAll(' ', NO_BREAK_SPACE);
}

/**
 * Steers where text wraps: never within a document number, before the @ of a long address, and,
 * unless it is cut to a number of lines, between the parts of a dotted line.
 */
export function breakWell(text: string, isCut: boolean): ReactNode {
  const parts = dottedParts(text);
  return (isCut || parts.length === 1 ? text : parts.map(keepShortPartWhole).join(' '))
    .replace(DOCUMENT_NUMBER, (number) => number.replaceAll('-', `-${WORD_JOINER}`))
    .replaceAll('@', `${ZERO_WIDTH_SPACE}@`);
}
