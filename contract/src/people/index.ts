export * from './attendance';
export * from './attendance-report';
export * from './employees';
export * from './leave';
