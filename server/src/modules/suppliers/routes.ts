import { suppliersApi } from '@stewardry/contract/suppliers';
import { route, type Route } from '#platform';
import { getSupplier, listSuppliers } from './queries';
import { createSupplier, updateSupplier } from './save-suppliers';

export const suppliersRoutes: Route[] = [
  route(suppliersApi.list, (ctx, { query }) => listSuppliers(ctx, query)),
  route(suppliersApi.get, (ctx, { params }) => getSupplier(ctx, params.id)),
  route(suppliersApi.create, (ctx, { body }) => createSupplier(ctx, body)),
  route(suppliersApi.update, (ctx, { params, body }) => updateSupplier(ctx, params.id, body)),
];
