import type { ArabicFor } from '../../core/languages';
import type { identity as english } from '../en/identity';

export const identity: ArabicFor<typeof english> = {
  emailTaken: 'لهذا البريد حساب بالفعل. سجّل الدخول.',
  invitedOnly: 'إنشاء الحسابات هنا بالدعوة فقط. اطلب من المسؤول دعوة هذا البريد.',
  wrongPassword: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
  wrongCurrentPassword: 'هذه ليست كلمة مرورك الحالية.',
  notACode: 'أدخل أرقام الرمز الستة.',
  wrongCode: 'الرمز غير صحيح أو لم يعد صالحًا. تحقق منه أو اطلب رمزًا جديدًا.',
  notAPhone: 'أدخل الرقم مع رمز الدولة، مثل \u2066+966 50 123 4567\u2069.',
  noSms: 'هذا الخادم لا يرسل رسائل نصية. استخدم البريد الإلكتروني.',
  confirmEmailFirst: 'أكّد بريدك الإلكتروني أولًا.',
  alreadyConfirmed: 'بريدك مؤكَّد بالفعل.',
  waitMinutes: 'محاولات كثيرة. أعد المحاولة بعد {{minutes}} د.',
  waitHours: 'محاولات كثيرة. أعد المحاولة بعد {{hours}} س.',
  mailCapReached: 'بلغت الحد اليومي لرسائل البريد ({{limit}}). أعد المحاولة غدًا.',
  'code.signIn': 'رمز تسجيل الدخول إلى Stewardry',
  'code.reset': 'رمز اختيار كلمة مرور جديدة في Stewardry',
  'code.confirmEmail': 'رمز تأكيد بريدك في Stewardry',
  'code.confirmPhone': 'رمز تأكيد رقمك في Stewardry',
  'code.life': 'أدخل هذا الرمز في Stewardry. يصلح لمرة واحدة خلال {{minutes}} دقائق.',
  'code.warning': 'لا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.',
  'passwordChanged.subject': 'تغيّرت كلمة مرورك في Stewardry',
  'passwordChanged.body':
    'سُجّل خروجك من أجهزتك الأخرى. إن لم تكن أنت من غيّرها فاختر كلمة مرور جديدة الآن.',
  'passwordChanged.action': 'اختيار كلمة مرور جديدة',
  'phoneAdded.subject': 'أُضيف رقم هاتف إلى حسابك في Stewardry',
  'phoneAdded.body':
    'يمكن الآن إرسال رموز الدخول إلى الرقم المنتهي بـ {{ending}}. إن لم تكن أنت من أضافه فاحذفه وغيّر كلمة مرورك.',
  'phoneAdded.action': 'فتح الإعدادات',
};
