-- The text is stored as a key and its parameters, so that each reader gets their own language.
create table notifications (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  message_key text not null,
  detail_key text,
  params jsonb not null,
  link text not null,
  read boolean not null default false,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, member_id) references members
);
create index on notifications (org_id, member_id, at, id);
create index on notifications (org_id, member_id) where not read;
call isolate_by_org('notifications');
