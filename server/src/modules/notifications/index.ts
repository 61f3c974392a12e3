export { countUnread } from './inbox';
export * from './notify';
export { notificationsRoutes } from './routes';
