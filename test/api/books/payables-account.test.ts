import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpPayer } from '../payables/payer';
import { refusal } from './books';

const server = testServer();

test('the first purchase creates a payables account, which can change only once settled', async () => {
  const payer = await setUpPayer(await createInstitution(server), ['finance']);
  const { finance } = payer;
  const namesake = await finance.post('/accounts', {
    code: '2000',
    name: 'Accounts payable',
    type: 'liability',
  });
  const order = await payer.postedOrder();
  const { payablesAccountId, payablesAccountLabel } = await finance.get('/books');
  expect(payablesAccountLabel).toBe('2001 Accounts payable');
  const { items } = await finance.get('/notifications');
  expect(items.map(({ link }) => link)).toContain(`/accounts/${payablesAccountId}`);

  const change = () => finance.try.patch('/books', { payablesAccountId: namesake.id });
  expect(await change()).toMatchObject(refusal(409, 'books.payablesUnsettled'));
  await payer.pay(order, 100);
  expect((await change()).status).toBe(200);
  const [payment] = (await finance.get('/journal')).items;
  expect(await payer.reverse(payment.id)).toMatchObject(
    refusal(409, 'books.formerPayablesAccount'),
  );
});
