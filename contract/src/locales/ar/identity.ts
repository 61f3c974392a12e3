import type { ArabicFor } from '../../core/languages';
import type { identity as english } from '../en/identity';

export const identity: ArabicFor<typeof english> = {
  emailTaken: 'لهذا البريد حساب بالفعل. سجّل الدخول.',
  wrongPassword: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
};
