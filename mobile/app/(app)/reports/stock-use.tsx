export { StockUseScreen as default } from '@/features/stock/StockUseScreen';
