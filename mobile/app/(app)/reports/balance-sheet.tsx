export { BalanceSheetScreen as default } from '@/features/books/BalanceSheetScreen';
