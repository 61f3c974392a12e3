import type { ArabicFor } from '../../core/languages';
import type { budget as english } from '../en/budget';

export const budget: ArabicFor<typeof english> = {};
