// Markup in place of a phone's invisible characters, which would be copied along with the text.
import { Fragment, type CSSProperties, type ReactNode } from 'react';
import { DOCUMENT_NUMBER, dottedParts, LONGEST_WHOLE_PART } from './line-breaks';

const UNBROKEN: CSSProperties = { whiteSpace: 'nowrap' };
const WHOLE_IF_IT_FITS: CSSProperties = { display: 'inline-block', maxWidth: '100%' };
// A part's dot stays with its last word.
const MARKED = new RegExp(`(${DOCUMENT_NUMBER.source}| ·$)|(?=@)`);

function markWords(text: string): ReactNode {
  const pieces = text.split(MARKED);
  if (pieces.length === 1) return text;
  return pieces.map((piece, index) => {
    if (index % 2 === 0) return piece;
    return piece ? (
      <span key={index} style={UNBROKEN}>
        {piece}
      </span>
    ) : (
      <wbr key={index} />
    );
  });
}

export function breakWell(text: string, isCut: boolean): ReactNode {
  const parts = dottedParts(text);
  if (isCut || parts.length === 1) return markWords(text);
  return parts.map((part, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {part.length > LONGEST_WHOLE_PART ? (
        markWords(part)
      ) : (
        <span style={WHOLE_IF_IT_FITS}>{markWords(part)}</span>
      )}
    </Fragment>
  ));
}
