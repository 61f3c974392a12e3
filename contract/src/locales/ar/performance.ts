import type { ArabicFor } from '../../core/languages';
import type { performance as english } from '../en/performance';

export const performance: ArabicFor<typeof english> = {};
