import {
  IMPORTS,
  isFillable,
  TEXT_ENCODINGS,
  type ImportField,
  type ImportLayout,
} from '@stewardry/contract/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  ChoiceChip,
  ChoiceSheet,
  dotted,
  FieldFrame,
  Icon,
  Inline,
  Input,
  LeadCard,
  Row,
  RowCard,
  Section,
  StatusPill,
} from '@/components';
import { useFormat } from '@/hooks';
import { StepScreen } from './StepScreen';
import { useFieldName } from './useFieldName';
import type { ImportFlow } from './useImport';

const HEADER_ROWS_OFFERED = 10;

interface LayoutProps {
  flow: ImportFlow;
  layout: ImportLayout;
}

function columnOf(
  { flow, layout }: LayoutProps,
  field: ImportField,
): ImportLayout['columns'][number] | undefined {
  const chosen = flow.answers.letters?.[field] ?? layout.match[field];
  return layout.columns.find(({ letter }) => letter === chosen);
}

/** Where the table lies in the file. Changing it has the file read again. */
function TableChips({ flow, layout }: LayoutProps): ReactNode {
  const { t } = useTranslation('imports');
  const rowCount = Math.max(HEADER_ROWS_OFFERED, layout.headerRow) + 1;
  return (
    <Inline gap="xs">
      {layout.sheets.length > 1 && (
        <ChoiceChip
          label={t('columns.sheet')}
          choices={layout.sheets.map((name) => ({
            value: name,
            label: t('columns.sheetNamed', { name }),
          }))}
          value={layout.sheet}
          onChange={(sheet) =>
            flow.recheck('columns', { sheet, headerRow: undefined, letters: {} })
          }
        />
      )}
      <ChoiceChip
        label={t('columns.header')}
        choices={Array.from({ length: rowCount }, (_, row) => ({
          value: row,
          label: row === 0 ? t('columns.noHeader') : t('columns.headerInRow', { row }),
        }))}
        value={layout.headerRow}
        onChange={(headerRow) => flow.recheck('columns', { headerRow })}
      />
      {(layout.encoding !== null || flow.answers.encoding) && (
        <ChoiceChip
          label={t('columns.encoding')}
          choices={TEXT_ENCODINGS.map((value) => ({ value, label: t(`encoding.${value}`) }))}
          value={flow.answers.encoding ?? null}
          onChange={(encoding) => flow.recheck('columns', { encoding })}
        />
      )}
    </Inline>
  );
}

function FieldMatch({ flow, layout, field }: LayoutProps & { field: ImportField }): ReactNode {
  const { t } = useTranslation('imports');
  const name = useFieldName()(field);
  const [choosing, setChoosing] = useState(false);
  const column = columnOf({ flow, layout }, field);
  const labelOf = ({ letter, title }: ImportLayout['columns'][number]): string =>
    title || t('columns.letter', { letter });
  const isLacking =
    IMPORTS[flow.kind].required.includes(field) && !(isFillable(field) && flow.answers[field]);

  return (
    <>
      <Row
        title={name}
        subtitle={
          column ? (
            <AppText variant="caption" ink="quiet" numberOfLines={1}>
              {dotted(...column.samples)}
            </AppText>
          ) : (
            isLacking && isFillable(field) && t('columns.orFill')
          )
        }
        badge={
          column ? (
            <StatusPill tone="good" icon="checkmark" label={labelOf(column)} />
          ) : (
            <StatusPill
              tone={isLacking ? 'warning' : 'neutral'}
              label={t(isLacking ? 'columns.choose' : 'columns.absent')}
            />
          )
        }
        trailing={<Icon name="chevron-down" />}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          label={name}
          choices={[
            ...layout.columns.map((offered) => ({
              value: offered.letter,
              label: labelOf(offered),
              description: dotted(...offered.samples),
            })),
            { value: '', label: t('columns.absent') },
          ]}
          value={column?.letter ?? ''}
          onChange={(letter) =>
            flow.answer({ letters: { ...flow.answers.letters, [field]: letter } })
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function ColumnsStep(props: LayoutProps): ReactNode {
  const { flow, layout } = props;
  const { t } = useTranslation('imports');
  const format = useFormat();
  const nameOf = useFieldName();
  const { fields, required } = IMPORTS[flow.kind];
  const toFill = required
    .filter(isFillable)
    .filter((field) => !columnOf(props, field) || flow.answers[field]);
  const unused = layout.columns.filter(
    (column) => !fields.some((field) => columnOf(props, field) === column),
  );
  // Going on with the sheet that is shown is the choice of it.
  const sheetChoice =
    layout.sheets.length > 1 && !flow.answers.sheet ? { sheet: layout.sheet } : undefined;

  return (
    <StepScreen
      flow={flow}
      buttons={
        <>
          <Button secondary writes label={t('file.change')} onPress={flow.pick} />
          <Button
            grow
            writes
            label={t('step.preview')}
            onPress={() => flow.recheck('preview', sheetChoice)}
          />
        </>
      }
    >
      <LeadCard
        title={flow.file?.name ?? ''}
        subtitle={t('rowCount', { count: layout.rowCount, rows: format.quantity(layout.rowCount) })}
      >
        <TableChips {...props} />
      </LeadCard>
      {layout.headerRow === 0 && (
        <Banner
          tone="warning"
          title={t('columns.noHeaderTitle')}
          message={t('columns.noHeaderMessage')}
        />
      )}
      <Section title={t('columns.title')}>
        <RowCard>
          {fields.map((field) => (
            <FieldMatch key={field} {...props} field={field} />
          ))}
        </RowCard>
        {unused.length > 0 && (
          <AppText variant="caption" ink="quiet">
            {t('columns.unused', {
              names: dotted(...unused.map(({ title, letter }) => title || letter)),
            })}
          </AppText>
        )}
      </Section>
      {toFill.map((field) => {
        const label = t('columns.sameForAll', { name: nameOf(field) });
        return (
          <FieldFrame key={field} label={label} hint={t('columns.sameForAllHint')}>
            <Input
              label={label}
              inputMode={field === 'fiscalYear' ? 'numeric' : 'text'}
              value={flow.answers[field] ?? ''}
              onChangeText={(text) => flow.answer({ [field]: text })}
            />
          </FieldFrame>
        );
      })}
    </StepScreen>
  );
}
