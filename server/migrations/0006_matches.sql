create table matches (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  property_id uuid not null,
  contact_id uuid not null,
  score integer not null,
  state text not null default 'new',
  misses text[] not null,
  created_at timestamptz not null,
  -- Found during an import, and so never mailed.
  imported boolean not null default false,
  unique (contact_id, property_id),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id)
);
create index on matches (property_id, score, id);
create index on matches (agency_id, created_at, score);
