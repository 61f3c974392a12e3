export * from './balances';
export * from './report-tables';
export * from './rules';
export * from './settlement';
