import type { ArabicFor } from '../../core/languages';
import type { home as english } from '../en/home';

export const home: ArabicFor<typeof english> = {
  unbalanced: 'سطور القيد {{number}} لا تساوي إجماليه.',
  numberGap: 'في السنة المالية {{fiscalYear}} آخر رقم هو {{issued}}، لكن عدد القيود {{entries}}.',
  wrongTotal:
    '{{code}} {{name}}، {{month, month}}: الإجمالي {{kept, money}}، ومجموع سطوره {{computed, money}}.',
  wrongOwed: '{{number}}: المستحق {{kept, money}}، ومجموع قيوده {{computed, money}}.',
  wrongStock: '{{sku}} {{name}}: الرصيد {{kept, quantity}}، ومجموع حركاته {{computed, quantity}}.',
  wrongLevel:
    '{{sku}} {{name}} في {{warehouseName}}: الرصيد {{kept, quantity}}، ومجموع حركاته {{computed, quantity}}.',
  wrongUse:
    'استهلاك المخزون في {{month, month}}: الإجمالي {{kept, money}}، ومجموع حركات الصرف {{computed, money}}.',
  'check.scope': 'القيود: {{entries, quantity}} · السطور: {{lines, quantity}}',
  'check.test': 'الفحص',
  'check.result': 'النتيجة',
  'check.checkedAt': 'وقت الفحص (UTC)',
  'check.agrees': 'مطابق',
  'check.title': 'فحص الدفاتر',
  'check.entries': 'مدين كل قيد يساوي دائنه',
  'check.numbers': 'أرقام القيود متسلسلة بلا فجوات',
  'check.totals': 'إجماليات الحسابات تساوي سطورها',
  'check.owed': 'المستحق على كل أمر شراء يساوي قيوده',
  'check.stock': 'رصيد المخزون يساوي حركاته',
};
