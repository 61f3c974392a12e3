import type { ImportRemark } from '@stewardry/contract/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, dotted, Inline, Row, RowCard, Section, TextButton } from '@/components';

const SHOWN_AT_ONCE = 50;
const COLUMN_LETTER = /^[A-Z]{1,2}$/;

/** Problems or notes, each under its row and column. */
export function Remarks({
  title,
  remarks,
}: {
  title: string;
  remarks: readonly ImportRemark[];
}): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (remarks.length === 0) return null;
  const nameOf = (column: string): string =>
    COLUMN_LETTER.test(column) ? t('columns.letter', { letter: column }) : column;
  return (
    <Section title={title}>
      <RowCard>
        {remarks.slice(0, shown).map(({ row, column, message }, index) => (
          <Row
            key={index}
            title={
              dotted(row !== null && t('row', { row }), column && nameOf(column)) || t('wholeFile')
            }
            subtitle={<AppText variant="caption">{message}</AppText>}
          />
        ))}
      </RowCard>
      {shown < remarks.length && (
        <Inline centered>
          <TextButton
            label={t('common:showMore')}
            onPress={() => setShown(shown + SHOWN_AT_ONCE)}
          />
        </Inline>
      )}
    </Section>
  );
}
