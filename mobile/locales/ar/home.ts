import type { ArabicFor } from '@stewardry/contract';
import type { home as english } from '../en/home';

export const home: ArabicFor<typeof english> = {};
