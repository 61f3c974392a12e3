// Who may call each route, written out from the rules and not derived from the code. The records
// in question are someone else's, in a department that the caller has nothing to do with. Lists that
// every member may call hold just that member's share, which each module's own tests check.

const BUDGET_READERS = 'finance budget';

/** Besides administrators, who may do everything. An export follows its list or report. */
export const WITHIN_AN_INSTITUTION = {
  '': `
    PATCH , GET /activity, GET /exports/archive, POST /departments, PATCH /departments/:id,
    POST /members, PATCH /members/:id, DELETE /members/:id, POST /members/:id/resend,
    POST /books/reopen, GET /tickets/:id, PATCH /tickets/:id, POST /tickets/:id/status,
    GET /notifications/:id, PATCH /notifications/:id,
    PATCH /requests/:id, DELETE /requests/:id, POST /requests/:id/submit, POST /requests/:id/withdraw,
    POST /requests/:id/approve, POST /requests/:id/reject, POST /orders/:id/approve, POST /orders/:id/reject,
    POST /scores, POST /kpis/:id/team`,
  'hr finance budget purchasing storekeeper manager employee': `
    GET , GET /home, GET /search, GET /approvals, GET /notifications, POST /notifications/read-all,
    GET /departments, GET /departments/:id, GET /accounts, GET /accounts/:id,
    GET /items, GET /items/:id, GET /items/lookup, POST /items/scan, POST /items/proposals,
    GET /requests, POST /requests, GET /tickets, POST /tickets,
    GET /leave, GET /scores, GET /kpis, GET /kpis/:id, GET /leave/calendar, GET /kpis/:id/team,
    POST /requests/reorder, GET /item-supply/:id,
    GET /imports/:kind/progress, GET /imports/:kind/template/:format`,
  finance: `
    POST /accounts, PATCH /accounts/:id, DELETE /accounts/:id, POST /accounts/starter-chart,
    PATCH /books, POST /books/lock,
    GET /journal, POST /journal, GET /journal/:id, PATCH /journal/:id, DELETE /journal/:id,
    POST /journal/:id/post, POST /journal/:id/reverse, POST /journal/opening-balances,
    GET /reports/summary, GET /reports/trial-balance, GET /reports/income-statement,
    GET /reports/balance-sheet, GET /reports/check, POST /reports/check,
    GET /reports/payables, GET /payables,
    POST /orders/:id/invoices, POST /orders/:id/payments, POST /orders/:id/refunds,
    POST /invoices/:id/void, POST /payments/:id/void, POST /orders/:id/post`,
  [BUDGET_READERS]:
    'GET /books, GET /accounts/chart, GET /ledger, GET /budget/:id, GET /budget/:id/postings',
  [`${BUDGET_READERS} manager`]: 'GET /budget, GET /budget/year',
  [`${BUDGET_READERS} purchasing`]: 'GET /budget/check',
  [`${BUDGET_READERS} purchasing storekeeper`]: 'GET /orders/:id',
  budget: 'POST /budget, PATCH /budget/:id, DELETE /budget/:id, POST /budget/copy',
  purchasing: `
    POST /suppliers, PATCH /suppliers/:id, GET /requests/:id, POST /requests/:id/copy,
    POST /orders, PATCH /orders/:id, POST /orders/:id/send, POST /orders/:id/mail, POST /orders/:id/cancel,
    POST /imports/:kind`,
  'finance purchasing': `
    GET /suppliers, GET /suppliers/:id, GET /suppliers/:id/balance, GET /suppliers/:id/statement,
    GET /suppliers/:id/prices, GET /orders/:id/settlement`,
  'finance purchasing storekeeper': `
    GET /orders, GET /receipts/:id, GET /reports/unposted-receipts, GET /warehouses, GET /warehouses/:id,
    GET /warehouses/:id/stock, GET /reports/stock-value, GET /reports/stock-use, GET /reports/stock-use/items`,
  'purchasing storekeeper': `
    POST /orders/:id/receive, POST /orders/:id/return,
    POST /items, PATCH /items/:id, GET /items/:id/history, POST /items/labels,
    GET /movements, GET /movements/:id, GET /counts, GET /counts/:id, GET /counts/:id/lines`,
  storekeeper: `
    POST /warehouses, PATCH /warehouses/:id, POST /movements, POST /movements/batch,
    POST /counts, POST /counts/:id/lines,
    POST /counts/:id/post, POST /counts/:id/cancel`,
  hr: `
    GET /members, GET /members/:id, GET /employees/linkable-members,
    POST /employees, GET /employees/:id, PATCH /employees/:id, GET /employees/:id/attendance,
    GET /employees/:id/leave-balance, GET /employees/:id/allowance-check, GET /employees/:id/trends,
    POST /leave, GET /leave/:id, POST /leave/:id/approve, POST /leave/:id/reject, POST /leave/:id/cancel,
    POST /leave/:id/correct, GET /scores/:id,
    GET /attendance, GET /attendance/:id, POST /attendance, POST /attendance/mark-rest,
    GET /attendance/roster, GET /attendance/summary, GET /reports/attendance`,
  'hr manager': 'GET /employees, POST /kpis, PATCH /kpis/:id',
};

export const FOR_ANY_USER = `
  GET /auth/me, PATCH /auth/me, POST /auth/password, POST /auth/email/request, POST /auth/email/confirm,
  POST /auth/phone/request, POST /auth/phone/confirm, DELETE /auth/phone, GET /orgs, POST /orgs,
  GET /invitations, POST /invitations/accept, POST /invitations/:id/accept, POST /invitations/:id/decline,
  GET /org-choices, POST /auth/logout-all`;

export const FOR_ANYONE = `
  GET /auth/options, POST /auth/signup, POST /auth/login, POST /auth/otp/request, POST /auth/otp/verify,
  POST /auth/password/forgot, POST /auth/password/reset, POST /auth/refresh, POST /auth/logout,
  GET /invitations/preview`;

export function routesIn(list) {
  return list.split(',').map((route) => route.trim());
}
