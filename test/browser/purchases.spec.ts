import { setUpBuyer } from '../api/purchases/buyer';
import {
  button,
  DESK,
  expect,
  expectAccessible,
  input,
  openAs,
  pick,
  sheet,
  test,
  text,
} from './support/app';

const status = (page, words) => text(page, new RegExp(`^${words}$`));

async function fromMenu(page, command) {
  await button(page, 'More actions').last().click();
  await button(sheet(page), command).click();
}

test('receiving 4 and then 6 of 10 completes the order, raises stock and posts an entry', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution);
  await openAs(page, buyer.admin, `/orders/${(await buyer.sentOrder()).id}`);

  await button(page, 'Receive goods').click();
  await input(page, 'Quantity of Beaker').fill('11');
  await button(page, 'Confirm receipt').click();
  await expect(text(page, 'At most 10 of Beaker can still be received')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Quantity of Beaker').fill('4');
  await button(page, 'Confirm receipt').click();
  await expect(status(page, 'Partly received')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Receive goods').click();
  await expect(input(page, 'Quantity of Beaker')).toHaveValue('6');
  await button(page, 'Confirm receipt').click();
  await expect(text(page, '10 of 10')).toBeVisible();
  await expect(button(page, 'Receive goods')).toBeHidden();
  expect(await buyer.onHand()).toBe('10');

  await page.getByRole('button', { name: /^Entry JE-/ }).click();
  await expect(page).toHaveURL(/\/journal\//);
  await expect(text(page, 'Accounts payable')).toBeVisible();
});

test('a purchase passes from employee to manager, purchasing officer and finance officer', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution, ['employee', 'manager', 'purchasing', 'finance']);

  await openAs(page, buyer.employee, '/requests');
  await button(page, 'New request').click();
  await input(page, 'Purpose').fill('Spring practicals');
  await pick(page, 'Item, line 1', 'Beaker');
  await input(page, 'Quantity, line 1').fill('12');
  await input(page, 'Likely price, line 1').fill('6.50');
  await button(page, 'Submit').click();
  await expect(text(page, 'Waiting for Test manager')).toBeVisible();

  await openAs(page, buyer.manager, '/notifications');
  await text(page, 'needs your approval').click();
  await expect(text(page, 'Budget not checked')).toBeVisible();
  await pick(page, 'Choose an account', 'Lab supplies');
  await button(page, 'Approve').click();
  await expect(text(page, 'Waiting for purchasing')).toBeVisible();

  await openAs(page, buyer.purchasing, '/requests');
  await text(page, 'Spring practicals').click();
  await button(page, 'Create order').click();
  await pick(page, 'Supplier', 'Northgate');
  await button(page, 'Save order').click();
  await button(page, 'Send order').click();
  await button(sheet(page), 'Send order').click();
  await button(page, 'Receive goods').click();
  await button(page, 'Confirm receipt').click();
  await expect(text(page, '12 of 12')).toBeVisible();

  await page.setViewportSize(DESK);
  await openAs(page, buyer.finance, '/orders');
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await text(page, 'Northgate Lab Supplies').click();
  await text(page, '$78.00 posted for goods').click();
  await expect(text(page, 'Accounts payable')).toBeVisible();
  expect(await buyer.balances()).toEqual({ expense: '78.00', payables: '78.00' });
});

test('a rejected request shows the note to its requester, who copies it and asks again', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution, ['employee']);
  const { id } = await buyer.employee.post('/requests', buyer.requestBody({ submit: true }));

  await openAs(page, buyer.admin, `/requests/${id}`);
  await button(page, 'Reject').click();
  await input(page, 'Note (optional)').fill('Five will do');
  await button(sheet(page), 'Reject').click();
  await expect(text(page, 'Rejected by Test admin')).toBeVisible();

  await openAs(page, buyer.employee, `/requests/${id}`);
  await expect(text(page, 'Five will do')).toBeVisible();
  await button(page, 'Copy as a new request').click();
  await button(page, 'Edit').click();
  await input(page, 'Quantity, line 1').fill('5');
  await button(page, 'Submit').click();
  await expect(text(page, 'Waiting for Test admin')).toBeVisible();
  await expect(text(page, '$50.00')).toBeVisible();
});

test('an order above its estimate goes out only when the manager approves it', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution, ['manager', 'purchasing']);
  const request = await buyer.approvedRequest();
  const { id } = await buyer.purchasing.post('/orders', buyer.orderBody({ requestId: request.id }));

  await openAs(page, buyer.purchasing, `/orders/${id}/edit`);
  await input(page, 'Unit price, line 1').fill('12');
  await button(page, 'Save order').click();
  await button(page, 'Send for approval').click();
  await button(sheet(page), 'Send for approval').click();
  await expect(status(page, 'For approval')).toBeVisible();

  await openAs(page, buyer.manager, `/orders/${id}`);
  await expect(text(page, '$20.00 above the approved estimate of $100.00')).toBeVisible();
  await button(page, 'Approve with a note').click();
  await input(page, 'Note (optional)').fill('Prices have risen');
  await button(sheet(page), 'Approve').click();
  await expect(status(page, 'Sent')).toBeVisible();
  await expect(text(page, 'Prices have risen')).toBeVisible();
});

test('a request approved without an account is checked against the budget when its order is sent', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution);
  await buyer.admin.post('/budget', {
    fiscalYear: new Date().getUTCFullYear(),
    accountId: buyer.expense.id,
    amount: 100,
  });
  const request = await buyer.approvedRequest(buyer.admin, {
    lines: [{ itemId: buyer.item.id, qty: 1, estUnitCost: 500 }],
  });
  const { id } = await buyer.admin.post(
    '/orders',
    buyer.orderBody({ requestId: request.id, lines: undefined }),
  );

  await openAs(page, buyer.admin, `/orders/${id}`);
  await button(page, 'Send order').click();
  await expect(sheet(page)).toContainText('$400.00');
  await button(sheet(page), 'Cancel').click();
  await expect(status(page, 'Draft')).toBeVisible();

  await button(page, 'Send order').click();
  await button(sheet(page), 'Send order').click();
  await expect(status(page, 'Sent')).toBeVisible();
});

test('a partly received order is closed short, and one unit is returned', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution);
  const { id } = await buyer.receive(await buyer.sentOrder(), 4);

  await openAs(page, buyer.admin, `/orders/${id}`);
  await fromMenu(page, 'Close short');
  await button(sheet(page), 'Close short').click();
  await expect(status(page, 'Closed short')).toBeVisible();
  await expect(text(page, '$40.00 posted for goods')).toBeVisible();

  await fromMenu(page, 'Return goods');
  await button(page, 'Confirm return').click();
  await expect(text(page, 'Enter a quantity for at least one line.')).toBeVisible();
  await input(page, 'Quantity of Beaker').fill('1');
  await input(page, 'Reason').fill('Cracked');
  await button(page, 'Confirm return').click();
  await text(page, '$10.00 returned').click();
  await expect(text(page, 'Return to supplier')).toBeVisible();
  await expect(text(page, 'Cracked')).toBeVisible();
  expect(await buyer.onHand()).toBe('3');
  expect(await buyer.balances()).toEqual({ expense: '30.00', payables: '30.00' });
});

test('the pasted price 1,35 gets an error beside it, and is never read as 135 or 1', async ({
  page,
  institution,
}) => {
  const buyer = await setUpBuyer(institution);
  const { id } = await buyer.admin.post('/orders', buyer.orderBody({ lines: [buyer.line(2, 5)] }));

  await openAs(page, buyer.admin, `/orders/${id}/edit`);
  await input(page, 'Unit price, line 1').fill('1,35');
  await button(page, 'Save order').click();
  await expect(text(page, 'with a point before the decimals')).toBeVisible();
  await expect(text(page, /\$(270|2)\.00/)).toBeHidden();
  expect((await buyer.admin.get(`/orders/${id}`)).total).toBe('10.00');

  await input(page, 'Unit price, line 1').fill('1.35');
  await expect(text(page, '$2.70')).toBeVisible();
});
