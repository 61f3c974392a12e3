export { StockValueScreen as default } from '@/features/stock/StockValueScreen';
