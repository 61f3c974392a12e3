import { itemSupplyApi, ordersApi, receiptsApi, requestsApi } from '@stewardry/contract/purchases';
import { route, type Route } from '#platform';
import { cancelOrder } from './cancel-order';
import { approveRequest, rejectRequest } from './decide-request';
import { createOrder, updateOrder } from './draft-order';
import { copyRequest, createRequest, deleteRequest, updateRequest } from './draft-request';
import { postAgain } from './post-again';
import { getOrder, listOrders } from './read-orders';
import { getReceipt, unpostedReceipts } from './read-receipts';
import { getRequest, listRequests } from './read-requests';
import { receiveOrder } from './receive-order';
import { returnGoods } from './return-goods';
import { decideOrder, mailOrderAgain, sendOrder } from './send-order';
import { submitRequest, withdrawRequest } from './submit-request';
import { getItemSupply, reorderItems } from './supply';

export const purchasesRoutes: Route[] = [
  route(requestsApi.list, (ctx, { query }) => listRequests(ctx, query)),
  route(requestsApi.get, (ctx, { params }) => getRequest(ctx, params.id)),
  route(requestsApi.create, (ctx, { body }) => createRequest(ctx, body)),
  route(requestsApi.update, (ctx, { params, body }) => updateRequest(ctx, params.id, body)),
  route(requestsApi.remove, (ctx, { params }) => deleteRequest(ctx, params.id)),
  route(requestsApi.submit, (ctx, { params }) => submitRequest(ctx, params.id)),
  route(requestsApi.withdraw, (ctx, { params }) => withdrawRequest(ctx, params.id)),
  route(requestsApi.approve, (ctx, { params, body }) => approveRequest(ctx, params.id, body)),
  route(requestsApi.reject, (ctx, { params, body }) => rejectRequest(ctx, params.id, body)),
  route(requestsApi.copy, (ctx, { params }) => copyRequest(ctx, params.id)),
  route(requestsApi.reorder, (ctx, { body }) => reorderItems(ctx, body.itemIds)),

  route(ordersApi.list, (ctx, { query }) => listOrders(ctx, query)),
  route(ordersApi.get, (ctx, { params }) => getOrder(ctx, params.id)),
  route(ordersApi.create, (ctx, { body }) => createOrder(ctx, body)),
  route(ordersApi.update, (ctx, { params, body }) => updateOrder(ctx, params.id, body)),
  route(ordersApi.send, (ctx, { params }) => sendOrder(ctx, params.id)),
  route(ordersApi.approve, (ctx, { params, body }) =>
    decideOrder(ctx, params.id, 'approved', body),
  ),
  route(ordersApi.reject, (ctx, { params, body }) => decideOrder(ctx, params.id, 'rejected', body)),
  route(ordersApi.mail, (ctx, { params }) => mailOrderAgain(ctx, params.id)),
  route(ordersApi.cancel, (ctx, { params, body }) => cancelOrder(ctx, params.id, body)),
  route(ordersApi.receive, (ctx, { params, body }) => receiveOrder(ctx, params.id, body)),
  route(ordersApi.return, (ctx, { params, body }) => returnGoods(ctx, params.id, body)),
  route(ordersApi.postAgain, (ctx, { params, body }) => postAgain(ctx, params.id, body)),

  route(receiptsApi.get, (ctx, { params }) => getReceipt(ctx, params.id)),
  route(receiptsApi.unposted, (ctx, { query }) => unpostedReceipts(ctx, query)),
  route(itemSupplyApi.get, (ctx, { params }) => getItemSupply(ctx, params.id)),
];
