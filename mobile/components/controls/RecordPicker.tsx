import { can, type Endpoint, type Permission } from '@stewardry/contract';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiQuery } from '@/api';
import { useDebounced, useOrg } from '@/hooks';
import { Pending } from '../feedback/Loaded';
import { Inline } from '../layout/Stack';
import { Sheet } from '../overlay/Sheet';
import { Chip } from './Chips';
import { OptionList } from './OptionList';
import { TextButton } from './TextButton';

export interface AddFormProps<Item> {
  /** What the user had searched for, to start the name with. */
  typed: string;
  onSaved: (item: Item) => void;
}

/** How to pick one kind of record. Each module offers its own, for any form or filter to use. */
export interface PickerSource<Item extends { id: string }> {
  list: Endpoint;
  /** Reads a record by its id, to name one that was chosen earlier. */
  get: Endpoint;
  query?: object;
  label: (item: Item) => string;
  description?: (item: Item) => string | undefined;
  /** "Add…" within the picker. `Form` renders a `SheetForm`. */
  add?: { label: string; needs: Permission; Form: ComponentType<AddFormProps<Item>> };
}

export interface RecordPickerProps<Item extends { id: string }> {
  label: string;
  source: PickerSource<Item>;
  value: string | null;
  onChange: (item: Item | null) => void;
  /** Offers to choose nothing, under this label. */
  clearLabel?: string;
}

export function RecordSheet<Item extends { id: string }>(
  props: RecordPickerProps<Item> & { onClose: () => void },
): ReactNode {
  const { label, source, value, onChange, clearLabel, onClose } = props;
  const { t } = useTranslation();
  const { role } = useOrg();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const q = useDebounced(typed.trim());
  const list = useApiList(source.list, { query: { ...source.query, q: q || undefined } });
  const items = (list.data?.items ?? []) as Item[];
  const add = source.add && can(role, source.add.needs) ? source.add : undefined;
  const choose = (item: Item | null): void => {
    onClose();
    onChange(item);
  };

  if (adding && add) {
    return (
      <Sheet title={add.label} onClose={() => setAdding(false)}>
        <add.Form typed={typed.trim()} onSaved={choose} />
      </Sheet>
    );
  }
  const mayClear = clearLabel !== undefined && value !== null;
  return (
    <Sheet title={label} onClose={onClose} tall>
      <OptionList
        options={items.map((item) => ({
          value: item,
          label: source.label(item),
          description: source.description?.(item),
        }))}
        isChosen={(item) => item.id === value}
        onChoose={choose}
        search={{
          typed,
          onChange: setTyped,
          settled: q === typed.trim() && list.isSuccess && !list.isPlaceholderData,
        }}
      >
        {(add !== undefined || mayClear) && (
          <Inline spread>
            {add && (
              <TextButton
                writes
                icon="add-circle-outline"
                label={add.label}
                onPress={() => setAdding(true)}
              />
            )}
            {mayClear && <TextButton label={clearLabel} onPress={() => choose(null)} />}
          </Inline>
        )}
        {!list.data && <Pending query={list} />}
      </OptionList>
      {list.hasNextPage && <TextButton label={t('showMore')} onPress={list.fetchNextPage} />}
    </Sheet>
  );
}

/** The label of the chosen record, and a way to note one that was just picked. */
export function useChosenLabel<Item extends { id: string }>(
  source: PickerSource<Item>,
  id: string | null,
  initialLabel?: string | null,
): [string | undefined, (item: Item | null) => void] {
  const [known, setKnown] = useState({ id, label: initialLabel ?? undefined });
  const label = known.id === id ? known.label : undefined;
  const stored = useApiQuery(source.get, {
    params: { id },
    enabled: id !== null && label === undefined,
  });
  return [
    label ?? (stored.data ? source.label(stored.data as Item) : undefined),
    (item) => setKnown({ id: item?.id ?? null, label: item ? source.label(item) : undefined }),
  ];
}

/** A filter by one record, such as a department or a warehouse. */
export function RecordChip<Item extends { id: string }>(
  props: Omit<RecordPickerProps<Item>, 'clearLabel'>,
): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [text, notePicked] = useChosenLabel(props.source, props.value);
  const onChange = (item: Item | null): void => {
    notePicked(item);
    props.onChange(item);
  };
  return (
    <>
      <Chip
        label={text ?? props.label}
        accessibleName={text && `${props.label}: ${text}`}
        selected={props.value !== null}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <RecordSheet
          {...props}
          source={{ ...props.source, add: undefined }}
          onChange={onChange}
          clearLabel={t('all')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
