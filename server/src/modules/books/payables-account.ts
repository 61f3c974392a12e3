import { translate } from '@stewardry/contract';
import { accountLabel, type BooksSettings } from '@stewardry/contract/books';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import { notify } from '#modules/notifications';
import { conflict, newId, type OrgContext } from '#platform';
import { allAccounts } from './accounts';
import { claimAccount } from './claim-accounts';
import { CLOSING_PAGE } from './period-lock';
import { getBooksSettings, holdBooksAlone, shareBooks, storeSettings } from './settings';

const FIRST_CODE_TO_TRY = 2000;

async function freeCode(ctx: OrgContext): Promise<string> {
  const taken = new Set((await allAccounts(ctx)).map(({ code }) => code));
  let code = FIRST_CODE_TO_TRY;
  while (taken.has(String(code))) code += 1;
  return String(code);
}

async function createPayablesAccount(ctx: OrgContext): Promise<string> {
  const orgId = ctx.org.id;
  // Locks the settings' row, so that of two first deliveries one creates the account.
  const settings = await ctx.db
    .insertInto('booksSettings')
    .values({ orgId })
    .onConflict((row) => row.column('orgId').doUpdateSet({ orgId }))
    .returning('payablesAccountId')
    .executeTakeFirstOrThrow();
  if (settings.payablesAccountId) return settings.payablesAccountId;

  const id = newId();
  const name = translate(ctx.language, 'books.chart.payables');
  const account = { code: await freeCode(ctx), name, type: 'liability' } as const;
  await ctx.db
    .insertInto('accounts')
    .values({ ...account, orgId, id, used: true })
    .execute();
  const about = { params: { name: accountLabel(account) }, link: `/accounts/${id}` };
  await Promise.all([
    storeSettings(ctx, { payablesAccountId: id }),
    logActivity(ctx, 'books.log.payablesChosen', { ...about, after: account }),
    notify(
      ctx,
      { roles: ['finance', 'admin'] },
      { text: 'books.payablesCreated', detail: 'books.payablesCreatedDetail', ...about },
    ),
  ]);
  return id;
}

/** The account that purchases credit. If none has been chosen, one is created. */
export async function payablesAccountId(ctx: OrgContext): Promise<string> {
  return (await shareBooks(ctx)).payablesAccountId ?? createPayablesAccount(ctx);
}

async function hasSupplierBalances({ db, org }: OrgContext, accountId: string): Promise<boolean> {
  const unsettled = await db
    .selectFrom('journalLines')
    .select('supplierId')
    .where('orgId', '=', org.id)
    .where('accountId', '=', accountId)
    .where('supplierId', 'is not', null)
    .groupBy('supplierId')
    .having(sql<boolean>`sum(debit) <> sum(credit)`)
    .executeTakeFirst();
  return unsettled !== undefined;
}

export async function choosePayablesAccount(ctx: OrgContext, id: string): Promise<BooksSettings> {
  const before = await holdBooksAlone(ctx);
  if (before.payablesAccountId === id) return before;
  await claimAccount(ctx, 'payablesAccountId', id, ['liability']);
  if (before.payablesAccountId && (await hasSupplierBalances(ctx, before.payablesAccountId))) {
    throw conflict('books.payablesUnsettled', { name: before.payablesAccountLabel });
  }
  await storeSettings(ctx, { payablesAccountId: id });
  const after = await getBooksSettings(ctx);
  const params = { name: after.payablesAccountLabel };
  await logActivity(ctx, 'books.log.payablesChosen', { params, link: CLOSING_PAGE, before, after });
  return after;
}
