import type { ArabicFor } from '@stewardry/contract';
import type { purchases as english } from '../en/purchases';

export const purchases: ArabicFor<typeof english> = {};
