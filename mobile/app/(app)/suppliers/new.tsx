export { SupplierFormScreen as default } from '@/features/suppliers/SupplierFormScreen';
