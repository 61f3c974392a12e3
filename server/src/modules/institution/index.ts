export { logActivity } from './activity';
export * from './approvers';
export { requireDepartments } from './departments';
export * from './document-numbers';
export * from './names';
export { institutionRoutes } from './routes';
