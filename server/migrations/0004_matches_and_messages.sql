create table matches (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  property_id uuid not null,
  contact_id uuid not null,
  score integer not null,
  state text not null default 'new',
  misses text[] not null,
  created_at timestamptz not null,
  unique (contact_id, property_id),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id)
);
create index on matches (property_id, score, id);
create index on matches (agency_id, created_at, score);

create table messages (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  contact_id uuid not null,
  property_id uuid,
  channel text not null,
  purpose text not null,
  status text not null default 'queued',
  hold_reason text,
  address text,
  subject text,
  body text,
  attempts integer not null default 0,
  provider_id text,
  error text,
  -- When a sender may next take it. Null once it is settled, and while it is held with no end in sight.
  due_at timestamptz,
  sent_at timestamptz,
  created_at timestamptz not null,
  unique (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create unique index one_alert_per_match on messages (property_id, contact_id) where purpose = 'alert';
create index on messages (due_at) where due_at is not null;
create index on messages (contact_id, created_at, id);
create index on messages (agency_id, created_at, id);
