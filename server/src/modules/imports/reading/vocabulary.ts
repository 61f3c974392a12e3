// What people call things in their spreadsheets, besides the words that our own exports use.
import { LANGUAGES, translate, type MessageKey } from '@stewardry/contract';
import { IMPORTS, type ImportField, type ImportKind } from '@stewardry/contract/imports';
import type { Word } from '../columns';
import { plainName, type Vocabulary } from './header';

const ACCOUNT_CODE =
  'account code|account number|account no|acct no|acct code|gl code|gl account|nominal code|رمز الحساب|رقم الحساب|كود الحساب';
const ACCOUNT = `${ACCOUNT_CODE}|code|رمز|كود|account|acct|حساب`;
const DEPARTMENT =
  'department name|dept|cost centre|cost center|division|department id|إدارة|مركز التكلفة';
const ARCHIVED = 'is archived|inactive|is inactive|discontinued|مؤرشفة|غير نشط';
const SKU =
  'item code|item sku|item number|item no|product code|stock code|part number|part no|article number|code|رقم الصنف|كود الصنف|رمز|كود';

const COLUMN_NAMES: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  accounts: {
    code: `${ACCOUNT_CODE}|number|no|كود|رقم`,
    name: 'account name|account title|title|account|description|اسم الحساب|حساب',
    type: 'account type|class|category|root type|نوع الحساب|تصنيف',
    parent:
      'parent|parent account|parent account code|parent account number|parent number|parent id|sub-account of|الحساب الأب|الحساب الرئيسي',
    heading: 'is header|header|is heading|is group|placeholder|رئيسي',
    archived: ARCHIVED,
  },
  journal: {
    entry:
      'entry number|entry no|entry id|journal number|journal no|transaction id|transaction no|trans no|txnidx|voucher no|voucher|رقم القيد|رقم السند',
    date: 'entry date|posting date|transaction date|journal date|تاريخ القيد',
    reference: 'ref|ref no|reference number|document|رقم المرجع',
    account: ACCOUNT,
    debit: 'debits|debit amount|dr|المبلغ المدين',
    credit: 'credits|credit amount|cr|المبلغ الدائن',
    memo: 'description|narration|details|particulars|note|notes|comment|بيان|وصف|شرح|ملاحظات',
    department: DEPARTMENT,
    supplier: 'supplier name|vendor|vendor name|payee|اسم المورد',
    signedAmount: 'amount|debit minus credit|مبلغ',
    status: 'entry status|حالة القيد',
  },
  budget: {
    fiscalYear: 'year|fy|financial year|budget year|سنة|عام|العام المالي',
    account: ACCOUNT,
    department: DEPARTMENT,
    amount: 'budget|budget amount|budgeted|annual budget|allocation|موازنة|ميزانية|اعتماد',
  },
  items: {
    sku: SKU,
    name: 'item name|product name|item|product|description|اسم الصنف|صنف|وصف',
    unit: 'uom|unit of measure|units|وحدة القياس',
    barcode: 'ean|ean13|upc|gtin|isbn|باركود|رمز شريطي',
    reorderLevel:
      'reorder point|reorder at|reorder|minimum stock|min stock|minimum|min|حد الطلب|الحد الأدنى',
    lastPrice:
      'last purchase price|purchase price|unit cost|cost|unit price|price|سعر الشراء|تكلفة|سعر',
    service: 'is service|صنف خدمي',
    archived: ARCHIVED,
  },
  stock: {
    sku: `${SKU}|item|صنف`,
    warehouse: 'warehouse name|store|storeroom|location|مخزن|مستودع',
    qty: 'qty|on hand|quantity on hand|qty on hand|opening stock|opening quantity|opening qty|stock|count|balance|رصيد|الرصيد الافتتاحي|المتوفر',
  },
  suppliers: {
    name: 'supplier name|vendor name|company name|supplier|vendor|company|اسم المورد|مورد|شركة',
    taxNumber: 'tax no|tax id|vat number|vat no|vat id|vat|tin|ein|رقم التسجيل الضريبي',
    phone: 'phone number|telephone|tel|mobile|رقم الهاتف|جوال',
    email: 'email address|mail|بريد',
    contactName: 'contact|contact person|مسؤول',
    address: 'postal address|street address|عنوان المورد',
    paymentTermsDays: 'payment terms days|terms|مدة السداد',
    archived: ARCHIVED,
  },
  employees: {
    number:
      'employee number|employee no|employee id|emp no|emp id|staff number|staff no|staff id|code|id|no|رقم الموظف|الرقم الوظيفي',
    fullName: 'employee name|name|employee|اسم الموظف|اسم',
    department: DEPARTMENT,
    jobTitle: 'position|designation|job|title|وظيفة',
    hireDate:
      'date of hire|date hired|hired|start date|joining date|date of joining|تاريخ التوظيف|تاريخ المباشرة',
    monthlySalary: 'salary|monthly pay|basic salary|راتب',
    status: 'employment status|حالة الموظف',
    statusDate: 'termination date|end date|تاريخ انتهاء الخدمة',
    leaveAllowance: 'annual leave|leave days|رصيد الإجازات',
  },
};

type Choices = Partial<Record<Word, string>>;

const YES_OR_NO: Choices = { yes: 'y|true|t|1|x|صح', no: 'n|false|f|0|خطأ' };

const CHOICES: { [Kind in ImportKind]?: Partial<Record<ImportField, Choices>> } = {
  accounts: {
    type: {
      asset:
        'assets|bank|cash|accounts receivable|inventory|current asset|current assets|fixed asset|fixed assets|other current asset|other asset|أصول|موجودات',
      liability:
        'liabilities|accounts payable|credit card|current liability|current liabilities|other current liability|long-term liability|التزامات|خصوم|مطلوبات',
      equity: 'net assets|capital|fund balance|funds|reserves|صافي الأصول|رأس المال',
      income: 'revenue|revenues|sales|other income|إيرادات|دخل',
      expense:
        'expenses|expenditure|cost|costs|cost of goods sold|direct costs|overhead|other expense|مصروفات|مصاريف|نفقات',
    },
    heading: YES_OR_NO,
    archived: YES_OR_NO,
  },
  journal: { status: { posted: 'approved|cleared', reversed: 'معكوسة', draft: 'unposted' } },
  items: { service: YES_OR_NO, archived: YES_OR_NO },
  suppliers: { archived: YES_OR_NO },
  employees: {
    status: {
      active: 'employed|current|على رأس العمل',
      suspended: 'معلق',
      terminated: 'left|resigned|former|مستقيل',
    },
  },
};

function namesFor(ownName: MessageKey, otherNames = ''): string[] {
  const own = LANGUAGES.map((language) => translate(language, ownName));
  return [...own, ...otherNames.split('|')].map(plainName);
}

export function vocabularyOf(kind: ImportKind): Vocabulary {
  const names: Partial<Record<ImportField, string>> = COLUMN_NAMES[kind];
  return Object.fromEntries(
    IMPORTS[kind].fields.map((field) => [field, namesFor(`imports.column.${field}`, names[field])]),
  );
}

/** A field's values, by each of their plain names. */
export function choicesOf(kind: ImportKind, field: ImportField): Map<string, Word> {
  const choices = Object.entries(CHOICES[kind]?.[field] ?? {}) as [Word, string][];
  return new Map(
    choices.flatMap(([word, others]) =>
      namesFor(`imports.word.${word}`, others).map((name): [string, Word] => [name, word]),
    ),
  );
}
