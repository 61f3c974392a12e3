import type { ArabicFor } from '@stewardry/contract';
import type { payables as english } from '../en/payables';

export const payables: ArabicFor<typeof english> = {};
