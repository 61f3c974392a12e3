import type { ArabicFor } from '../../core/languages';
import type { stock as english } from '../en/stock';

export const stock: ArabicFor<typeof english> = {};
