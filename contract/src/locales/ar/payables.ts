import type { ArabicFor } from '../../core/languages';
import type { payables as english } from '../en/payables';

export const payables: ArabicFor<typeof english> = {};
