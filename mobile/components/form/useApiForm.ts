import { toNestErrors } from '@hookform/resolvers';
import {
  check,
  minorUnitOf,
  problemText,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
} from '@stewardry/contract';
import { use, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { describeFailure, useAction, type ActionOptions } from '@/api';
import { OrgContext } from '@/hooks';
import { useLanguage } from '@/stores/preferences';

/** The name of an error that no field on screen shows. */
export const UNPLACED = 'unplaced';

interface ApiFormOptions<E extends Endpoint, Values> extends ActionOptions<E> {
  /** Named like the body's fields. Blank is `''` for text and `null` for all else. */
  defaults: Values;
  params?: Partial<ParamsOf<E>>;
  /** Of the record being edited. */
  version?: number;
  /** Where the form's rules aren't the endpoint's body. */
  schema?: z.ZodType;
  /** Where the body isn't the values as they stand. */
  toBody?: (values: Values) => unknown;
  /** A last question, once the input is valid. */
  confirm?: (values: Values) => boolean | Promise<boolean>;
}

export interface ApiForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setValue' | 'setFocus' | 'reset' | 'subscribe' | 'getFieldState'
> {
  submit: () => void;
  pending: boolean;
  /** A fault that belongs to no field on screen. */
  problem: string | undefined;
  /** The fields on screen, which show their own errors. */
  shownFields: Set<string>;
  /** Whether what stands in the form is what was last saved. */
  isSaved: () => boolean;
}

/** A form for an endpoint: checked by the contract's schema, sent once, with errors beside their fields. */
export function useApiForm<E extends Endpoint, Values extends FieldValues>(
  endpoint: E,
  options: ApiFormOptions<E, Values>,
): ApiForm<Values> {
  const { defaults, params, schema = endpoint.body, toBody, confirm } = options;
  const language = useLanguage();
  const currency = use(OrgContext)?.currency;
  const [problem, setProblem] = useState<string>();
  const [shownFields] = useState(() => new Set<string>());
  // The version that the user started from, even if a newer one is read meanwhile.
  const [version, setVersion] = useState(options.version);
  const savedValues = useRef<string>(undefined);
  const bodyOf = (values: Values): unknown => (toBody ? toBody(values) : values);

  const resolver: Resolver<Values> = (values, _context, resolverOptions) => {
    const result =
      schema && check(schema, bodyOf(values), currency ? minorUnitOf(currency) : undefined);
    const problems = result && !result.ok ? result.problems : [];
    const unplaced = problems.find(({ field }) => !shownFields.has(field));
    setProblem(unplaced && problemText(language, unplaced));
    if (problems.length === 0) return { values, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const found of problems) {
      const name = shownFields.has(found.field) ? found.field : UNPLACED;
      errors[name] = errors[name] ?? { type: found.key, message: problemText(language, found) };
    }
    return { values: {}, errors: toNestErrors(errors, resolverOptions) };
  };
  const form = useForm<Values>({ defaultValues: defaults as DefaultValues<Values>, resolver });

  const action = useAction(endpoint, {
    savedMessage: options.savedMessage,
    onSaved(reply) {
      savedValues.current = JSON.stringify(form.getValues());
      form.reset(form.getValues(), { keepValues: true });
      if (version !== undefined) setVersion((reply as { version?: number }).version);
      options.onSaved?.(reply);
    },
    onRefused(refusal) {
      if (options.onRefused?.(refusal)) return true;
      const field = refusal.reply?.field;
      const message = describeFailure(refusal);
      if (field === undefined) return false;
      if (shownFields.has(field))
        form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
      else setProblem(message);
      return true;
    },
  });

  function send(values: Values): void {
    const sent = JSON.stringify(values);
    const body = { ...(bodyOf(values) as object), ...(version !== undefined && { version }) };
    // Sending the old values again would lose what was typed since.
    const retry = (): void => (JSON.stringify(form.getValues()) === sent ? send(values) : submit());
    action.run({ params: params as ParamsOf<E>, body: body as BodyOf<E> }, retry);
  }

  function submit(): void {
    void form.handleSubmit(async (values) => {
      if (!action.pending && (!confirm || (await confirm(values)))) send(values);
    })();
  }

  const { control, getValues, setValue, setFocus, reset, subscribe, getFieldState } = form;
  return {
    ...{ control, getValues, setValue, setFocus, reset, subscribe, getFieldState },
    ...{ problem, shownFields, submit },
    pending: action.pending,
    isSaved: () => savedValues.current === JSON.stringify(getValues()),
  };
}
