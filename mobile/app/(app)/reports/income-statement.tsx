export { IncomeStatementScreen as default } from '@/features/books/IncomeStatementScreen';
