create extension if not exists pg_trgm;
create extension if not exists btree_gin;

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null,
  password_hash text not null,
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- A sign-up's name and password wait here, bound to its own code, and make no user until confirmed.
create table mailed_codes (
  id bigint generated always as identity primary key,
  email text not null,
  purpose text not null,
  code_hash bytea not null,
  display_name text,
  password_hash text,
  wrong_tries integer not null default 0,
  expires_at timestamptz not null
);
create index on mailed_codes (email, purpose);

-- Unlogged, so that counting waits for no disk. A crash of the database only resets the counts.
create unlogged table attempts (
  key bytea primary key,
  count integer not null,
  expires_at timestamptz not null
);

-- These hold codes, so they are encrypted while they wait and deleted once sent.
create table account_mails (
  id uuid primary key default gen_random_uuid(),
  sealed text not null,
  attempts integer not null default 0,
  due_at timestamptz not null
);
create table account_texts (like account_mails including all);

create table agencies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null default 'Europe/Paris',
  language text not null default 'fr',
  first_mandate_number integer not null default 1,
  fee_schedule_url text,
  website_url text,
  postal_address text,
  phone text,
  email text,
  legal_name text,
  registration text,
  card_number text,
  guarantor text,
  logo_key text,
  website_feed_token text not null unique,
  created_at timestamptz not null,
  mail_approved boolean not null default false
);

create table members (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  user_id uuid not null references users,
  role text not null check (role in ('agent', 'manager')),
  display_name text not null,
  phone text,
  self_employed_number text,
  active boolean not null default true,
  created_at timestamptz not null,
  unique (agency_id, id),
  unique (agency_id, user_id)
);
create unique index on members (user_id) where active;

create table invites (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  email text,
  role text not null,
  code_hash bytea not null unique,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  phone text,
  unique (agency_id, email),
  unique (agency_id, phone)
);
