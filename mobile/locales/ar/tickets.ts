import type { ArabicFor } from '@stewardry/contract';
import type { tickets as english } from '../en/tickets';

export const tickets: ArabicFor<typeof english> = {};
