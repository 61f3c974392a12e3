import type { Html } from '@stewardry/contract';
import { printAsync, type PageMargins } from 'expo-print';
import { showFailure } from '@/api/failures';

const POINTS_PER_MM = 72 / 25.4;
const A4 = { width: 595, height: 842 };
// How iOS says that the dialog was closed without printing.
const CLOSED = 'ERR_PRINT_INCOMPLETE';

function pageMargins(markup: string): PageMargins {
  const sides = /@page[^}]*margin:([^;}]*)/.exec(markup)?.[1]?.match(/[\d.]+/g) ?? [];
  const [top = 0, right = top, bottom = top, left = right] = sides.map((mm) =>
    Math.round(Number(mm) * POINTS_PER_MM),
  );
  return { top, right, bottom, left };
}

/** Opens the system's print dialog, which can also save a PDF. */
export function printDocument(document: Html): void {
  const { markup } = document;
  // iOS takes its page from the options, and would otherwise print US Letter from edge to edge.
  printAsync({ html: markup, ...A4, margins: pageMargins(markup) }).catch(
    (error: { code?: string }) => {
      if (error.code !== CLOSED) showFailure(error, () => printDocument(document));
    },
  );
}
