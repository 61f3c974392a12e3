import type { ArabicFor } from '../../core/languages';
import type { imports as english } from '../en/imports';

export const imports: ArabicFor<typeof english> = {};
