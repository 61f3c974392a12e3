import type { ArabicFor } from '../../core/languages';
import type { books as english } from '../en/books';

export const books: ArabicFor<typeof english> = {};
