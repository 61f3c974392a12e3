import { APP_ROUTES } from '../../support/app-routes';

export const ID = '00000000-0000-4000-8000-000000000000';

export const ROUTES = APP_ROUTES.map(({ pattern, signedIn }) => {
  const path = pattern.replace('[id]', ID).replace('[kind]', 'items');
  const address = pattern === '/accounts/ledger' ? `${path}?type=expense` : path;
  return { pattern, path, address, signedIn };
});
