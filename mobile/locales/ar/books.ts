import type { ArabicFor } from '@stewardry/contract';
import type { books as english } from '../en/books';

export const books: ArabicFor<typeof english> = {};
