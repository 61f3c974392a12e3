export { ReportsScreen as default } from '@/features/books/ReportsScreen';
