create type import_kind as enum
  ('accounts', 'journal', 'budget', 'items', 'stock', 'suppliers', 'employees');

-- Journal and stock files add to what is there, so a second sending must be noticed.
create table imported_files (
  org_id uuid not null references orgs,
  kind import_kind not null,
  fingerprint bytea not null,
  imported_at timestamptz not null,
  primary key (org_id, kind, fingerprint)
);
call isolate_by_org('imported_files');

-- Written beside a running import's transaction, so that any server process can report on it.
create unlogged table import_progress (
  org_id uuid not null,
  member_id uuid not null,
  kind import_kind not null,
  done integer not null,
  total integer not null,
  primary key (org_id, member_id, kind)
);
call isolate_by_org('import_progress');
