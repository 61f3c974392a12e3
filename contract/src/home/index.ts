export * from './approvals';
export * from './books-check';
export * from './overview';
export * from './search';
