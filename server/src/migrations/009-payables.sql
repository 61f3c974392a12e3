alter table journal_lines add foreign key (org_id, supplier_id) references suppliers;

create table supplier_invoices (
  org_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  supplier_id uuid not null,
  number text not null,
  date date not null,
  due_date date not null check (due_date >= date),
  amount numeric(20, 3) not null check (amount > 0),
  -- The amount less what the order had posted by then. Only a difference has an entry.
  difference numeric(20, 3) not null,
  entry_id uuid,
  recorded_by uuid not null,
  voided_on date,
  primary key (org_id, id),
  unique (org_id, entry_id),
  foreign key (org_id, order_id) references purchase_orders,
  foreign key (org_id, supplier_id) references suppliers,
  foreign key (org_id, entry_id) references journal_entries,
  foreign key (org_id, recorded_by) references members,
  check ((difference = 0) = (entry_id is null))
);
create index on supplier_invoices (org_id, order_id);
create unique index supplier_invoices_one_per_order on supplier_invoices (org_id, order_id)
  include (due_date) where voided_on is null;
create unique index supplier_invoices_number_taken
  on supplier_invoices (org_id, supplier_id, lower(number)) where voided_on is null;
call isolate_by_org('supplier_invoices');

create type payment_kind as enum ('payment', 'refund');

create table supplier_payments (
  org_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  kind payment_kind not null,
  date date not null,
  amount numeric(20, 3) not null check (amount > 0),
  -- The bank or cash account.
  account_id uuid not null,
  reference text,
  entry_id uuid not null,
  recorded_by uuid not null,
  voided_on date,
  primary key (org_id, id),
  unique (org_id, entry_id),
  foreign key (org_id, order_id) references purchase_orders,
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, entry_id) references journal_entries,
  foreign key (org_id, recorded_by) references members
);
create index on supplier_payments (org_id, order_id);
call isolate_by_org('supplier_payments');
