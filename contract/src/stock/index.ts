export * from './barcode-key';
export * from './counts';
export * from './items';
export * from './movements';
export * from './reports';
export * from './warehouses';
