import type { ArabicFor } from '@stewardry/contract';
import type { barcodes as english } from '../en/barcodes';

export const barcodes: ArabicFor<typeof english> = {};
