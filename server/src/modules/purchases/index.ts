export { markReversedPostings, refuseIfRestedOn } from './after-posting';
export { purchasesCounts } from './counts';
export { lockOrder, type LockedOrder } from './documents';
export { adjustOwed } from './posting';
export { awaitingOrders, getOrder, listOrders } from './read-orders';
export { unpostedReceipts } from './read-receipts';
export { awaitingRequests, getRequest, listRequests } from './read-requests';
export { purchasesRoutes } from './routes';
