import { barcodesRoutes } from '#modules/barcodes';
import { booksRoutes } from '#modules/books';
import { budgetRoutes } from '#modules/budget';
import { homeRoutes } from '#modules/home';
import { identityRoutes } from '#modules/identity';
import { importsRoutes } from '#modules/imports';
import { institutionRoutes } from '#modules/institution';
import { notificationsRoutes } from '#modules/notifications';
import { payablesRoutes } from '#modules/payables';
import { peopleRoutes } from '#modules/people';
import { performanceRoutes } from '#modules/performance';
import { purchasesRoutes } from '#modules/purchases';
import { stockRoutes } from '#modules/stock';
import { suppliersRoutes } from '#modules/suppliers';
import { ticketsRoutes } from '#modules/tickets';
import type { Route } from '#platform';

export const routes: Route[] = [
  ...barcodesRoutes,
  ...booksRoutes,
  ...budgetRoutes,
  ...homeRoutes,
  ...identityRoutes,
  ...importsRoutes,
  ...institutionRoutes,
  ...notificationsRoutes,
  ...payablesRoutes,
  ...peopleRoutes,
  ...performanceRoutes,
  ...purchasesRoutes,
  ...stockRoutes,
  ...suppliersRoutes,
  ...ticketsRoutes,
];
