export * from './account-tree';
export * from './accounts';
export * from './closing';
export * from './journal';
export * from './journal-rules';
export * from './ledger';
export * from './report-tables';
export * from './reports';
