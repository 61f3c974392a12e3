import * as z from 'zod';
import { field, toLatinDigits } from '../core';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

export const personName = field.optional(field.text(120));

export const typedPassword = field.exactText(200).min(1);

export const newPassword = field.exactText(200).min(8);

function withoutSeparators(typed: string): string {
  return toLatinDigits(typed).replace(/[\s().-]/g, '');
}

export const oneTimeCode = field
  .text(40)
  .overwrite(withoutSeparators)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'identity.notACode');

/** In international form, such as +447700900123. */
export const phoneNumber = field
  .text(40)
  .overwrite((typed) => withoutSeparators(typed).replace(/^00/, '+'))
  .regex(/^\+[1-9]\d{6,14}$/, 'identity.notAPhone');

export const codeRequest = z.object({
  email: field.email,
  /** `sms` sends the code to the account's confirmed phone. */
  channel: z.enum(['email', 'sms']).optional(),
});
export type CodeRequest = z.output<typeof codeRequest>;
