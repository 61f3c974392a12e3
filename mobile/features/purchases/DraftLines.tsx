import { lineValue, minorUnitOf, sum, typedOrZero, type Decimal } from '@stewardry/contract';
import type { Item } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  dotted,
  Facts,
  GridLine,
  LineGrid,
  NumberField,
  PickerField,
  type ApiForm,
  type GridColumn,
} from '@/components';
import { useItemSource } from '@/features/stock/useItemSource';
import { useFormat, useIsDesk, useOrg } from '@/hooks';
import { blankLine, type DraftLine, type DraftValues, type PriceField } from './draft-values';
import { useLineText } from './useLineText';

interface DraftProps {
  form: ApiForm<DraftValues>;
  priceField: PriceField;
}

function useLineValue(priceField: PriceField): (line: DraftLine) => Decimal {
  const minorUnit = minorUnitOf(useOrg().currency);
  return (line) => lineValue(typedOrZero(line.qty), typedOrZero(line[priceField]), minorUnit);
}

function LineNote({ form, priceField, index }: DraftProps & { index: number }): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { times, inStock } = useLineText();
  const valueOf = useLineValue(priceField);
  const line: DraftLine | undefined = useWatch({ control: form.control, name: `lines.${index}` });
  if (!line?.item) return null;
  const { unit, onHand } = line.item;
  const value = valueOf(line);
  const priced = times(typedOrZero(line.qty), unit, typedOrZero(line[priceField]));
  return (
    <AppText variant="caption" ink="quiet">
      {dotted(
        value.gt(0) ? `${priced} = ${format.money(value)}` : t('line.unit', { unit }),
        onHand !== null && inStock(onHand),
      )}
    </AppText>
  );
}

interface LineProps extends DraftProps {
  columns: readonly GridColumn[];
  index: number;
  itemName: string | undefined;
  onEnter: () => void;
  onRemove: (() => void) | undefined;
}

function Line({
  form,
  priceField,
  columns,
  index,
  itemName,
  onEnter,
  onRemove,
}: LineProps): ReactNode {
  const itemSource = useItemSource();
  const line = `lines.${index}` as const;
  const hasItem = Boolean(useWatch({ control: form.control, name: `${line}.itemId` }));
  const enterKey = useIsDesk() ? { blurOnSubmit: false, onSubmitEditing: onEnter } : {};
  const fillFrom = (item: Item | null): void => {
    if (!item) return;
    const { name, unit, service, onHand, lastPrice } = item;
    form.setValue(`${line}.item`, { name, unit, onHand: service ? null : onHand });
    if (lastPrice !== null) form.setValue(`${line}.${priceField}`, lastPrice);
  };
  return (
    <GridLine
      {...{ columns, index, onRemove }}
      note={hasItem && <LineNote {...{ form, priceField, index }} />}
      cells={[
        (labels) => (
          <PickerField
            {...labels}
            form={form}
            name={`${line}.itemId`}
            source={itemSource}
            initialLabel={itemName}
            onPicked={fillFrom}
          />
        ),
        (labels) => <NumberField {...labels} {...enterKey} form={form} name={`${line}.qty`} />,
        (labels) => (
          <NumberField {...labels} {...enterKey} form={form} name={`${line}.${priceField}`} />
        ),
      ]}
    />
  );
}

/** The lines of a request or an order being written. An item brings its last price and its stock. */
export function DraftLines({ form, priceField }: DraftProps): ReactNode {
  const { t } = useTranslation('purchases');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const columns = [
    { title: t('line.item'), share: 2.6 },
    { title: t('line.qty'), half: true },
    { title: t(`line.${priceField}`), half: true },
  ];
  const goToLine = (index: number): void => {
    const focusName = `lines.${index}.itemId` as const;
    if (index < fields.length) form.setFocus(focusName);
    else append(blankLine(priceField), { focusName });
  };
  return (
    <LineGrid columns={columns} onAdd={() => goToLine(fields.length)}>
      {fields.map(({ id, item }, index) => (
        <Line
          key={id}
          {...{ form, priceField, columns, index }}
          itemName={item?.name}
          onEnter={() => goToLine(index + 1)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
    </LineGrid>
  );
}

export function DraftTotal({ form, priceField, label }: DraftProps & { label: string }): ReactNode {
  const format = useFormat();
  const valueOf = useLineValue(priceField);
  const lines = useWatch({ control: form.control, name: 'lines' });
  return (
    <Facts
      facts={[{ label, value: format.money(sum(lines.map(valueOf))), figure: true, strong: true }]}
    />
  );
}
