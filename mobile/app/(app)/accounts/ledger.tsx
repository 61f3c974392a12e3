export { TypeLedgerScreen as default } from '@/features/books/TypeLedgerScreen';
