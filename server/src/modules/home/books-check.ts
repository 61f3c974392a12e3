import { translate, type Say } from '@stewardry/contract';
import type { BooksCheck } from '@stewardry/contract/home';
import { checkJournal } from '#modules/books';
import { checkPayables } from '#modules/payables';
import { checkStock } from '#modules/stock';
import type { OrgContext } from '#platform';

export async function checkBooks(ctx: OrgContext): Promise<BooksCheck> {
  const [journal, stock, owed] = await Promise.all([
    checkJournal(ctx),
    checkStock(ctx),
    checkPayables(ctx),
  ]);
  const say: Say = (key, params) =>
    translate(ctx.language, key, { currency: ctx.org.currency, ...params });
  const tests: BooksCheck['tests'] = [
    {
      name: 'entries',
      findings: journal.unbalancedEntries.map((entry) => say('home.unbalanced', entry)),
    },
    { name: 'numbers', findings: journal.numberGaps.map((gap) => say('home.numberGap', gap)) },
    { name: 'totals', findings: journal.wrongTotals.map((total) => say('home.wrongTotal', total)) },
    {
      name: 'stock',
      findings: stock.map((level) =>
        say(level.warehouseName === null ? 'home.wrongStock' : 'home.wrongLevel', { ...level }),
      ),
    },
    { name: 'owed', findings: owed.map((order) => say('home.wrongOwed', order)) },
  ];
  const agrees = tests.every(({ findings }) => findings.length === 0);
  return {
    agrees,
    checkedAt: ctx.now.toISOString(),
    entries: journal.entries,
    lines: journal.lines,
    tests,
  };
}
