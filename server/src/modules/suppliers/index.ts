export { getSupplier, listSuppliers, requireSupplier, suppliersCounts } from './queries';
export { suppliersRoutes } from './routes';
export { createSuppliers, updateSuppliers } from './save-suppliers';
