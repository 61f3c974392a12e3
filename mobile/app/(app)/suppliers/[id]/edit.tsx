export { EditSupplierScreen as default } from '@/features/suppliers/SupplierFormScreen';
