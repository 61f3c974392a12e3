create type employee_status as enum ('active', 'suspended', 'terminated');

create table employees (
  org_id uuid not null references orgs,
  id uuid not null,
  number text not null,
  full_name text not null,
  department_id uuid not null,
  job_title text not null,
  hire_date date not null,
  monthly_salary numeric(20, 3) not null check (monthly_salary >= 0),
  status employee_status not null,
  -- The first day of a suspension, or the last day of employment.
  status_date date check (status_date >= hire_date),
  leave_allowance integer check (leave_allowance >= 0),
  version integer not null default 1,
  number_key text not null generated always as (lower(number)) stored,
  search text not null
    generated always as (lower(full_name || ' ' || number || ' ' || job_title)) stored,
  primary key (org_id, id),
  constraint employees_number_taken unique (org_id, number_key),
  foreign key (org_id, department_id) references departments,
  check ((status = 'active') = (status_date is null))
);
create index on employees (org_id, search, id);
create index on employees (org_id, department_id);
call isolate_by_org('employees');
alter table members add foreign key (org_id, employee_id) references employees;

create type leave_type as enum ('annual', 'sick', 'unpaid');
create type leave_status as enum ('pending', 'approved', 'rejected', 'cancelled');

create table leave_requests (
  org_id uuid not null,
  id uuid not null,
  employee_id uuid not null,
  -- Whose leave it was when asked for: unlinking one's record doesn't make it someone else's.
  owner_member_id uuid,
  type leave_type not null,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  days integer not null generated always as (to_date - from_date + 1) stored,
  reason text not null,
  status leave_status not null default 'pending',
  requested_by uuid not null,
  requested_at timestamptz not null,
  decided_by uuid,
  decided_at timestamptz,
  note text,
  self_approved boolean not null default false,
  version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, employee_id) references employees,
  foreign key (org_id, owner_member_id) references members,
  foreign key (org_id, requested_by) references members,
  foreign key (org_id, decided_by) references members
);
create index on leave_requests (org_id, employee_id, from_date);
create index on leave_requests (org_id, from_date, id);
create index on leave_requests (org_id, to_date);
create index on leave_requests (org_id, from_date, id) where status = 'pending';
call isolate_by_org('leave_requests');

create table leave_corrections (
  org_id uuid not null,
  leave_id uuid not null,
  id uuid not null,
  earlier_from_date date not null,
  earlier_to_date date not null,
  reason text not null,
  corrected_by uuid not null,
  at timestamptz not null,
  primary key (org_id, leave_id, id),
  foreign key (org_id, leave_id) references leave_requests,
  foreign key (org_id, corrected_by) references members
);
call isolate_by_org('leave_corrections');
call make_append_only('leave_corrections');

create type attendance_status as enum ('present', 'absent', 'leave');

create table attendance (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  date date not null,
  check_in time,
  check_out time,
  status attendance_status not null,
  -- The approved leave that filled this row in, until someone edits the row.
  leave_id uuid,
  -- A check-out before the check-in is on the next day.
  minutes integer generated always as
    (((extract(epoch from check_out - check_in) / 60)::integer + 1440) % 1440) stored,
  primary key (org_id, id),
  unique (org_id, employee_id, date),
  foreign key (org_id, employee_id) references employees,
  foreign key (org_id, leave_id) references leave_requests,
  check (status = 'present' or num_nonnulls(check_in, check_out) = 0)
);
create index on attendance (org_id, date, employee_id) include (status, minutes);
call isolate_by_org('attendance');
