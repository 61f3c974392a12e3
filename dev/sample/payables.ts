import { daysBetween, decimal, fixed, plusDays, type Day } from '@stewardry/contract';
import { accountsApi } from '@stewardry/contract/books';
import { payablesApi, settlementApi, type Bill, type Payment } from '@stewardry/contract/payables';
import type { Caller } from '../api-caller';
import { seededRandom, type Random } from '../random';
import type { College } from './college';

const DAYS_BETWEEN_RUNS = 14;
/** In these runs, counted back from today's, one bill is held over a dispute, and so ages. */
const RUNS_WITH_DISPUTE = [9, 6, 4, 2];
const RUN_WITH_MISTAKE = 2;

interface Office {
  finance: Caller;
  bankId: string;
  random: Random;
  disputedIds: Set<string>;
  invoicesSoFar: number;
}

/** Most invoices match their goods; a few add carriage. */
async function recordInvoice(office: Office, bill: Bill, date: Day): Promise<Bill> {
  const { finance, random } = office;
  office.invoicesSoFar += 1;
  const initials = bill.supplierName.replace(/[^A-Z]/g, '');
  const carriage = random.chance(0.15) ? random.between(6, 24) : 0;
  const { amount, dueDate } = await finance(settlementApi.recordInvoice, {
    params: { id: bill.id },
    body: {
      number: `${initials}-${10_200 + office.invoicesSoFar * 37}`,
      date,
      dueDate: bill.dueDate > date ? bill.dueDate : date,
      amount: decimal(bill.owed).plus(carriage).toFixed(),
    },
  });
  return { ...bill, owed: amount, dueDate };
}

function transfer({ finance, bankId, random }: Office, bill: Bill, share = 1): Promise<Payment> {
  const endpoint = bill.age === 'credit' ? settlementApi.recordRefund : settlementApi.recordPayment;
  return finance(endpoint, {
    params: { id: bill.id },
    body: {
      amount: fixed(decimal(bill.owed).abs().times(share), 2),
      accountId: bankId,
      reference: `TRF ${random.between(400_000, 499_999)}`,
    },
  });
}

async function payTooMuchAndCorrect(office: Office, bill: Bill): Promise<void> {
  const { id } = await transfer(office, bill);
  const body = { reason: 'Only half was transferred' };
  await office.finance(settlementApi.voidPayment, { params: { id }, body });
  await transfer(office, bill, 0.5);
}

/** Records the invoices that have come, and pays what falls due before the next run. */
async function paymentRun(office: Office, day: Day, runsAgo: number): Promise<void> {
  const { items } = await office.finance(payablesApi.bills, { query: { limit: 200 } });
  let disputeToCome = RUNS_WITH_DISPUTE.includes(runsAgo);
  for (const listed of items.filter(({ id }) => !office.disputedIds.has(id))) {
    const bill = listed.invoiceNumber ? listed : await recordInvoice(office, listed, day);
    if (bill.dueDate >= plusDays(day, DAYS_BETWEEN_RUNS)) continue;
    if (disputeToCome && bill.age !== 'credit') {
      disputeToCome = false;
      office.disputedIds.add(bill.id);
      if (runsAgo === RUN_WITH_MISTAKE) await payTooMuchAndCorrect(office, bill);
    } else {
      await transfer(office, bill);
    }
  }
}

export async function addPayables({ as, firstDay, today, on }: College): Promise<void> {
  const { items } = await as.finance(accountsApi.list, { query: { q: '1010' } });
  if (!items[0]) throw new Error('The sample has no bank account');
  const office: Office = {
    finance: as.finance,
    bankId: items[0].id,
    random: seededRandom('payables'),
    disputedIds: new Set(),
    invoicesSoFar: 0,
  };
  // Today's run is left to whoever signs in as the finance officer.
  const runs = Math.floor(daysBetween(firstDay, today) / DAYS_BETWEEN_RUNS);
  for (let runsAgo = 1; runsAgo <= runs; runsAgo += 1) {
    const day = plusDays(today, -runsAgo * DAYS_BETWEEN_RUNS);
    on(day, () => paymentRun(office, day, runsAgo));
  }
}
