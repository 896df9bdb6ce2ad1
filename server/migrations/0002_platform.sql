create table request_answers (
  key bytea primary key,
  agency_id uuid,
  answer text,
  created_at timestamptz not null
);
create index on request_answers (agency_id);

-- A locked row, not a sequence: a transaction that fails gives its number back.
create table counters (
  agency_id uuid not null references agencies,
  name text not null,
  issued integer not null,
  primary key (agency_id, name)
);

create table events (
  id bigint generated always as identity primary key,
  agency_id uuid not null,
  kind text not null,
  subject_id uuid,
  property_id uuid,
  contact_id uuid,
  member_id uuid,
  data jsonb not null,
  at timestamptz not null
);
create index on events (agency_id, id);
create index on events (property_id, id) where property_id is not null;
create index on events (contact_id, id) where contact_id is not null;
create index on events (subject_id, id) where subject_id is not null;

create table pending_reactions (
  id bigint generated always as identity primary key,
  agency_id uuid not null,
  event_id bigint not null,
  reaction text not null,
  attempts integer not null default 0,
  due_at timestamptz not null
);
create index on pending_reactions (agency_id, due_at, id);

create table daily_runs (
  agency_id uuid primary key references agencies,
  due_at timestamptz not null,
  succeeded_at timestamptz
);
