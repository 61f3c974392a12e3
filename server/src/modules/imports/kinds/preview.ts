import {
  formatAmount,
  formatDay,
  formatPrice,
  formatQuantity,
  isMessageKey,
} from '@stewardry/contract';
import { IMPORTS, type ImportField } from '@stewardry/contract/imports';
import { kindOfColumn } from '../columns';
import type { ImportRun, Row } from '../run';

function shownCell({ ctx, say }: ImportRun, field: ImportField, value: string): string {
  const kind = kindOfColumn(field);
  const word = `imports.word.${value}`;
  if (kind === 'word' && isMessageKey(word)) return say(word);
  if (kind === 'day') return formatDay(value, ctx.language);
  if (kind === 'money') return formatAmount(value, ctx.org.currency);
  if (kind === 'price') return formatPrice(value, ctx.org.currency);
  return kind === 'quantity' ? formatQuantity(value) : value;
}

/** A row for the preview: what names it, and its other cells, or those of them that `shows`. */
export function describeRow(
  run: ImportRun,
  row: Row,
  titleFields: readonly ImportField[],
  shows = (field: ImportField): boolean => !titleFields.includes(field) && row[field] !== 'no',
): { title: string; detail: string } {
  const details = IMPORTS[run.kind].fields.filter(shows).flatMap((field) => {
    const value = row[field];
    return value ? `${run.say(`imports.column.${field}`)}: ${shownCell(run, field, value)}` : [];
  });
  return {
    title: titleFields.flatMap((field) => row[field] ?? []).join(' · '),
    detail: details.join(' · '),
  };
}
