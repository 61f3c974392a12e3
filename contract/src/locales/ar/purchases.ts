import type { ArabicFor } from '../../core/languages';
import type { purchases as english } from '../en/purchases';

export const purchases: ArabicFor<typeof english> = {};
