create type account_type as enum ('asset', 'liability', 'equity', 'income', 'expense');

create table accounts (
  org_id uuid not null references orgs,
  id uuid not null,
  code text not null,
  name text not null,
  type account_type not null,
  parent_id uuid,
  -- Once a posting or a document names it, an account keeps its type and takes no children.
  used boolean not null default false,
  archived boolean not null default false,
  version integer not null default 1,
  code_key text collate "C" not null generated always as (lower(code)) stored,
  search text not null generated always as (lower(code || ' ' || name)) stored,
  primary key (org_id, id),
  constraint accounts_code_taken unique (code_key, org_id),
  foreign key (org_id, parent_id) references accounts
);
create index on accounts (parent_id) where parent_id is not null;
call isolate_by_org('accounts');

create table books_settings (
  org_id uuid primary key references orgs,
  locked_through date,
  payables_account_id uuid,
  foreign key (org_id, payables_account_id) references accounts
);
call isolate_by_org('books_settings');

create type entry_status as enum ('draft', 'posted', 'reversed');
create type entry_source_type as enum ('manual', 'purchase', 'reversal');
create type entry_source_kind as enum
  ('receipt', 'return', 'invoice_difference', 'payment', 'refund');

create table journal_entries (
  org_id uuid not null,
  id uuid not null,
  date date not null,
  status entry_status not null,
  -- Number, reference, memos and amounts, in lower case.
  search text not null,
  number text,
  reference text not null,
  source_type entry_source_type not null default 'manual',
  source_kind entry_source_kind,
  -- The order of a purchase entry, or the entry that a reversal undoes.
  source_id uuid,
  source_number text,
  line_count integer not null,
  -- The sum of the debits.
  total numeric(24, 3) not null,
  posted_by uuid,
  posted_at timestamptz,
  version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, posted_by) references members,
  check (num_nonnulls(number, posted_by, posted_at) = case status when 'draft' then 0 else 3 end),
  check (status = 'draft' or line_count >= 2),
  check ((source_type = 'manual') = (source_id is null))
);
-- The "is not null" here and on the lines keeps an index to the queries that name that column.
-- While a table is small, the planner may otherwise settle on it for look-ups by id, and a first
-- import then slows with the square of its size.
create index journal_entries_by_date on journal_entries (org_id, date, id) where date is not null;
create index journal_entries_drafts on journal_entries (org_id, date, id) where status = 'draft';
create index journal_entries_reversed on journal_entries (org_id, date, id)
  where status = 'reversed';
create index journal_entries_not_manual on journal_entries (org_id, date, id)
  where source_type <> 'manual';
create index on journal_entries (source_id) where source_id is not null;
create unique index journal_entries_reversed_once on journal_entries (source_id)
  where source_type = 'reversal';
call isolate_by_org('journal_entries');

-- Drafts keep their lines apart, so that journal_lines holds posted lines and nothing else.
create table journal_draft_lines (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  entry_id uuid not null,
  line_no integer not null,
  account_id uuid not null,
  department_id uuid,
  debit numeric(20, 3) not null,
  credit numeric(20, 3) not null,
  memo text,
  primary key (org_id, entry_id, line_no),
  foreign key (org_id, entry_id) references journal_entries on delete cascade,
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, department_id) references departments,
  check (least(debit, credit) = 0)
);
call isolate_by_org('journal_draft_lines');

create table journal_lines (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  entry_id uuid not null,
  line_no integer not null check (line_no >= 1),
  date date not null,
  posting_order bigint generated always as identity,
  account_id uuid not null,
  debit numeric(20, 3) not null,
  credit numeric(20, 3) not null,
  department_id uuid,
  supplier_id uuid,
  memo text,
  primary key (org_id, entry_id, line_no),
  foreign key (org_id, entry_id) references journal_entries,
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, department_id) references departments,
  constraint journal_lines_one_side
    check (least(debit, credit) = 0 and debit + credit > 0 and debit + credit <> 'NaN')
);
create index journal_lines_by_account on journal_lines (org_id, account_id, date, posting_order)
  include (entry_id) where account_id is not null;
create index journal_lines_by_department
  on journal_lines (org_id, department_id, account_id, date, posting_order)
  where department_id is not null;
create index journal_lines_by_date on journal_lines (org_id, date)
  include (account_id, department_id, debit, credit) where date is not null;
create index journal_lines_by_supplier on journal_lines (org_id, supplier_id, date, posting_order)
  where supplier_id is not null;
call isolate_by_org('journal_lines');
call make_append_only('journal_lines');

-- The sums of journal_lines. `month` is the month's first day.
create table account_totals (
  org_id uuid not null,
  account_id uuid not null,
  month date not null,
  department_id uuid,
  debit numeric(30, 3) not null,
  credit numeric(30, 3) not null,
  unique nulls not distinct (org_id, account_id, month, department_id),
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, department_id) references departments
) with (fillfactor = 80);
call isolate_by_org('account_totals');

-- A posted entry can only ever be marked as reversed.
create function guard_posted_entry() returns trigger language plpgsql as $$
declare
  allowed journal_entries := old;
begin
  allowed.status := 'reversed';
  if tg_op = 'UPDATE' and old.status = 'posted' and new is not distinct from allowed then
    return new;
  end if;
  raise exception 'The posted entry % is never changed or deleted', old.number
    using errcode = 'restrict_violation';
end $$;
create trigger posted_is_final before update or delete on journal_entries
for each row when (old.status <> 'draft') execute function guard_posted_entry();
create trigger never_emptied before truncate on journal_entries
for each statement execute function refuse_change();

-- By the time it commits, a posted entry has exactly line_count lines, and they balance.
create function check_posted_entry() returns trigger language plpgsql as $$
begin
  if (
    select count(*) = new.line_count and sum(debit) = new.total and sum(credit) = new.total
    from journal_lines where org_id = new.org_id and entry_id = new.id
  ) is not true then
    raise exception 'The entry % is not balanced', new.number using errcode = 'check_violation';
  end if;
  if new.status = 'reversed' then
    perform from journal_entries
    where org_id = new.org_id and source_id = new.id and source_type = 'reversal'
      and status = 'posted';
    if not found then
      raise exception 'The entry % has no reversal', new.number using errcode = 'check_violation';
    end if;
  end if;
  return null;
end $$;
create constraint trigger posted_is_whole after insert or update on journal_entries
initially deferred for each row when (new.status <> 'draft') execute function check_posted_entry();

-- A line takes one of its entry's line_count places. They are all taken at posting, so no line
-- can be added later.
create function check_line_places() returns trigger language plpgsql as $$
begin
  perform from added l
  where (
    select e.status <> 'draft' and e.date = l.date and l.line_no <= e.line_count
    from journal_entries e where e.org_id = l.org_id and e.id = l.entry_id
  ) is not true;
  if found then
    raise exception 'Lines are written only when their entry is posted'
      using errcode = 'restrict_violation';
  end if;
  return null;
end $$;
create trigger lines_have_places after insert on journal_lines
referencing new table as added for each statement execute function check_line_places();
