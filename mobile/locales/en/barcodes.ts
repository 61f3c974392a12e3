export const barcodes = {};
