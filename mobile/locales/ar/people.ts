import type { ArabicFor } from '@stewardry/contract';
import type { people as english } from '../en/people';

export const people: ArabicFor<typeof english> = {};
