import type { ArabicFor } from '@stewardry/contract';
import type { identity as english } from '../en/identity';

export const identity: ArabicFor<typeof english> = {
  tagline: 'الدفاتر والمستودعات والأفراد في مكان واحد',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  yourName: 'اسمك',
  passwordHint: '8 أحرف على الأقل.',
  signIn: 'تسجيل الدخول',
  signOut: 'تسجيل الخروج',
  signUp: 'إنشاء حساب',
  newHere: 'جديد هنا؟',
  haveAccount: 'لديك حساب؟',
};
