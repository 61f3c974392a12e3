create table suppliers (
  org_id uuid not null references orgs,
  id uuid not null,
  name text not null,
  tax_number text,
  phone text,
  email text,
  contact_name text,
  address text,
  payment_terms_days integer check (payment_terms_days >= 0),
  archived boolean not null default false,
  version integer not null default 1,
  sort_name text not null generated always as (lower(name)) stored,
  search text not null generated always as (lower(
    name || ' ' || coalesce(tax_number, '') || ' ' || coalesce(phone, '')
    || ' ' || coalesce(email, '') || ' ' || coalesce(contact_name, ''))) stored,
  primary key (org_id, id)
);
create index on suppliers (org_id, archived, sort_name, id);
call isolate_by_org('suppliers');
