import { translate, type MessageKey } from '@stewardry/contract';
import { ACCOUNT_TYPES, type AccountType } from '@stewardry/contract/books';
import { logActivity } from '#modules/institution';
import { conflict, type OrgContext } from '#platform';
import { allAccounts } from './accounts';
import { saveAccountsByCode } from './change-accounts';
import { choosePayablesAccount } from './payables-account';
import { holdBooksAlone } from './settings';

const PAYABLES_CODE = '2010';

const STARTER_CHART: Record<AccountType, [code: string, name: MessageKey, parentCode?: string][]> =
  {
    asset: [
      ['1000', 'books.chart.cashAndBank'],
      ['1010', 'books.chart.bank', '1000'],
      ['1020', 'books.chart.pettyCash', '1000'],
      ['1100', 'books.chart.receivables'],
      ['1110', 'books.chart.feesReceivable', '1100'],
      ['1120', 'books.chart.prepaid', '1100'],
      ['1500', 'books.chart.fixedAssets'],
      ['1510', 'books.chart.buildings', '1500'],
      ['1520', 'books.chart.furniture', '1500'],
      ['1590', 'books.chart.accumulatedDepreciation', '1500'],
    ],
    liability: [
      ['2000', 'books.chart.currentLiabilities'],
      [PAYABLES_CODE, 'books.chart.payables', '2000'],
      ['2020', 'books.chart.payrollOwed', '2000'],
      ['2030', 'books.chart.feesInAdvance', '2000'],
      ['2500', 'books.chart.loans'],
    ],
    equity: [
      ['3000', 'books.chart.funds'],
      ['3010', 'books.chart.generalFund', '3000'],
      ['3020', 'books.chart.restrictedFunds', '3000'],
    ],
    income: [
      ['4000', 'books.chart.fees'],
      ['4010', 'books.chart.tuition', '4000'],
      ['4020', 'books.chart.serviceFees', '4000'],
      ['4100', 'books.chart.grants'],
      ['4200', 'books.chart.donations'],
      ['4900', 'books.chart.otherIncome'],
    ],
    expense: [
      ['5000', 'books.chart.staff'],
      ['5010', 'books.chart.salaries', '5000'],
      ['5020', 'books.chart.benefits', '5000'],
      ['5030', 'books.chart.training', '5000'],
      ['5200', 'books.chart.supplies'],
      ['5210', 'books.chart.labSupplies', '5200'],
      ['5220', 'books.chart.books', '5200'],
      ['5230', 'books.chart.officeSupplies', '5200'],
      ['5240', 'books.chart.itEquipment', '5200'],
      ['5250', 'books.chart.cleaningSupplies', '5200'],
      ['5260', 'books.chart.catering', '5200'],
      ['5300', 'books.chart.repairs'],
      ['5400', 'books.chart.utilities'],
      ['5500', 'books.chart.rent'],
      ['5600', 'books.chart.insurance'],
      ['5700', 'books.chart.bankCharges'],
      ['5800', 'books.chart.depreciation'],
      ['5900', 'books.chart.otherExpenses'],
    ],
  };

/** Names the accounts in the caller's language. */
export async function addStarterChart(ctx: OrgContext): Promise<{ created: number }> {
  await holdBooksAlone(ctx);
  if ((await allAccounts(ctx)).length > 0) throw conflict('books.chartNotEmpty');
  const accounts = ACCOUNT_TYPES.flatMap((type) =>
    STARTER_CHART[type].map(([code, name, parentCode]) => ({
      code,
      name: translate(ctx.language, name),
      type,
      parentCode,
    })),
  );
  const { created } = await saveAccountsByCode(ctx, accounts);
  await logActivity(ctx, 'books.log.starterChart', { link: '/accounts' });
  const payables = await ctx.db
    .selectFrom('accounts')
    .select('id')
    .where('orgId', '=', ctx.org.id)
    .where('codeKey', '=', PAYABLES_CODE)
    .executeTakeFirstOrThrow();
  await choosePayablesAccount(ctx, payables.id);
  return { created };
}
