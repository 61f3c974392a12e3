create table warehouses (
  org_id uuid not null references orgs,
  id uuid not null,
  name text not null,
  location text,
  archived boolean not null default false,
  version integer not null default 1,
  name_key text not null generated always as (lower(name)) stored,
  search text not null generated always as (lower(name || ' ' || coalesce(location, ''))) stored,
  primary key (org_id, id),
  constraint warehouses_name_taken unique (org_id, name_key)
);
call isolate_by_org('warehouses');

-- Pages keep some room, so that a movement rewrites its item without touching the indexes.
create table items (
  org_id uuid not null references orgs,
  id uuid not null,
  archived boolean not null default false,
  service boolean not null default false,
  proposed boolean not null default false,
  low_stock boolean not null generated always as
    (on_hand <= reorder_level and not (service or proposed or archived)) stored,
  -- Storekeepers have been told, and won't be again until the stock has risen above the level.
  low_notified boolean not null default false,
  search text not null generated always as
    (lower(name || ' ' || sku || coalesce(' ' || barcode || ' ' || barcode_key, ''))) stored,
  sku text not null,
  sku_key text not null generated always as (lower(sku)) stored,
  barcode text,
  barcode_key text,
  name text not null,
  name_key text not null generated always as (lower(name)) stored,
  unit text not null,
  reorder_level numeric(12, 3) not null default 0 check (reorder_level >= 0),
  last_price numeric(16, 4) check (last_price >= 0),
  on_hand numeric(20, 3) not null default 0 check (on_hand >= 0),
  last_moved_at timestamptz,
  proposed_by uuid,
  version integer not null default 1,
  primary key (org_id, id),
  constraint items_sku_taken unique (org_id, sku_key),
  -- Checked at the end of a statement, so that two items can swap barcodes in one.
  constraint items_barcode_taken unique (org_id, barcode_key) deferrable,
  foreign key (org_id, proposed_by) references members,
  check ((barcode is null) = (barcode_key is null)),
  check (on_hand = 0 or not (service or proposed or archived))
) with (fillfactor = 85);
create index on items (org_id, name_key, id);
create index on items (org_id, name_key, id) where low_stock;
call isolate_by_org('items');

-- Written only under its item's lock.
create table stock_levels (
  org_id uuid not null,
  item_id uuid not null,
  warehouse_id uuid not null,
  on_hand numeric(20, 3) not null check (on_hand >= 0),
  primary key (org_id, item_id, warehouse_id),
  foreign key (org_id, item_id) references items,
  foreign key (org_id, warehouse_id) references warehouses
) with (fillfactor = 85);
create index on stock_levels (warehouse_id, org_id);
call isolate_by_org('stock_levels');

create type movement_kind as enum ('receive', 'issue', 'transfer', 'adjust');
create type movement_ref_type as enum ('receipt', 'return', 'count');

create table movements (
  org_id uuid not null,
  id uuid not null,
  at timestamptz not null,
  -- Orders the movements of one instant.
  seq bigint not null generated always as identity,
  kind movement_kind not null,
  item_id uuid not null,
  warehouse_id uuid not null,
  to_warehouse_id uuid,
  member_id uuid not null,
  department_id uuid,
  qty numeric(20, 3) not null,
  -- What was on hand afterwards: in all, in the warehouse, and where a transfer went.
  balance numeric(20, 3) not null check (balance >= 0),
  warehouse_balance numeric(20, 3) not null check (warehouse_balance >= 0),
  to_warehouse_balance numeric(20, 3),
  -- The item's last purchase price at the time.
  unit_price numeric(16, 4),
  reason text,
  ref_id uuid,
  ref_type movement_ref_type,
  ref_number text,
  primary key (org_id, id),
  foreign key (org_id, item_id) references items,
  foreign key (org_id, warehouse_id) references warehouses,
  foreign key (org_id, to_warehouse_id) references warehouses,
  foreign key (org_id, department_id) references departments,
  foreign key (org_id, member_id) references members,
  check (qty > 0 or kind = 'adjust' and qty <> 0),
  check ((kind = 'transfer') = (to_warehouse_id is not null)),
  check (to_warehouse_id <> warehouse_id)
);
create index on movements (org_id, at, seq);
create index on movements (org_id, item_id, at, seq);
create index on movements (org_id, warehouse_id, at, seq);
create index on movements (org_id, to_warehouse_id, at, seq) where to_warehouse_id is not null;
create index on movements (org_id, ref_id) where ref_id is not null;
create index on movements (org_id, ref_number) where ref_number is not null;
-- Under row-level security an enum can't be an index condition, so each kind has its own index.
create index on movements (org_id, at, seq) where kind = 'receive';
create index on movements (org_id, at, seq) where kind = 'issue';
create index on movements (org_id, at, seq) where kind = 'transfer';
create index on movements (org_id, at, seq) where kind = 'adjust';
create index movements_use on movements (org_id, at)
  include (department_id, item_id, qty, unit_price) where kind = 'issue' and ref_type is null;
call isolate_by_org('movements');
call make_append_only('movements');

-- Each movement as a warehouse sees it. Only a transfer's second row has a side_id: a filter on
-- that branch would keep the planner from merging the two in index order.
create view movement_sides with (security_invoker) as
select m.*, warehouse_id as side_id, warehouse_balance as side_balance,
  case when kind in ('issue', 'transfer') then -qty else qty end as side_change
from movements m
union all
select m.*, to_warehouse_id, to_warehouse_balance, qty::numeric from movements m;
grant select on movement_sides to pg_database_owner;

create type count_status as enum ('open', 'posted', 'cancelled');

create table counts (
  org_id uuid not null,
  id uuid not null,
  number text not null,
  warehouse_id uuid not null,
  status count_status not null default 'open',
  started_at timestamptz not null,
  started_by uuid not null,
  closed_at timestamptz,
  closed_by uuid,
  -- Kept from the lines, so that a list of counts need not read them.
  counted_lines integer not null default 0,
  differing_lines integer not null default 0,
  primary key (org_id, id),
  foreign key (org_id, warehouse_id) references warehouses,
  foreign key (org_id, started_by) references members,
  foreign key (org_id, closed_by) references members
);
create unique index counts_one_open on counts (org_id, warehouse_id) where status = 'open';
create index on counts (org_id, started_at, id);
call isolate_by_org('counts');

-- An item that hasn't been counted has no line.
create table count_lines (
  org_id uuid not null,
  count_id uuid not null,
  item_id uuid not null,
  counted_qty numeric(20, 3) not null check (counted_qty >= 0),
  book_qty numeric(20, 3) not null,
  primary key (org_id, count_id, item_id),
  foreign key (org_id, count_id) references counts,
  foreign key (org_id, item_id) references items
);
call isolate_by_org('count_lines');
