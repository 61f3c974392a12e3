// Schemas for what the server replies. They give each decimal its one written form.
import * as z from 'zod';
import { decimal, fixed, priceText } from './decimal';
import { currentMinorUnit } from './minor-unit';

export const id = z.string().meta({ format: 'uuid' });
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });

const decimalText = z.string().meta({ format: 'decimal' });

/** With exactly the places of the institution's currency. */
export const money = decimalText.overwrite((value) => fixed(value, currentMinorUnit()));
export const price = decimalText.overwrite((value) => priceText(value, currentMinorUnit()));
/** Without trailing zeros. Also for percentages and scores. */
export const quantity = decimalText.overwrite((value) => decimal(value).toFixed());

export const nothing = z.object({});
