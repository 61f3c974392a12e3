import { payablesApi, settlementApi } from '@stewardry/contract/payables';
import { route, type Route } from '#platform';
import { agedPayables, supplierBalance } from './aged-payables';
import { listBills } from './bills';
import { listPricesPaid } from './prices-paid';
import { recordInvoice } from './record-invoice';
import { recordPayment } from './record-payment';
import { getSettlement } from './settlement';
import { supplierStatement } from './statement';
import { voidInvoice } from './void-invoice';
import { voidPayment } from './void-payment';

export const payablesRoutes: Route[] = [
  route(settlementApi.get, (ctx, { params }) => getSettlement(ctx, params.id)),
  route(settlementApi.recordInvoice, (ctx, { params, body }) =>
    recordInvoice(ctx, params.id, body),
  ),
  route(settlementApi.recordPayment, (ctx, { params, body }) =>
    recordPayment(ctx, params.id, 'payment', body),
  ),
  route(settlementApi.recordRefund, (ctx, { params, body }) =>
    recordPayment(ctx, params.id, 'refund', body),
  ),
  route(settlementApi.voidInvoice, (ctx, { params, body }) => voidInvoice(ctx, params.id, body)),
  route(settlementApi.voidPayment, (ctx, { params, body }) => voidPayment(ctx, params.id, body)),

  route(payablesApi.aged, agedPayables),
  route(payablesApi.bills, (ctx, { query }) => listBills(ctx, query)),
  route(payablesApi.balance, (ctx, { params }) => supplierBalance(ctx, params.id)),
  route(payablesApi.statement, (ctx, { params, query }) =>
    supplierStatement(ctx, params.id, query),
  ),
  route(payablesApi.prices, (ctx, { params, query }) => listPricesPaid(ctx, params.id, query)),
];
