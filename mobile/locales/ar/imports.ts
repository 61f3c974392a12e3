import type { ArabicFor } from '@stewardry/contract';
import type { imports as english } from '../en/imports';

export const imports: ArabicFor<typeof english> = {};
