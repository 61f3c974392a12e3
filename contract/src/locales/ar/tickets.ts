import type { ArabicFor } from '../../core/languages';
import type { tickets as english } from '../en/tickets';

export const tickets: ArabicFor<typeof english> = {};
