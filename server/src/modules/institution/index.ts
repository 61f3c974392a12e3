export { logActivity } from './activity';
export * from './approvers';
export { linkMemberToEmployee } from './change-member';
export * from './counts';
export { createDepartment, listDepartments, requireDepartments } from './departments';
export * from './document-numbers';
export { listMembers } from './members';
export * from './names';
export { institutionRoutes } from './routes';
