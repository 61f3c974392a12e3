import { createInstitution } from '../../support/institution';

/** An institution with a few accounts, and short ways to post to them. */
export async function openBooks(server, settings = {}) {
  const institution = await createInstitution(server, settings);
  const { admin } = institution;
  const addAccount = (code, name, type, parent?) =>
    admin.post('/accounts', { code, name, type, parentId: parent?.id });
  const bank = await addAccount('1010', 'Bank', 'asset');
  const fees = await addAccount('4010', 'Fees', 'income');
  const rent = await addAccount('5500', 'Rent', 'expense');

  const entry = (debited, credited, amount, more = {}) => ({
    date: '2025-03-10',
    reference: 'Test entry',
    status: 'posted',
    lines: [
      { accountId: debited.id, debit: amount },
      { accountId: credited.id, credit: amount },
    ],
    ...more,
  });
  const post = (debited, credited, amount, more = {}) =>
    admin.post('/journal', entry(debited, credited, amount, more));
  const balanceOf = async ({ id }) => (await admin.get(`/accounts/${id}`)).balance;
  return { ...institution, addAccount, bank, fees, rent, entry, post, balanceOf };
}

export function refusal(status, code, field?) {
  return { status, body: { code, ...(field && { field }) } };
}
