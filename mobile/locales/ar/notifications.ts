import type { ArabicFor } from '@stewardry/contract';
import type { notifications as english } from '../en/notifications';

export const notifications: ArabicFor<typeof english> = {};
