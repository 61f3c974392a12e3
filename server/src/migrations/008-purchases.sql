create type request_status as enum ('draft', 'submitted', 'approved', 'rejected', 'ordered');

create table purchase_requests (
  org_id uuid not null,
  id uuid not null,
  number text not null,
  requester_id uuid not null,
  department_id uuid,
  expense_account_id uuid,
  purpose text,
  needed_by date,
  est_total numeric(20, 3) not null,
  status request_status not null default 'draft',
  order_id uuid,
  created_at timestamptz not null,
  submitted_at timestamptz,
  version integer not null default 1,
  item_names text not null,
  search text not null
    generated always as (lower(number || ' ' || coalesce(purpose, '') || ' ' || item_names)) stored,
  primary key (org_id, id),
  foreign key (org_id, requester_id) references members,
  foreign key (org_id, department_id) references departments,
  foreign key (org_id, expense_account_id) references accounts,
  check (est_total > 0 or status = 'draft'),
  check ((status = 'ordered') = (order_id is not null))
);
create index on purchase_requests (org_id, requester_id, id);
create index on purchase_requests (org_id, id) where status = 'submitted';
create index purchase_requests_approved on purchase_requests (org_id, id)
  include (expense_account_id, department_id, est_total, number) where status = 'approved';
create index purchase_requests_drafts on purchase_requests (org_id, id) where status = 'draft';
call isolate_by_org('purchase_requests');

create table request_lines (
  org_id uuid not null,
  request_id uuid not null,
  position integer not null,
  item_id uuid not null,
  qty numeric(15, 3) not null check (qty > 0),
  est_unit_cost numeric(20, 4) not null check (est_unit_cost >= 0),
  value numeric(20, 3) not null,
  primary key (org_id, request_id, position),
  foreign key (org_id, request_id) references purchase_requests on delete cascade,
  foreign key (org_id, item_id) references items
);
create index on request_lines (org_id, item_id);
call isolate_by_org('request_lines');

create type order_status as enum ('draft', 'sent', 'partially_received', 'received', 'cancelled');

create table purchase_orders (
  org_id uuid not null,
  id uuid not null,
  number text not null,
  request_id uuid,
  supplier_id uuid not null,
  warehouse_id uuid not null,
  expense_account_id uuid not null,
  department_id uuid,
  due_date date,
  note text,
  total numeric(20, 3) not null check (total > 0),
  status order_status not null default 'draft',
  created_at timestamptz not null,
  -- Who last asked for approval, and when. They stay once it is decided.
  submitted_by uuid,
  submitted_at timestamptz,
  awaiting_approval boolean not null default false,
  sent_on date,
  mail_id uuid,
  mailed_to text,
  first_received_on date,
  last_received_on date,
  -- Set when the order is completed or closed short.
  posted_on date,
  -- Set while a reversed receipt or return entry waits to be posted again.
  reversed_on date,
  -- The receipt entry that stands.
  entry_id uuid,
  -- The standing receipt entry less the standing return entries.
  posted_amount numeric(20, 3) not null default 0 check (posted_amount >= 0),
  -- The order's share of payables. Below 0, the supplier owes a refund.
  owed numeric(20, 3) not null default 0,
  version integer not null default 1,
  item_names text not null,
  search text not null generated always as (lower(number || ' ' || item_names)) stored,
  primary key (org_id, id),
  foreign key (org_id, request_id) references purchase_requests,
  foreign key (org_id, supplier_id) references suppliers,
  foreign key (org_id, warehouse_id) references warehouses,
  foreign key (org_id, expense_account_id) references accounts,
  foreign key (org_id, department_id) references departments,
  foreign key (org_id, submitted_by) references members,
  foreign key (org_id, entry_id) references journal_entries,
  check (status = 'draft' or not awaiting_approval),
  check (posted_on is null or status in ('received', 'cancelled'))
);
create unique index one_live_order_per_request on purchase_orders (org_id, request_id)
  where status <> 'cancelled' and request_id is not null;
create index on purchase_orders (org_id, supplier_id, id);
create index on purchase_orders (org_id, id) where status = 'draft';
create index purchase_orders_to_receive on purchase_orders (org_id, id)
  include (expense_account_id, department_id, total, number)
  where status in ('sent', 'partially_received');
create index on purchase_orders (org_id, id) where owed <> 0;
create index on purchase_orders (entry_id) where entry_id is not null;
call isolate_by_org('purchase_orders');
alter table purchase_requests add foreign key (org_id, order_id) references purchase_orders;

-- Row-level security hides an enum's statistics from the planner, which then takes all statuses to
-- be equally common. This tells it that those asked for, the open ones, are rare.
alter table purchase_requests alter status set (n_distinct = 300);
alter table purchase_orders alter status set (n_distinct = 300);

create table order_lines (
  org_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  position integer not null,
  item_id uuid not null,
  qty numeric(15, 3) not null check (qty > 0),
  unit_price numeric(20, 4) not null check (unit_price >= 0),
  value numeric(20, 3) not null,
  received_qty numeric(15, 3) not null default 0,
  -- Returned after posting. An earlier return lowers received_qty instead.
  returned_qty numeric(15, 3) not null default 0,
  primary key (org_id, id),
  unique (org_id, order_id, position),
  foreign key (org_id, order_id) references purchase_orders,
  foreign key (org_id, item_id) references items,
  constraint never_over_received check (received_qty between 0 and qty),
  constraint never_over_returned check (returned_qty between 0 and received_qty)
) with (fillfactor = 85);
create index on order_lines (org_id, item_id);
call isolate_by_org('order_lines');

create type receipt_kind as enum ('receipt', 'return');

create table receipts (
  org_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  kind receipt_kind not null,
  number text not null,
  date date not null,
  delivery_note text,
  reason text,
  warehouse_id uuid not null,
  value numeric(20, 3) not null check (value >= 0),
  -- A return after posting has an entry of its own; entry_id is the one that stands.
  after_posting boolean not null default false,
  entry_id uuid,
  recorded_by uuid not null,
  recorded_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, order_id) references purchase_orders,
  foreign key (org_id, warehouse_id) references warehouses,
  foreign key (org_id, entry_id) references journal_entries,
  foreign key (org_id, recorded_by) references members
);
create index on receipts (org_id, order_id);
create index on receipts (entry_id) where entry_id is not null;
call isolate_by_org('receipts');

create table receipt_lines (
  org_id uuid not null,
  receipt_id uuid not null,
  line_id uuid not null,
  qty numeric(15, 3) not null check (qty > 0),
  value numeric(20, 3) not null check (value >= 0),
  primary key (org_id, receipt_id, line_id),
  foreign key (org_id, receipt_id) references receipts,
  foreign key (org_id, line_id) references order_lines
);
call isolate_by_org('receipt_lines');
call make_append_only('receipt_lines');

create type purchase_event_kind as enum (
  'drafted', 'submitted', 'withdrawn', 'approved', 'auto_approved', 'self_approved', 'rejected',
  'order_drafted', 'order_submitted', 'order_withdrawn', 'order_approved', 'order_rejected',
  'sent', 'partly_received', 'received', 'returned', 'cancelled', 'closed_short');

-- An order's events also name its request, whose timeline so runs on to the delivery.
create table purchase_events (
  org_id uuid not null,
  id uuid not null,
  request_id uuid,
  order_id uuid,
  kind purchase_event_kind not null,
  note text,
  member_id uuid not null,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, request_id) references purchase_requests on delete cascade,
  foreign key (org_id, order_id) references purchase_orders,
  foreign key (org_id, member_id) references members
);
create index on purchase_events (org_id, request_id) where request_id is not null;
create index on purchase_events (org_id, order_id) where order_id is not null;
call isolate_by_org('purchase_events');

-- A request counts until its order is sent, and the order from then until it is posted.
create view commitments with (security_invoker) as
select org_id, expense_account_id as account_id, department_id, est_total as amount,
  'request' as kind, id as document_id, number
from purchase_requests
where status = 'approved' and expense_account_id is not null
union all
select r.org_id, r.expense_account_id, r.department_id, r.est_total, 'request', r.id, r.number
from purchase_orders o
join purchase_requests r on r.org_id = o.org_id and r.id = o.request_id
where o.status = 'draft' and r.expense_account_id is not null
union all
select org_id, expense_account_id, department_id, total, 'order', id, number
from purchase_orders
where status in ('sent', 'partially_received');
grant select on commitments to pg_database_owner;

-- The argument is the column, of an order or its lines, that points at the archived row.
create function refuse_archiving_for_open_order() returns trigger language plpgsql as $$
declare
  needed boolean;
begin
  execute format(
    'select exists (
       select from purchase_orders o join order_lines l on l.org_id = o.org_id and l.order_id = o.id
       where o.org_id = $1 and %I = $2
         and (o.status = ''draft'' or o.status in (''sent'', ''partially_received'')))', tg_argv[0])
  into needed using new.org_id, new.id;
  if needed then
    raise exception 'An open order needs this row of %', tg_table_name
      using errcode = 'restrict_violation', constraint = 'needed_by_open_order';
  end if;
  return new;
end $$;

create trigger needed_by_open_order before update of archived on accounts
for each row when (new.archived and not old.archived)
execute function refuse_archiving_for_open_order('expense_account_id');

create trigger needed_by_open_order before update of archived on items
for each row when (new.archived and not old.archived)
execute function refuse_archiving_for_open_order('item_id');

create trigger needed_by_open_order before update of archived on warehouses
for each row when (new.archived and not old.archived)
execute function refuse_archiving_for_open_order('warehouse_id');

create trigger needed_by_open_order before update of archived on suppliers
for each row when (new.archived and not old.archived)
execute function refuse_archiving_for_open_order('supplier_id');

create trigger needed_by_open_order before update of archived on departments
for each row when (new.archived and not old.archived)
execute function refuse_archiving_for_open_order('department_id');
