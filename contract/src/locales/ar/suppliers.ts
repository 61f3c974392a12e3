import type { ArabicFor } from '../../core/languages';
import type { suppliers as english } from '../en/suppliers';

export const suppliers: ArabicFor<typeof english> = {};
