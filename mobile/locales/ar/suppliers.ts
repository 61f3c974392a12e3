import type { ArabicFor } from '@stewardry/contract';
import type { suppliers as english } from '../en/suppliers';

export const suppliers: ArabicFor<typeof english> = {};
