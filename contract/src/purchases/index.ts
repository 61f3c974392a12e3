export * from './documents';
export * from './orders';
export * from './receipts';
export * from './requests';
export * from './rules';
export * from './shared';
export * from './supply';
