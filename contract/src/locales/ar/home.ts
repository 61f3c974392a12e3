import type { ArabicFor } from '../../core/languages';
import type { home as english } from '../en/home';

export const home: ArabicFor<typeof english> = {};
