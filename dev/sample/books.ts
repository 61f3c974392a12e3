import {
  formatDay,
  monthEnd,
  monthStart,
  plusDays,
  plusMonths,
  sum,
  type Day,
} from '@stewardry/contract';
import { accountsApi, booksApi, journalApi, sideFor, type Entry } from '@stewardry/contract/books';
import { seededRandom, type Random } from '../random';
import type { College } from './college';
import type { DepartmentName } from './logins';

/** A debit above 0, a credit below. */
type Line = [code: string, amount: number, memo?: string, department?: DepartmentName];

interface Voucher {
  reference: string;
  lines: Line[];
  /** The account that takes the other side: the bank, unless named. */
  against?: string;
}

const BANK = '1010';
const PETTY_CASH = '1020';
const OPENING_BALANCES = {
  [BANK]: 214_380.55,
  [PETTY_CASH]: 600,
  1510: 1_250_000,
  1520: 186_400,
  1590: -312_000,
  2500: 420_000,
};
const PAYROLL: Record<DepartmentName, number> = {
  Administration: 21_400,
  Science: 24_800,
  Library: 7_900,
  Facilities: 9_600,
  Computing: 13_200,
  Catering: 7_100,
};
const DEDUCTIONS = 15_960;
const TERM_STARTS = [9, 1, 4];
const GRANT_MONTHS = [10, 1, 4, 7];

/** What the finance office posts in a month, by the day of the month. */
function vouchersOf(month: Day, random: Random): [number, Voucher][] {
  const about = (amount: number): number => random.between(amount * 88, amount * 112) / 100;
  const monthNumber = Number(month.slice(5, 7));
  const name = formatDay(month, 'en', 'MMMM');
  const vouchers: [number, Voucher][] = [];
  const on = (day: number, reference: string, lines: Line[], against?: string): void =>
    void vouchers.push([day, { reference, lines, against }]);

  on(2, `Sports ground rent, ${name}`, [['5500', 1_850, undefined, 'Facilities']]);
  on(6, `Utility bills, ${name}`, [
    ['5400', about(2_050), 'Electricity', 'Facilities'],
    ['5400', about(610), 'Water', 'Facilities'],
    ['5400', 640, 'Internet and telephones', 'Facilities'],
  ]);
  const repair = random.pick([
    'Boiler service',
    'Roof repair, east wing',
    'Lift inspection',
    'Fume cupboard repair',
  ]);
  on(12, repair, [['5300', about(1_500), undefined, 'Facilities']]);
  on(15, `Building loan, ${name}`, [
    ['2500', 2_500, 'Principal'],
    ['5700', about(1_380), 'Interest'],
  ]);
  on(18, 'Evening courses and hall hire', [
    ['4020', -about(4_200), 'Evening courses', 'Computing'],
    ['4900', -about(950), 'Hall hire', 'Facilities'],
  ]);
  const [fares, postage] = [about(190), about(70)];
  const receipts: Line[] = [
    ['5030', fares, 'Fares', 'Administration'],
    ['5900', postage, 'Postage', 'Administration'],
  ];
  on(21, `Petty cash receipts, ${name}`, receipts, PETTY_CASH);
  on(22, 'Petty cash topped up', [[PETTY_CASH, sum([fares, postage]).toNumber()]]);
  on(25, `Payroll, ${name}`, [
    ...Object.entries(PAYROLL).map(([team, pay]): Line => [
      '5010',
      pay,
      'Gross pay',
      team as DepartmentName,
    ]),
    ['2020', -DEDUCTIONS, 'Tax and pension withheld'],
  ]);
  on(28, `Tax and pensions, ${name}`, [
    ['2020', DEDUCTIONS, 'Withheld from pay'],
    ['5020', 6_720, "Employer's share", 'Administration'],
  ]);
  on(28, `Depreciation, ${name}`, [['5800', 3_600]], '1590');

  if (TERM_STARTS.includes(monthNumber)) {
    const billed = random.between(412, 428) * 1_000;
    on(1, `Tuition billed, ${name} term`, [['4010', -billed]], '1110');
    on(4, 'Tuition received, first week', [['1110', -290_000]]);
    on(19, 'Tuition received, late payers', [['1110', 294_500 - billed]]);
  }
  if (GRANT_MONTHS.includes(monthNumber)) {
    on(5, 'Education authority grant', [['4100', -45_000, 'Quarterly instalment']]);
    on(9, 'Buildings and liability insurance', [['5600', 4_150, undefined, 'Administration']]);
  }
  if (random.chance(0.4)) {
    on(14, 'Gift from the alumni association', [
      ['4200', -random.between(4, 30) * 250, undefined, 'Library'],
    ]);
  }
  return vouchers;
}

export async function addBooks({ as, departmentIds, firstDay, today, on }: College): Promise<void> {
  await as.finance(accountsApi.addStarterChart);
  const { accounts } = await as.finance(accountsApi.chart);
  const idOf = (code: string): string =>
    accounts.find((account) => account.code === code)?.id ?? '';

  function save(
    date: Day,
    voucher: Voucher,
    status: 'draft' | 'posted' = 'posted',
  ): Promise<Entry> {
    const { reference, against = BANK } = voucher;
    const otherSide: Line = [against, -sum(voucher.lines.map(([, amount]) => amount)).toNumber()];
    const lines = [...voucher.lines, otherSide]
      .sort(([, first], [, second]) => Math.sign(second) - Math.sign(first))
      .map(([code, amount, memo, department]) => ({
        accountId: idOf(code),
        ...sideFor(amount),
        memo,
        departmentId: department && departmentIds[department],
      }));
    return as.finance(journalApi.create, { body: { date, reference, status, lines } });
  }

  on(firstDay, () => {
    const balances = Object.entries(OPENING_BALANCES).map(([code, amount]) => ({
      accountId: idOf(code),
      amount,
    }));
    const body = { date: firstDay, balances, equityAccountId: idOf('3010') };
    return as.finance(journalApi.postOpeningBalances, { body });
  });

  const random = seededRandom('books');
  for (let month = firstDay; month <= today; month = plusMonths(month, 1)) {
    for (const [dayOfMonth, voucher] of vouchersOf(month, random)) {
      const day = plusDays(month, dayOfMonth - 1);
      on(day, () => save(day, voucher));
    }
  }

  const mistakeDay = plusDays(today, -4);
  on(mistakeDay, async () => {
    const course = (code: string): Voucher => ({
      reference: 'First-aid course for lab staff',
      lines: [[code, 480, 'Four places', 'Science']],
    });
    const { id } = await save(mistakeDay, course('5900'));
    await as.finance(journalApi.reverse, {
      params: { id },
      body: { reason: 'Posted to the wrong account' },
    });
    await save(mistakeDay, course('5030'));
  });

  on(today, async () => {
    await save(
      plusDays(today, -2),
      { reference: 'Bank charges, to check against the statement', lines: [['5700', 42.5]] },
      'draft',
    );
    await save(
      today,
      { reference: 'Book fair takings', lines: [['4900', -1_264.2, undefined, 'Library']] },
      'draft',
    );
    const through = monthEnd(plusMonths(monthStart(today), -3));
    await as.finance(booksApi.lock, { body: { through } });
  });
}
