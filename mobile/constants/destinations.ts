import type Ionicons from '@expo/vector-icons/Ionicons';
import { can, type Permission, type Role } from '@stewardry/contract';
import type { Org } from '@stewardry/contract/institution';
import type { Href } from 'expo-router';

type Glyph = keyof typeof Ionicons.glyphMap;
type WithOutline<Name> = Name extends `${infer Solid extends Glyph}-outline` ? Solid : never;
export type SolidIcon = WithOutline<Glyph>;

export const GROUP_ICONS = {
  books: 'book',
  purchases: 'cart',
  stock: 'cube',
  people: 'people',
  institution: 'business',
} as const satisfies Record<string, SolidIcon>;
export type GroupName = keyof typeof GROUP_ICONS;

export interface Destination {
  href: Href & string;
  icon: SolidIcon;
  group?: GroupName;
  needs?: Permission;
}

const TABLE = {
  home: { href: '/', icon: 'home' },
  approvals: { href: '/approvals', icon: 'checkmark-done' },
  journal: { href: '/journal', icon: 'book', group: 'books', needs: 'books.keep' },
  accounts: { href: '/accounts', icon: 'git-network', group: 'books', needs: 'accounts.read' },
  budget: { href: '/budget', icon: 'pie-chart', group: 'books', needs: 'budget.read' },
  reports: { href: '/reports', icon: 'stats-chart', group: 'books', needs: 'books.keep' },
  requests: { href: '/requests', icon: 'document-text', group: 'purchases' },
  orders: { href: '/orders', icon: 'cart', group: 'purchases', needs: 'orders.read' },
  suppliers: {
    href: '/suppliers',
    icon: 'storefront',
    group: 'purchases',
    needs: 'suppliers.read',
  },
  payables: { href: '/payables', icon: 'wallet', group: 'purchases', needs: 'payables.keep' },
  items: { href: '/items', icon: 'cube', group: 'stock', needs: 'stock.read' },
  warehouses: { href: '/warehouses', icon: 'business', group: 'stock', needs: 'stock.read' },
  movements: { href: '/movements', icon: 'swap-horizontal', group: 'stock', needs: 'stock.read' },
  counts: { href: '/counts', icon: 'clipboard', group: 'stock', needs: 'stock.write' },
  employees: { href: '/employees', icon: 'people', group: 'people', needs: 'employees.read' },
  leave: { href: '/leave', icon: 'calendar', group: 'people' },
  attendance: { href: '/attendance', icon: 'time', group: 'people', needs: 'people.keep' },
  performance: { href: '/performance', icon: 'trending-up', group: 'people' },
  tickets: { href: '/tickets', icon: 'construct', group: 'people' },
  members: { href: '/members', icon: 'key', group: 'institution', needs: 'administer' },
  departments: { href: '/departments', icon: 'grid', group: 'institution', needs: 'administer' },
  activity: { href: '/activity', icon: 'footsteps', group: 'institution', needs: 'administer' },
  scan: { href: '/scan', icon: 'barcode', needs: 'stock.read' },
  notifications: { href: '/notifications', icon: 'notifications' },
  profile: { href: '/profile', icon: 'person' },
  settings: { href: '/settings', icon: 'settings' },
} as const satisfies Record<string, Destination>;

export type DestinationName = keyof typeof TABLE;

/** The top-level screens. The tabs, the side bar and Home's tiles are all made from this table. */
export const DESTINATIONS: Record<DestinationName, Destination> = TABLE;

const NAMES = Object.keys(TABLE) as DestinationName[];

export const TABS_BY_ROLE: Record<Role, readonly (DestinationName | GroupName)[]> = {
  admin: ['home', 'books', 'scan', 'purchases', 'stock'],
  hr: ['home', 'people', 'approvals', 'requests', 'profile'],
  finance: ['home', 'books', 'purchases', 'leave', 'profile'],
  budget: ['home', 'budget', 'requests', 'leave', 'profile'],
  purchasing: ['home', 'purchases', 'scan', 'stock', 'profile'],
  storekeeper: ['home', 'stock', 'scan', 'purchases', 'profile'],
  manager: ['home', 'approvals', 'people', 'requests', 'profile'],
  employee: ['home', 'leave', 'requests', 'tickets', 'profile'],
};

export function isGroup(name: DestinationName | GroupName): name is GroupName {
  return name in GROUP_ICONS;
}

export function mayOpen({ role, me }: Org, name: DestinationName): boolean {
  if (name === 'approvals') return can(role, 'employees.read') || me.approvesFor.length > 0;
  return can(role, DESTINATIONS[name].needs ?? 'member');
}

export function destinationsIn(org: Org, group: GroupName): DestinationName[] {
  return NAMES.filter((name) => DESTINATIONS[name].group === group && mayOpen(org, name));
}

/** The destination under which an address lies: `/orders/…` is under Orders. */
export function destinationAt(pathname: string): DestinationName | undefined {
  const root = `/${pathname.split(/[/?]/)[1] ?? ''}`;
  return NAMES.find((name) => DESTINATIONS[name].href === root);
}
