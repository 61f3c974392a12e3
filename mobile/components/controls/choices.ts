export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function choicesOf<Value>(
  values: readonly Value[],
  nameOf: (value: Value) => string,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: nameOf(value) }));
}

/** A filter's choices: first null, which lets everything through, and then each value. */
export function anyOr<Value>(
  anyLabel: string,
  values: readonly Value[],
  nameOf: (value: Value) => string,
): Choice<Value | null>[] {
  return [{ value: null, label: anyLabel }, ...choicesOf(values, nameOf)];
}
