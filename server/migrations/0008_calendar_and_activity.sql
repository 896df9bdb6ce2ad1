create table appointments (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  member_id uuid not null,
  author_id uuid,
  contact_id uuid,
  property_id uuid,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at),
  kind text not null,
  outcome text,
  interest text,
  feedback text,
  title text,
  place text,
  note text,
  created_at timestamptz not null,
  foreign key (agency_id, member_id) references members (agency_id, id),
  foreign key (agency_id, author_id) references members (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create index on appointments (agency_id, starts_at, id) include (ends_at, member_id, outcome);
create index on appointments (member_id, starts_at, id, ends_at);
create index on appointments (contact_id, starts_at) where contact_id is not null;
create index on appointments (property_id, starts_at) where property_id is not null;

-- One row per fact, so that a fact can be moved or taken back.
create table activity_events (
  agency_id uuid not null,
  kind text not null,
  source_id text not null,
  member_id uuid not null,
  at timestamptz not null,
  day date not null,
  primary key (agency_id, kind, source_id),
  foreign key (agency_id, member_id) references members (agency_id, id)
);
create index on activity_events (agency_id, kind, day, at);

-- Their sums, so that a year costs the same however busy it was.
create table activity_days (
  agency_id uuid not null,
  day date not null,
  member_id uuid not null,
  calls integer not null default 0,
  viewings integer not null default 0,
  mandates integer not null default 0,
  sales integer not null default 0,
  messages integer not null default 0,
  primary key (agency_id, day, member_id),
  foreign key (agency_id, member_id) references members (agency_id, id)
);
