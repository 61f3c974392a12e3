/** Gives an institution what a purchase needs, and short ways to make its documents. */
export async function setUpBuyer(institution, roles = []) {
  const { admin } = institution;
  const [department, expense, warehouse, supplier, item] = await Promise.all([
    admin.post('/departments', { name: 'Science' }),
    admin.post('/accounts', { code: '5210', name: 'Lab supplies', type: 'expense' }),
    admin.post('/warehouses', { name: 'Main store' }),
    admin.post('/suppliers', { name: 'Northgate Lab Supplies' }),
    admin.post('/items', { sku: 'LAB-1', name: 'Beaker', unit: 'each', reorderLevel: 0 }),
  ]);
  const members = await Promise.all(
    roles.map(async (role) => [
      role,
      await institution.addMember(role, { departmentId: department.id }),
    ]),
  );
  const line = (qty, unitPrice) => ({ itemId: item.id, qty, unitPrice });
  const orderBody = (fields = {}) => ({
    supplierId: supplier.id,
    warehouseId: warehouse.id,
    expenseAccountId: expense.id,
    lines: [line(10, '10.00')],
    ...fields,
  });
  const requestBody = (fields = {}) => ({
    departmentId: department.id,
    lines: [{ itemId: item.id, qty: 10, estUnitCost: '10.00' }],
    ...fields,
  });
  const consign =
    (action) =>
    (order, qty, fields = {}) =>
      admin.post(`/orders/${order.id}/${action}`, { ...firstLine(order, qty), ...fields });

  return {
    ...institution,
    ...Object.fromEntries(members),
    ...{ department, expense, warehouse, supplier, item, line, orderBody, requestBody },
    async approvedRequest(requester = admin, fields = {}) {
      const { id } = await requester.post('/requests', requestBody({ ...fields, submit: true }));
      return admin.post(`/requests/${id}/approve`);
    },
    async sentOrder(fields = {}) {
      const { id } = await admin.post('/orders', orderBody(fields));
      return admin.post(`/orders/${id}/send`);
    },
    receive: consign('receive'),
    sendBack: consign('return'),
    onHand: async () => (await admin.get(`/items/${item.id}`)).onHand,
    async balances() {
      const { items } = await admin.get('/accounts');
      return {
        expense: items.find(({ id }) => id === expense.id).balance,
        payables: items.find(({ type }) => type === 'liability')?.balance ?? '0.00',
      };
    },
  };
}

/** The body that receives or returns `qty` of an order's first line. */
export function firstLine(order, qty) {
  return { lines: [{ lineId: order.lines[0].id, qty }] };
}

export function entriesOf(order) {
  return order.trail.filter(({ type }) => type === 'entry');
}
