-- The latest "Check the books" of each institution.
create table books_checks (
  org_id uuid primary key references orgs,
  -- Set until the check that was asked for has ended.
  asked_at timestamptz,
  outcome json
);
call isolate_by_org('books_checks');

-- The sums of what was issued for use. `month` is the first day of a month in UTC. The currency
-- can change until the first posting, so the value is kept for each number of places. The
-- warehouse is in the key so that storekeepers don't wait for each other.
create table stock_use_totals (
  org_id uuid not null,
  month date not null,
  warehouse_id uuid not null,
  department_id uuid,
  issues integer not null,
  unpriced integer not null,
  value0 numeric not null,
  value2 numeric not null,
  value3 numeric not null,
  unique nulls not distinct (org_id, month, warehouse_id, department_id),
  foreign key (org_id, warehouse_id) references warehouses,
  foreign key (org_id, department_id) references departments
) with (fillfactor = 80);
call isolate_by_org('stock_use_totals');

insert into stock_use_totals
select org_id, date_trunc('month', at at time zone 'UTC'), warehouse_id, department_id,
  count(*), count(*) - count(unit_price), coalesce(sum(round(qty * unit_price, 0)), 0),
  coalesce(sum(round(qty * unit_price, 2)), 0), coalesce(sum(round(qty * unit_price, 3)), 0)
from movements where kind = 'issue' and ref_type is null group by 1, 2, 3, 4;

-- Valuing stock costs more per row than the planner expects.
alter table stock_levels set (parallel_workers = 3);

create extension if not exists pg_trgm;

-- Under row-level security, LIKE can't use an index. The view is its owner's, and so is free of
-- the policy, and applies the same condition itself.
create procedure make_searchable(target text) language plpgsql as $$
begin
  execute format(
    'create index on %I using gin (search gin_trgm_ops) with (gin_pending_list_limit = 512)', target);
  execute format(
    'create view %I as select * from %I where org_id = current_org()', target || '_searched', target);
  execute format('grant select on %I to pg_database_owner', target || '_searched');
end $$;
call make_searchable('journal_entries');
call make_searchable('purchase_requests');
call make_searchable('purchase_orders');

-- A search passes over the items in this index, without reading their rows.
drop index items_org_id_name_key_id_idx;
create index items_by_name on items (org_id, name_key, id)
  include (archived, service, proposed, proposed_by, search);
