create table ad_feeds (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  name text not null,
  enabled boolean not null,
  every_hours integer not null,
  -- Sealed, since the address or the request may hold a key too.
  connection text not null,
  layout jsonb not null,
  due_at timestamptz,
  attempts integer not null default 0,
  last_success jsonb,
  last_error jsonb,
  created_at timestamptz not null
);
create index on ad_feeds (agency_id, due_at);

create table ads (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  source_name text not null,
  external_id text not null,
  title text not null,
  price integer,
  previous_price integer,
  address text,
  phone text,
  seller_name text,
  type text,
  surface_m2 float8,
  rooms integer,
  description text,
  url text,
  no_agencies boolean not null default false,
  state text not null default 'new',
  next_follow_up date,
  assignee_id uuid,
  consent_calls boolean not null default false,
  consent_sms boolean not null default false,
  consent_proofs jsonb not null default '{}',
  log jsonb not null default '[]',
  has_twin boolean not null default false,
  contact_id uuid,
  property_id uuid,
  -- What the feed last said, so that saying it again does not undo an agent's corrections.
  feed_values jsonb,
  phone_fingerprint text,
  address_fingerprint text,
  search_text text not null,
  posted_at timestamptz not null,
  created_at timestamptz not null,
  unique (agency_id, source_name, external_id),
  foreign key (agency_id, assignee_id) references members (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create index on ads (agency_id, posted_at, id);
create index on ads (agency_id, state, posted_at, id);
create index on ads (assignee_id, posted_at, id) where assignee_id is not null;
create index on ads (assignee_id, next_follow_up, id) where next_follow_up is not null;
create index on ads (agency_id, phone) where log <> '[]';
create index on ads (contact_id) where contact_id is not null;
create index on ads using gin (agency_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

-- Two ads that share a mark are probably of one home.
create table ad_marks (
  mark text collate "C" not null,
  ad_id uuid not null references ads on delete cascade,
  primary key (mark, ad_id)
);
create index on ad_marks (ad_id);

-- The do-not-contact list. A fingerprint is a keyed hash, and a hint too little to reach anyone by.
create table objections (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  fingerprint text not null,
  kind text not null,
  hint text,
  author_name text,
  created_at timestamptz not null,
  unique (agency_id, fingerprint)
);
create index on objections (agency_id, created_at, id);
