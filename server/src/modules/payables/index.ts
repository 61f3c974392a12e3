export { voidReversedPayables } from './after-posting';
export { agedPayables, payablesCounts } from './aged-payables';
export { listBills } from './bills';
export { checkPayables } from './check-payables';
export { listPricesPaid } from './prices-paid';
export { payablesRoutes } from './routes';
export { supplierStatement } from './statement';
