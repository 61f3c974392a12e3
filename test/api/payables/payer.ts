import { setUpBuyer } from '../purchases/buyer';

/** Adds a bank account to a buyer, and short ways to settle its orders. */
export async function setUpPayer(institution, roles = []) {
  const buyer = await setUpBuyer(institution, roles);
  const { admin } = buyer;
  const bank = await admin.post('/accounts', { code: '1010', name: 'Bank', type: 'asset' });
  const settle =
    (collection) =>
    ({ id }, amount, fields = {}, member = admin) =>
      member.try.post(`/orders/${id}/${collection}`, { amount, accountId: bank.id, ...fields });

  return {
    ...buyer,
    bank,
    /** Ten at 10.00 unless told otherwise, all received. */
    async postedOrder(fields = {}) {
      const order = await buyer.sentOrder(fields);
      return buyer.receive(order, order.lines[0].qty);
    },
    invoice: ({ id, number, postedOn }, amount, fields = {}, member = admin) =>
      member.try.post(`/orders/${id}/invoices`, {
        number: `INV-${number}`,
        date: postedOn,
        amount,
        ...fields,
      }),
    pay: settle('payments'),
    refund: settle('refunds'),
    reverse: (entryId, fields = {}) => admin.try.post(`/journal/${entryId}/reverse`, fields),
    settlementOf: ({ id }) => admin.get(`/orders/${id}/settlement`),
  };
}

export const refusedOn = (field) => ({ status: 422, body: { field } });
export const conflicting = (code) => ({ status: 409, body: { code } });
