export { ScanScreen as default } from '@/features/barcodes/ScanScreen';
