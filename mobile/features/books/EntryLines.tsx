import { fixed, minorUnitOf } from '@stewardry/contract';
import { useMemo, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Inline, LineGrid, Section, TextButton, type GridColumn } from '@/components';
import { useDividedAccounts } from '@/features/budget/useDividedAccounts';
import { useFormat, useIsDesk, useOrg } from '@/hooks';
import { BLANK_LINE, hasAmount, typedTotals } from './entry-values';
import { EntryLineFields, type LinesForm } from './EntryLineFields';
import { useTypedTotals } from './useTypedTotals';

const FEWEST_LINES = 2;

function useColumns(): GridColumn[] {
  const { t } = useTranslation(['books', 'common']);
  return [
    { title: t('account'), share: 2 },
    { title: t('debit'), half: true },
    { title: t('credit'), half: true },
    { title: t('common:department'), share: 1.3 },
    { title: t('memo'), share: 1.6 },
  ];
}

function BalancingOffer({
  control,
  onPress,
}: Pick<LinesForm, 'control'> & { onPress: () => void }): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const { missing } = useTypedTotals(control);
  if (!missing) return null;
  const label = t(`line.balance.${missing.side}`, { amount: format.amount(missing.amount) });
  return <TextButton icon="scale-outline" label={label} onPress={onPress} />;
}

/** Takes the form's parts one by one: they never change, so typing redraws no other line. */
export function EntryLines(parts: LinesForm): ReactNode {
  const { control, shownFields, getValues, setValue, setFocus, subscribe, getFieldState } = parts;
  const { t } = useTranslation(['books', 'common']);
  const isDesk = useIsDesk();
  const { currency } = useOrg();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const dividedAccounts = useDividedAccounts(useWatch({ control, name: 'date' }));
  const form = useMemo(
    () => ({ control, shownFields, getValues, setValue, setFocus, subscribe, getFieldState }),
    [control, shownFields, getValues, setValue, setFocus, subscribe, getFieldState],
  );
  const columns = useColumns();

  const addLine = (): void =>
    append(BLANK_LINE, { focusName: `lines.${getValues('lines').length}.accountId` });

  function balanceOn(index: number): void {
    const { missing } = typedTotals(getValues('lines'));
    if (!missing) return;
    const amount = fixed(missing.amount, minorUnitOf(currency));
    if (index >= 0) setValue(`lines.${index}.${missing.side}`, amount, { shouldDirty: true });
    else append({ ...BLANK_LINE, [missing.side]: amount });
  }

  function enterOn(index: number): void {
    const [line, next] = getValues('lines').slice(index);
    if (line && !hasAmount(line)) balanceOn(index);
    else if (next) setFocus(`lines.${index + 1}.accountId`);
    else addLine();
  }

  return (
    <Section title={t('lines')}>
      <LineGrid columns={columns}>
        {fields.map((line, index) => (
          <EntryLineFields
            key={line.id}
            {...{ form, columns, index, dividedAccounts }}
            onEnter={enterOn}
            onRemove={fields.length > FEWEST_LINES ? remove : undefined}
          />
        ))}
      </LineGrid>
      <Inline spread>
        <TextButton icon="add-circle-outline" label={t('common:line.add')} onPress={addLine} />
        <BalancingOffer
          control={control}
          onPress={() => balanceOn(getValues('lines').findIndex((line) => !hasAmount(line)))}
        />
      </Inline>
      {isDesk && (
        <AppText variant="caption" ink="quiet">
          {t('line.keyboardHint')}
        </AppText>
      )}
    </Section>
  );
}
