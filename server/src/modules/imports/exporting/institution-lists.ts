import { listActivity, listDepartments, listMembers } from '#modules/institution';
import { listNotifications } from '#modules/notifications';
import { listTickets } from '#modules/tickets';
import { sayFor } from '../run';
import { approvalsTable } from './approvals';
import { paged, type ListExporters } from './exporter';

export const INSTITUTION_LISTS = {
  approvals: approvalsTable,
  members: (ctx, { query }) =>
    paged(listMembers, {
      name: 'name',
      email: 'email',
      role: ({ role }) => sayFor(ctx)(`common.role.${role}`),
      department: 'departmentName',
      status: 'status',
    })(ctx, { query }),
  departments: paged(listDepartments, { name: 'name', manager: 'managerName' }),
  activity: paged(listActivity, {
    time: 'at',
    by: 'memberName',
    description: 'text',
    before: ({ before }) => (before ? JSON.stringify(before) : null),
    after: ({ after }) => (after ? JSON.stringify(after) : null),
  }),
  notifications: paged(listNotifications, { time: 'at', subject: 'text', description: 'detail' }),
  tickets: paged(listTickets, {
    number: 'number',
    time: 'createdAt',
    kind: 'kind',
    subject: 'subject',
    asset: 'asset',
    description: 'description',
    priority: 'priority',
    status: 'status',
    by: 'createdByName',
  }),
} satisfies Partial<ListExporters>;
