create table imports (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  member_id uuid not null,
  kind text not null,
  file_name text not null,
  state text not null,
  -- Each column's heading and field, and whether it writes any date with the month first.
  columns jsonb not null default '[]',
  contact_kind text not null default 'buyer',
  mandate_months integer,
  -- Goes up with each change of settings or of state, which ends the work begun before it.
  revision integer not null default 0,
  row_count integer not null default 0,
  imported integer not null default 0,
  merged integer not null default 0,
  rejected integer not null default 0,
  photos_fetched integer not null default 0,
  photos_failed integer not null default 0,
  failure jsonb,
  attempts integer not null default 0,
  due_at timestamptz,
  released_at timestamptz,
  created_at timestamptz not null,
  unique (agency_id, id),
  foreign key (agency_id, member_id) references members (agency_id, id)
);
create index on imports (agency_id, due_at) where due_at is not null;

-- A file that is too heavy for the API to open, until the job process has read it.
create table import_files (
  agency_id uuid not null,
  import_id uuid not null,
  rank integer not null,
  bytes bytea not null,
  primary key (import_id, rank),
  foreign key (agency_id, import_id) references imports (agency_id, id) on delete cascade
);

-- A row leaves in the transaction that imports it. One with something to report stays for a while.
create table import_rows (
  agency_id uuid not null,
  import_id uuid not null,
  rank integer not null,
  line integer not null,
  cells json not null,
  faults json,
  outcome text,
  problems json,
  primary key (import_id, rank),
  foreign key (agency_id, import_id) references imports (agency_id, id) on delete cascade
);
create index on import_rows (import_id, outcome, rank) where outcome is not null;

-- The photos that came inside a zip, by their path, until the properties that name them have taken them.
create table import_pictures (
  agency_id uuid not null,
  import_id uuid not null,
  name text not null,
  bytes bytea not null,
  primary key (import_id, name),
  foreign key (agency_id, import_id) references imports (agency_id, id) on delete cascade
);

create table import_photos (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  import_id uuid not null,
  property_id uuid not null,
  urls text[] not null,
  attempts integer not null default 0,
  due_at timestamptz not null,
  foreign key (agency_id, import_id) references imports (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create index on import_photos (agency_id, due_at);
create index on import_photos (import_id);

create table export_links (
  token_hash bytea primary key,
  agency_id uuid not null,
  member_id uuid not null,
  language text not null,
  expires_at timestamptz not null,
  foreign key (agency_id, member_id) references members (agency_id, id)
);
