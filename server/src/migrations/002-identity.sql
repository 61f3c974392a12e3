create type user_language as enum ('en', 'ar');

create table users (
  id uuid primary key,
  email text not null unique check (email = lower(email)),
  name text,
  language user_language not null,
  password_hash text,
  created_at timestamptz not null
);

create table sign_ins (
  id uuid primary key,
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on sign_ins (user_id);

create table access_tokens (
  hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on access_tokens (sign_in_id);

create table refresh_tokens (
  hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on refresh_tokens (sign_in_id);

grant select, insert, update, delete on users, sign_ins, access_tokens, refresh_tokens
  to pg_database_owner;
