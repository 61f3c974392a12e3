import { decimal, fiscalYearOf, fiscalYearRange, plusDays } from '@stewardry/contract';
import { accountsApi } from '@stewardry/contract/books';
import { budgetApi } from '@stewardry/contract/budget';
import { FISCAL_START_MONTH, type College } from './college';
import type { DepartmentName } from './logins';

const LINES: [code: string, amount: number, department?: DepartmentName][] = [
  ['4010', 1_180_000],
  ['4100', 120_000],
  ['5010', 965_000],
  ['5020', 78_000],
  ['5210', 24_000, 'Science'],
  ['5220', 16_000, 'Library'],
  ['5230', 14_000, 'Administration'],
  ['5230', 3000, 'Science'],
  ['5240', 22_000, 'Computing'],
  ['5250', 15_000, 'Facilities'],
  ['5260', 15_000, 'Catering'],
  ['5300', 20_000, 'Facilities'],
  ['5400', 42_000],
  ['5500', 22_000],
  ['5600', 8_000],
];

/** Today these are cut to a share of what they have spent, so that one warns and one is over. */
const CUTS: Record<string, number> = { '5300': 0.93, '5400': 1.06 };

export async function addBudget({ as, departmentIds, today, on }: College): Promise<void> {
  const year = fiscalYearOf(today, FISCAL_START_MONTH);
  const { items: accounts } = await as.budget(accountsApi.list, { query: { limit: 200 } });
  for (const [code, amount, department] of LINES) {
    const accountId = accounts.find((account) => account.code === code)?.id ?? code;
    const departmentId = department && departmentIds[department];
    await as.budget(budgetApi.create, {
      body: { fiscalYear: year - 1, accountId, departmentId, amount },
    });
  }
  on(plusDays(fiscalYearRange(year, FISCAL_START_MONTH).from, -20), () =>
    as.budget(budgetApi.copy, { body: { fiscalYear: year, percentChange: 5 } }),
  );
  on(today, async () => {
    for (const { id, accountCode, used } of (await as.budget(budgetApi.year)).lines) {
      const share = CUTS[accountCode];
      if (share === undefined || decimal(used).lte(0)) continue;
      const amount = decimal(used).times(share).round(-1).toFixed();
      await as.budget(budgetApi.update, {
        params: { id },
        body: { amount, note: 'Moved to the roof fund' },
      });
    }
  });
}
