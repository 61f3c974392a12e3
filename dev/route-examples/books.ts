import { addReadAndEdit, onNew, type Example, type Examples } from './example';
import { newId, type Scene } from './records';

async function budgetLine(scene: Scene, yearsAgo = 0): Promise<Record<string, unknown>> {
  const { fiscalYear } = await scene.api.get<{ fiscalYear: number }>('/budget/year');
  const accountId = await newId(scene, 'accounts');
  return {
    fiscalYear: fiscalYear - yearsAgo,
    accountId,
    departmentId: scene.departmentId,
    amount: 1000,
  };
}

async function onBudgetLine(scene: Scene): Promise<Example> {
  return { id: (await scene.api.post('/budget', await budgetLine(scene))).id };
}

export const BOOKS_EXAMPLES: Examples = {
  ...addReadAndEdit('accounts'),
  'DELETE /accounts/:id': onNew('accounts'),
  ...addReadAndEdit('journal'),
  'DELETE /journal/:id': onNew('journal'),
  'POST /journal/:id/post': onNew('journal', { version: 1 }),
  'POST /journal/:id/reverse': (scene) =>
    onNew('journal', { date: scene.today, reason: 'Twice' }, { status: 'posted' })(scene),
  'POST /journal/opening-balances': async (scene) => {
    const [accountId, equityAccountId] = [
      await newId(scene, 'accounts', { type: 'asset' }),
      await newId(scene, 'accounts', { type: 'equity' }),
    ];
    return { body: { date: scene.today, balances: [{ accountId, amount: 5 }], equityAccountId } };
  },
  'POST /budget': async (scene) => ({ body: await budgetLine(scene) }),
  'GET /budget/:id': onBudgetLine,
  'DELETE /budget/:id': onBudgetLine,
  'PATCH /budget/:id': async (scene) => ({
    ...(await onBudgetLine(scene)),
    body: await budgetLine(scene),
  }),
  'POST /budget/copy': async (scene) => {
    const { fiscalYear } = await scene.api.post<{ fiscalYear: number }>(
      '/budget',
      await budgetLine(scene, 1),
    );
    return { body: { fiscalYear: fiscalYear + 1, percentChange: 3 } };
  },
  'GET /budget/check': async (scene) => ({
    query: { orderId: (await scene.api.post(`/orders/${await newId(scene, 'orders')}/send`)).id },
  }),
  'GET /ledger': ({ bankId }) => ({ query: { accountId: bankId } }),
  'PATCH /books': async (scene) => {
    const { payablesAccountId } = await scene.api.get<{ payablesAccountId: string | null }>(
      '/books',
    );
    return {
      body: {
        payablesAccountId:
          payablesAccountId ?? (await newId(scene, 'accounts', { type: 'liability' })),
      },
    };
  },
  'POST /books/lock': async ({ api }) => {
    const { lockedThrough } = await api.get<{ lockedThrough: string | null }>('/books');
    if (lockedThrough) await api.post('/books/reopen', { reason: 'To lock again' });
    return { body: { through: '2001-01-31' } };
  },
  'POST /books/reopen': async ({ api }) => {
    const { lockedThrough } = await api.get<{ lockedThrough: string | null }>('/books');
    if (!lockedThrough) await api.post('/books/lock', { through: '2001-01-31' });
    return { body: { reason: 'A late invoice' } };
  },
};
