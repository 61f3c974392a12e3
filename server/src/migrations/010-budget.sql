create type budget_level as enum ('ok', 'warning', 'over');

create table budget_lines (
  org_id uuid not null,
  id uuid not null,
  fiscal_year integer not null,
  account_id uuid not null,
  department_id uuid,
  amount numeric(20, 3) not null check (amount >= 0),
  -- The highest level that people have been told of.
  alerted budget_level not null default 'ok',
  version integer not null default 1,
  primary key (org_id, id),
  constraint budget_line_taken unique nulls not distinct (org_id, fiscal_year, account_id, department_id),
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, department_id) references departments
);
call isolate_by_org('budget_lines');

create table budget_revisions (
  org_id uuid not null,
  line_id uuid not null,
  -- The line's version once it had this amount.
  version integer not null,
  amount numeric(20, 3) not null,
  note text,
  member_id uuid not null,
  at timestamptz not null,
  primary key (org_id, line_id, version),
  foreign key (org_id, line_id) references budget_lines on delete cascade,
  foreign key (org_id, member_id) references members
);
call isolate_by_org('budget_revisions');

create function freeze_currency_and_year() returns trigger language plpgsql as $$
begin
  -- Postings and budget lines share this lock, so one that is under way is waited for.
  perform pg_advisory_xact_lock(hashtextextended('books ' || new.id, 0));
  if exists (select from account_totals where org_id = new.id)
    or exists (select from budget_lines where org_id = new.id) then
    raise exception 'The currency and fiscal year are in use' using errcode = 'restrict_violation',
      constraint = case when new.currency <> old.currency
        then 'orgs_currency_frozen' else 'orgs_start_month_frozen' end;
  end if;
  return new;
end $$;
create trigger frozen_once_used before update on orgs for each row
when (new.currency <> old.currency or new.fiscal_start_month <> old.fiscal_start_month)
execute function freeze_currency_and_year();
