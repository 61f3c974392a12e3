create type user_language as enum ('en', 'ar');

create table users (
  id uuid primary key,
  email text not null unique check (email = lower(email)),
  name text,
  language user_language not null,
  password_hash text,
  email_confirmed boolean not null default false,
  phone text check (phone is null or email_confirmed),
  -- The hash of the sign-up's Idempotency-Key, by which its retry is known.
  sign_up_key bytea,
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
  issued_at timestamptz not null,
  used boolean not null default false,
  superseded_at timestamptz
);
create index on refresh_tokens (sign_in_id);

create type code_purpose as enum ('signIn', 'reset', 'confirmEmail', 'confirmPhone');

-- By address, since signing in by code may be what creates the account.
create table one_time_codes (
  email text not null,
  purpose code_purpose not null,
  hash text not null,
  phone text,
  tries integer not null,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

create table limit_counts (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);

-- The networks from which each address has signed in.
create table known_callers (
  email text not null,
  caller text not null,
  expires_at timestamptz not null,
  primary key (email, caller)
);

grant select, insert, update, delete
  on users, sign_ins, access_tokens, refresh_tokens, one_time_codes, limit_counts, known_callers
  to pg_database_owner;
