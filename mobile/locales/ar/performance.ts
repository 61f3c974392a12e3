import type { ArabicFor } from '@stewardry/contract';
import type { performance as english } from '../en/performance';

export const performance: ArabicFor<typeof english> = {};
