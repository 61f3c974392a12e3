import { PART_SEPARATOR } from '@/locales/direction';

/** `PO-2027-0042`, which would otherwise break at its hyphens. */
export const DOCUMENT_NUMBER = /\b[A-Z]{2,3}-\d{4}-\d{4,8}\b/g;

/** A longer part of a dotted line wraps like a sentence. */
export const LONGEST_WHOLE_PART = 18;

/** The parts of a dotted line, each with the dot that follows it. Spaces join them again. */
export function dottedParts(text: string): string[] {
  const parts = text.split(PART_SEPARATOR);
  return parts.map((part, index) =>
    index < parts.length - 1 ? part + PART_SEPARATOR.trimEnd() : part,
  );
}
