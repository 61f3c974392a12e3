import type { ArabicFor } from '../../core/languages';
import type { barcodes as english } from '../en/barcodes';

export const barcodes: ArabicFor<typeof english> = {};
