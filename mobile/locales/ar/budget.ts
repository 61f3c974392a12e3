import type { ArabicFor } from '@stewardry/contract';
import type { budget as english } from '../en/budget';

export const budget: ArabicFor<typeof english> = {};
