export { listNotifications } from './inbox';
export * from './notify';
export { notificationsRoutes } from './routes';
