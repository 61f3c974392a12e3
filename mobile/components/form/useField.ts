import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { ApiForm } from './useApiForm';

export interface FieldProps<Values extends FieldValues> {
  form: Pick<ApiForm<Values>, 'control' | 'shownFields' | 'subscribe' | 'getFieldState'>;
  name: FieldPath<Values>;
  label: string;
  /** For a cell of a grid, whose column already has a title. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
}

interface Field<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  error: string | undefined;
  /** Lets the form move the focus here. */
  focusTarget: (element: unknown) => void;
}

/** Binds a control to a form's value and error. */
export function useField<Value, Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): Field<Value> {
  const { control, shownFields, subscribe, getFieldState } = form;
  const { field } = useController({ control, name });
  // The controller's own `fieldState` would redraw every field whenever a line is added.
  const watchError = useCallback(
    (callback: () => void) =>
      subscribe({ name, exact: true, formState: { errors: true }, callback }),
    [subscribe, name],
  );
  const error = useSyncExternalStore(watchError, () => getFieldState(name).error?.message);
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value ?? null,
    onChange: field.onChange,
    error,
    focusTarget: field.ref,
  };
}
