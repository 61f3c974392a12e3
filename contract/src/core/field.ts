// Schemas for what people and programs send. They refuse whatever PostgreSQL could not store.
import * as z from 'zod';
import { decimal, PRICE_PLACES, QUANTITY_PLACES } from './decimal';
import { currentMinorUnit } from './minor-unit';
import { problem } from './validation';

const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/u;
const PLAIN_DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;

export const id = z.guid('common.notAnId').toLowerCase();

export const version = z.int().min(1).max(2_000_000_000);

/** Kept exactly as typed, spaces included. */
export function exactText(maxLength: number): z.ZodString {
  return z
    .string('common.notText')
    .max(maxLength)
    .refine((value) => !NUL_OR_LONE_SURROGATE.test(value), problem('common.badCharacter'));
}

/** Trimmed, and not empty. */
export function text(maxLength = 200): z.ZodString {
  return exactText(maxLength).trim().min(1);
}

type Blankable<Schema extends z.ZodType> = z.ZodOptional<
  z.ZodType<z.output<Schema> | null, z.input<Schema> | null>
>;

/** May be left out. Null and blank text both mean "none", and clear the value in a PATCH. */
export function optional<Schema extends z.ZodType>(schema: Schema): Blankable<Schema> {
  const blankToNull = (value: unknown): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).optional() as unknown as Blankable<Schema>;
}

export const email = text(254).toLowerCase().pipe(z.email('common.notAnEmail'));

export const day = z.iso
  .date({ error: 'common.notADay', abort: true })
  .refine((value) => value >= '1900-01-01' && value < '2200-01-01', {
    ...problem('common.dayOutOfRange'),
    abort: true,
  });

/** To the minute. Programs often write `08:30:00`. */
export const time = z
  .string('common.notATime')
  .overwrite((value) => value.replace(/^(\d\d:\d\d):00$/, '$1'))
  .pipe(z.iso.time({ precision: -1, error: 'common.notATime' }));

/** A whole number, which may come as text in a query or a form. */
export function integer(min: number, max: number): z.ZodType<number, number | string> {
  const digits = z.string().regex(/^-?\d{1,15}$/, 'common.notAWholeNumber');
  return z
    .union([z.number(), digits], 'common.notAWholeNumber')
    .transform(Number)
    .pipe(z.int('common.notAWholeNumber').min(min).max(max));
}

export const fiscalYear = integer(1900, 2198);

/** A yes or no in a query. */
export const flag: z.ZodType<boolean, boolean | string> = z.union([z.boolean(), z.stringbool()]);

type Sign = 'positive' | 'nonNegative' | 'nonZero' | 'any';
export type DecimalSchema = z.ZodType<string, string | number>;

/** An exact decimal, given as text or a number, as plain text. Extra places are refused. */
export function exactDecimal(sign: Sign, wholeDigits: number, places: () => number): DecimalSchema {
  const limit = decimal(10).pow(wholeDigits);
  return z.union([z.string().trim(), z.number()], 'common.notANumber').transform((given, ctx) => {
    const refuse = (...reason: Parameters<typeof problem>): never => {
      ctx.addIssue(problem(...reason));
      return z.NEVER;
    };
    if (given === '') return refuse('common.required');
    if (typeof given === 'string' && !PLAIN_DECIMAL.test(given)) return refuse('common.notANumber');
    const value = decimal(given);
    if (sign === 'positive' && value.lte(0)) return refuse('common.notPositive');
    if (sign === 'nonNegative' && value.lt(0)) return refuse('common.negative');
    if (sign === 'nonZero' && value.eq(0)) return refuse('common.zero');
    if (value.abs().gte(limit)) {
      return refuse('common.tooManyDigits', { params: { limit: wholeDigits } });
    }
    if (value.round(places()).eq(value)) return value.toFixed();
    if (places() === 0) return refuse('common.notAWholeNumber');
    return refuse('common.tooManyPlaces', { params: { limit: places() } });
  });
}

/** Has at most the places of the institution's currency. */
export function money(sign: Sign = 'positive'): DecimalSchema {
  return exactDecimal(sign, 15, currentMinorUnit);
}

export function quantity(sign: Sign = 'positive'): DecimalSchema {
  return exactDecimal(sign, 9, () => QUANTITY_PLACES);
}

export function price(sign: Sign = 'nonNegative'): DecimalSchema {
  return exactDecimal(sign, 12, () => PRICE_PLACES);
}

type ChangesTo<Shape extends z.ZodRawShape> = z.ZodObject<
  { [Key in keyof Shape]: z.ZodOptional<Shape[Key]> } & { version: z.ZodOptional<typeof version> }
>;

/** The body of a PATCH. Give it a schema without defaults, which would overwrite stored values. */
export function changesTo<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
): ChangesTo<Shape> {
  const changes = z.object(schema.shape).partial().extend({ version: version.optional() });
  return changes as unknown as ChangesTo<Shape>;
}
