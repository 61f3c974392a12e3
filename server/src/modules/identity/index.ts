export { forgetExpired } from './forget-expired';
export { getProfile, markEmailConfirmed } from './profile';
export { identityRoutes } from './routes';
