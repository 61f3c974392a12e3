import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../overlay/Sheet';
import { Chip } from './Chips';
import type { ChoiceProps } from './choices';
import { OptionList } from './OptionList';
import { TextButton } from './TextButton';

const SEARCH_ABOVE = 12;
const SHOWN_AT_ONCE = 60;

/** One choice among many that the app already knows. */
export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toLowerCase();
  const matching = choices.filter((choice) =>
    `${choice.label} ${choice.description ?? ''}`.toLowerCase().includes(wanted),
  );
  // In a long list, such as the currencies, the current choice would be out of sight.
  if (choices.length > SHOWN_AT_ONCE) {
    matching.sort(
      (first, second) => Number(second.value === value) - Number(first.value === value),
    );
  }
  const searchable = choices.length > SEARCH_ABOVE;
  return (
    <Sheet title={label} onClose={onClose} tall={searchable}>
      <OptionList
        options={matching.slice(0, shown)}
        isChosen={(option) => option === value}
        search={searchable ? { typed, onChange: setTyped, settled: true } : undefined}
        onChoose={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
      {matching.length > shown && (
        <TextButton label={t('showMore')} onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </Sheet>
  );
}

/** A chip that shows the current choice and opens the others: for filters with many values. */
export function ChoiceChip<Value>(props: ChoiceProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const text = props.choices.find(({ value }) => value === props.value)?.label;
  return (
    <>
      <Chip
        label={text ?? props.label}
        accessibleName={text && `${props.label}: ${text}`}
        selected={props.value !== null && props.choices.some(({ value }) => value === null)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
