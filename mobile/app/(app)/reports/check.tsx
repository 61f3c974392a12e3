export { BooksCheckScreen as default } from '@/features/home/BooksCheckScreen';
