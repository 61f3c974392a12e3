import type { ArabicFor } from '../../core/languages';
import type { people as english } from '../en/people';

export const people: ArabicFor<typeof english> = {};
