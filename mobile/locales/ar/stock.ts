import type { ArabicFor } from '@stewardry/contract';
import type { stock as english } from '../en/stock';

export const stock: ArabicFor<typeof english> = {};
