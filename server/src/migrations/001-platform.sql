-- Requests run as pg_database_owner, which owns no table and so is bound by row-level security.

create function current_org() returns uuid language sql stable parallel safe
as $$ select nullif(current_setting('app.org', true), '')::uuid $$;

-- Call this for every table with an org_id.
create procedure isolate_by_org(target regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('create policy own_org on %s using (org_id = current_org())', target);
  execute format('grant select, insert, update, delete on %s to pg_database_owner', target);
end $$;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'Rows of % are never changed or deleted', tg_table_name
    using errcode = 'restrict_violation';
end $$;

create procedure make_append_only(target regclass) language plpgsql as $$
begin
  execute format(
    'create trigger append_only before update or delete or truncate on %s
     for each statement execute function refuse_change()', target);
end $$;

create table idempotent_writes (
  user_id uuid not null,
  key text not null,
  request_hash bytea not null,
  reply text not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotent_writes (created_at);

create type mail_status as enum ('queued', 'sent', 'failed');

-- The fate of each mail. Its content stays in the job, which is deleted once it is sent.
create table outgoing_mail (
  id uuid primary key,
  caused_by_user_id uuid,
  status mail_status not null default 'queued',
  queued_at timestamptz not null,
  sent_at timestamptz
);
create index on outgoing_mail (caused_by_user_id, queued_at);

grant select, insert on idempotent_writes, outgoing_mail to pg_database_owner;

create function queue_job(task text, payload json, max_attempts integer) returns void
language plpgsql security definer set search_path = pg_catalog as $$
begin
  perform graphile_worker.add_job(task, payload, max_attempts => max_attempts);
end $$;
revoke all on function queue_job from public;
grant execute on function queue_job to pg_database_owner;
