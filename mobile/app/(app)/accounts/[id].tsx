export { AccountScreen as default } from '@/features/books/AccountScreen';
