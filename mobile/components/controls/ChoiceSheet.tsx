import { useState, type ReactNode } from 'react';
import { Sheet } from '../overlay/Sheet';
import { Chip, type ChoiceProps } from './Chips';
import { OptionList } from './OptionList';

const SEARCH_ABOVE = 12;
const MOST_SHOWN = 60;

/** One choice among many that the app already knows. */
export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toLowerCase();
  const matching = choices.filter((choice) =>
    `${choice.label} ${choice.description ?? ''}`.toLowerCase().includes(wanted),
  );
  const searchable = choices.length > SEARCH_ABOVE;
  return (
    <Sheet title={label} onClose={onClose} tall={searchable}>
      <OptionList
        options={matching.slice(0, MOST_SHOWN)}
        isChosen={(option) => option === value}
        search={searchable ? { typed, onChange: setTyped, settled: true } : undefined}
        onChoose={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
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
