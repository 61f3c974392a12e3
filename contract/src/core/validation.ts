import type * as z from 'zod';
import type { Language } from './languages';
import { isMessageKey, translate, type MessageKey, type MessageParams } from './messages';
import { withMinorUnit } from './minor-unit';

export interface FieldProblem {
  /** A path with dots, such as `lines.0.debit`. Empty for the input as a whole. */
  field: string;
  key: MessageKey;
  params: MessageParams;
}

export type Checked<Value> =
  { ok: true; value: Value } | { ok: false; problems: [FieldProblem, ...FieldProblem[]] };

/** The options of a `refine`, or the issue for `addIssue`, that reports a translated message. */
export function problem(
  key: MessageKey,
  { path, params }: { path?: (string | number)[]; params?: MessageParams } = {},
): { code: 'custom'; message: MessageKey; path: PropertyKey[]; params?: MessageParams } {
  return { code: 'custom', message: key, path: path ?? [], params };
}

function describe(issue: z.core.$ZodIssue): [MessageKey, MessageParams?] {
  if (issue.code === 'custom' && isMessageKey(issue.message)) return [issue.message, issue.params];
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return ['common.required'];
  }
  // Before the schema's own message, which Zod also gives to its limits.
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') return ['common.tooLong', { limit }];
    return [issue.origin === 'array' ? 'common.tooMany' : 'common.tooLarge', { limit }];
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'string') return ['common.tooShort', { limit }];
    return [issue.origin === 'array' ? 'common.tooFew' : 'common.tooSmall', { limit }];
  }
  if (isMessageKey(issue.message)) return [issue.message];
  if (issue.code === 'invalid_value') {
    return ['common.notAChoice', { choices: issue.values.map(String).join(', ') }];
  }
  return ['common.invalid'];
}

/** The one check of input, for the server, forms and imports. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  minorUnit?: number,
): Checked<z.output<Schema>> {
  const result = withMinorUnit(minorUnit, () => schema.safeParse(input, { reportInput: true }));
  if (result.success) return { ok: true, value: result.data };
  const problems = result.error.issues.map((issue): FieldProblem => {
    const [key, params = {}] = describe(issue);
    return { field: issue.path.join('.'), key, params };
  });
  return { ok: false, problems: problems as [FieldProblem, ...FieldProblem[]] };
}

export function problemText(language: Language, { key, params }: FieldProblem): string {
  return translate(language, key, params);
}
