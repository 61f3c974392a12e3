create type ticket_kind as enum ('maintenance', 'upgrade');
create type ticket_priority as enum ('low', 'medium', 'high');
create type ticket_status as enum ('open', 'in_progress', 'resolved', 'closed');

create table tickets (
  org_id uuid not null references orgs,
  id uuid not null,
  number text not null,
  kind ticket_kind not null,
  subject text not null,
  asset text,
  description text not null,
  priority ticket_priority not null,
  status ticket_status not null default 'open',
  created_by uuid not null,
  created_at timestamptz not null,
  -- Cleared on reopening, when the ticket starts to age again.
  resolved_at timestamptz,
  version integer not null default 1,
  search text not null generated always as (lower(
    number || ' ' || subject || ' ' || coalesce(asset, '') || ' ' || description)) stored,
  primary key (org_id, id),
  unique (org_id, number),
  foreign key (org_id, created_by) references members,
  check ((resolved_at is null) = (status in ('open', 'in_progress')))
);
create index on tickets (org_id, created_at, id);
create index on tickets (org_id, created_by, created_at, id);
create index on tickets (org_id, created_by) where resolved_at is null;
call isolate_by_org('tickets');

create table ticket_events (
  org_id uuid not null,
  ticket_id uuid not null,
  -- The ticket's version after the change. It orders the history, whatever the servers' clocks say.
  version integer not null,
  status ticket_status not null,
  note text,
  at timestamptz not null,
  member_id uuid not null,
  primary key (org_id, ticket_id, version),
  foreign key (org_id, ticket_id) references tickets,
  foreign key (org_id, member_id) references members
);
call isolate_by_org('ticket_events');
call make_append_only('ticket_events');
