export const ROLES = [
  'admin',
  'hr',
  'finance',
  'budget',
  'purchasing',
  'storekeeper',
  'manager',
  'employee',
] as const;
export type Role = (typeof ROLES)[number];

/**
 * The roles that hold each permission, besides administrators, who hold all. Where the answer
 * depends on the record (one's own request, one's department), the endpoint asks for `member`
 * and its module decides.
 */
const GRANTS = {
  member: ROLES,
  administer: [],
  'accounts.read': ['finance', 'budget'],
  'books.keep': ['finance'],
  'budget.read': ['finance', 'budget', 'manager'],
  'budget.readAll': ['finance', 'budget'],
  'budget.write': ['budget'],
  'suppliers.read': ['purchasing', 'finance'],
  'suppliers.write': ['purchasing'],
  'requests.readAll': ['purchasing'],
  'orders.read': ['purchasing', 'finance', 'storekeeper'],
  'orders.write': ['purchasing'],
  'orders.receive': ['purchasing', 'storekeeper'],
  'payables.keep': ['finance'],
  'items.write': ['purchasing', 'storekeeper'],
  'stock.read': ['purchasing', 'storekeeper'],
  'stock.write': ['storekeeper'],
  'stock.value': ['purchasing', 'storekeeper', 'finance'],
  'employees.read': ['hr', 'manager'],
  'people.keep': ['hr'],
  'kpis.write': ['hr', 'manager'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export function can(role: Role, permission: Permission): boolean {
  const holders: readonly Role[] = GRANTS[permission];
  return role === 'admin' || holders.includes(role);
}
