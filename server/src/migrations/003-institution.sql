create table orgs (
  id uuid primary key,
  name text not null,
  address text,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  fiscal_start_month integer not null check (fiscal_start_month between 1 and 12),
  time_zone text not null,
  approval_threshold numeric(20, 3) not null default 0 check (approval_threshold >= 0),
  version integer not null default 1,
  created_at timestamptz not null
);
alter table orgs enable row level security;
create policy own_org on orgs using (id = current_org());
grant select, insert, update on orgs to pg_database_owner;

create type member_role as enum
  ('admin', 'hr', 'finance', 'budget', 'purchasing', 'storekeeper', 'manager', 'employee');
create type member_status as enum ('invited', 'active', 'removed');

create table members (
  org_id uuid not null references orgs,
  id uuid not null,
  user_id uuid references users,
  email text not null check (email = lower(email)),
  role member_role not null,
  department_id uuid,
  employee_id uuid,
  status member_status not null,
  invitation_hash bytea unique,
  invited_at timestamptz,
  version integer not null default 1,
  primary key (org_id, id),
  constraint members_email_taken unique (email, org_id),
  unique (user_id, org_id),
  constraint members_employee_taken unique (org_id, employee_id),
  check (status <> 'active' or user_id is not null)
);
call isolate_by_org('members');

-- The one way to look across institutions: for a user's own memberships and invitations.
create view memberships as
select m.org_id, m.id as member_id, m.user_id, m.email, m.role, m.status, m.invitation_hash,
  m.invited_at, o.name, o.currency, o.fiscal_start_month, o.time_zone, o.created_at
from members m join orgs o on o.id = m.org_id;
grant select on memberships to pg_database_owner;

create table departments (
  org_id uuid not null references orgs,
  id uuid not null,
  name text not null,
  manager_member_id uuid,
  archived boolean not null default false,
  version integer not null default 1,
  search text not null generated always as (lower(name)) stored,
  primary key (org_id, id),
  constraint departments_name_taken unique (org_id, search),
  foreign key (org_id, manager_member_id) references members
);
call isolate_by_org('departments');
alter table members add foreign key (org_id, department_id) references departments;

create table document_counters (
  org_id uuid not null references orgs,
  prefix text not null,
  fiscal_year integer not null,
  last_number integer not null,
  primary key (org_id, prefix, fiscal_year)
);
call isolate_by_org('document_counters');

create table activity (
  org_id uuid not null,
  id uuid not null,
  at timestamptz not null,
  member_id uuid not null,
  module text not null,
  message_key text not null,
  params jsonb not null,
  link text,
  before jsonb,
  after jsonb,
  primary key (org_id, at, id),
  foreign key (org_id, member_id) references members
);
create index on activity (org_id, member_id, at, id);
create index on activity (org_id, module, at, id);
call isolate_by_org('activity');
call make_append_only('activity');
