export { ClosingScreen as default } from '@/features/books/ClosingScreen';
