import { memo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  GridLine,
  NumberField,
  PickerField,
  TextButton,
  TextField,
  type ApiForm,
  type CellLabels,
  type GridColumn,
} from '@/components';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';
import { useIsDesk } from '@/hooks';
import type { EntryValues } from './entry-values';
import { useAccountSource } from './useAccountSource';

export type LinesForm = Pick<
  ApiForm<EntryValues>,
  'control' | 'shownFields' | 'getValues' | 'setValue' | 'setFocus' | 'subscribe' | 'getFieldState'
>;

interface EntryLineFieldsProps {
  form: LinesForm;
  columns: readonly GridColumn[];
  index: number;
  /** The accounts whose budget is divided among departments. */
  dividedAccounts: ReadonlySet<string>;
  onEnter: (index: number) => void;
  onRemove?: (index: number) => void;
}

function LineFields(props: EntryLineFieldsProps): ReactNode {
  const { form, columns, index, dividedAccounts, onEnter, onRemove } = props;
  const { t } = useTranslation('books');
  const isDesk = useIsDesk();
  const accounts = useAccountSource();
  const departments = useDepartmentSource();
  const [initial] = useState(() => ({ ...form.getValues(`lines.${index}`) }));
  const [expanded, setExpanded] = useState(Boolean(initial.departmentId) || initial.memo !== '');
  const accountId = useWatch({ control: form.control, name: `lines.${index}.accountId` });
  const departmentId = useWatch({ control: form.control, name: `lines.${index}.departmentId` });
  const isDivided = accountId !== null && dividedAccounts.has(accountId);
  const showsAll = isDesk || expanded || isDivided;
  const enterKey = isDesk ? { blurOnSubmit: false, onSubmitEditing: () => onEnter(index) } : {};

  const amount = (
    labels: CellLabels,
    side: 'debit' | 'credit',
    otherSide: typeof side,
  ): ReactNode => (
    <NumberField
      {...labels}
      {...enterKey}
      form={form}
      name={`lines.${index}.${side}`}
      onTyped={(typed) => {
        const other = `lines.${index}.${otherSide}` as const;
        if (Number(typed) > 0 && form.getValues(other)) form.setValue(other, null);
      }}
    />
  );
  const department = (labels: CellLabels): ReactNode => (
    <PickerField
      {...labels}
      form={form}
      name={`lines.${index}.departmentId`}
      source={departments}
      initialLabel={initial.departmentText}
      clearable
    />
  );
  const memo = (labels: CellLabels): ReactNode => (
    <TextField {...labels} {...enterKey} form={form} name={`lines.${index}.memo`} />
  );

  return (
    <GridLine
      {...{ columns, index }}
      onRemove={onRemove && (() => onRemove(index))}
      cells={[
        (labels) => (
          <PickerField
            {...labels}
            form={form}
            name={`lines.${index}.accountId`}
            source={accounts}
            initialLabel={initial.accountText}
          />
        ),
        (labels) => amount(labels, 'debit', 'credit'),
        (labels) => amount(labels, 'credit', 'debit'),
        showsAll ? department : null,
        showsAll ? memo : null,
      ]}
      note={
        showsAll ? (
          isDivided && !departmentId && t('line.needsDepartment')
        ) : (
          <TextButton icon="add" label={t('line.more')} onPress={() => setExpanded(true)} />
        )
      }
    />
  );
}

/** Memoized, so that adding a line redraws no other. */
export const EntryLineFields = memo(LineFields);
