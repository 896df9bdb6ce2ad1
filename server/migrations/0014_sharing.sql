create table sharing_defaults (
  agency_id uuid primary key references agencies,
  default_scope text not null default 'none',
  exclusive_only boolean not null default true
);

-- A partnership is two rows with one id, one for each side.
create table partners (
  id uuid not null,
  agency_id uuid not null references agencies,
  partner_agency_id uuid not null references agencies,
  fee_share_pct float8 not null,
  created_at timestamptz not null,
  primary key (agency_id, partner_agency_id),
  check (agency_id <> partner_agency_id)
);
create index on partners (id);

create table groupings (
  id uuid primary key default gen_random_uuid(),
  -- The member that runs it.
  agency_id uuid not null references agencies,
  name text not null,
  fee_share_pct float8 not null,
  created_at timestamptz not null
);

create table grouping_members (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  grouping_id uuid not null references groupings on delete cascade,
  created_at timestamptz not null,
  unique (grouping_id, agency_id)
);
create index on grouping_members (agency_id);

create table sharing_invites (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  -- Null for a partnership.
  grouping_id uuid references groupings on delete cascade,
  fee_share_pct float8,
  code_hash bytea not null unique,
  sealed_code text not null,
  request_id uuid,
  used_at timestamptz,
  expires_at timestamptz not null
);
create index on sharing_invites (agency_id, expires_at);

create table shared_feeds (
  -- Never chosen by a caller: it stands beside agencies' ids as a source of listings.
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  name text not null,
  fee_share_pct float8 not null,
  -- The address is sealed with the login, since it often holds a key.
  sealed_access text not null,
  host text not null,
  host_key text,
  file_digest text,
  listing_count integer not null default 0,
  problem_count integer not null default 0,
  problems jsonb not null default '[]',
  failure jsonb,
  -- Raised by each request for a pull, which lets the one under way know that it is out of date.
  revision integer not null default 0,
  attempts integer not null default 0,
  waiting boolean not null default true,
  due_at timestamptz not null,
  pulled_at timestamptz,
  created_at timestamptz not null
);
create index on shared_feeds (agency_id, due_at);

-- All that another agency's lists, searches, maps and matches can read. It is written from the public view alone.
create table shared_listings (
  id uuid primary key,
  -- The holder, or for a feed's listing the agency that pulls it.
  agency_id uuid not null references agencies,
  feed_id uuid references shared_feeds on delete cascade,
  source_id uuid not null generated always as (coalesce(feed_id, agency_id)) stored,
  shared_at timestamptz not null,
  price integer not null,
  rooms integer not null,
  surface_m2 float8 not null,
  lat float8,
  lng float8,
  with_groupings boolean not null default false,
  -- While it has a mandate, so that no job is needed at midnight. Empty once the share has ended.
  shown_during tstzmultirange not null default '{(,)}',
  type text not null,
  transaction text not null,
  status text not null,
  search_text text not null,
  reference text not null,
  precision text,
  title text,
  city text,
  bedrooms integer,
  energy_class text,
  exclusive boolean not null,
  photo_keys text[] not null default '{}',
  outside boolean not null default false,
  cover_url text,
  -- A feed's whole listing.
  content jsonb,
  -- The row stays a while, so that a buyer's answer survives a pause in the share.
  ended_at timestamptz
);
-- Each order carries the filters' columns, so that rows which do not fit are passed over inside the index.
create index on shared_listings (shared_at, id, price, rooms, surface_m2, type, transaction);
create index on shared_listings (price, id, rooms, surface_m2, type, transaction);
create index on shared_listings (surface_m2, id, price, rooms, type, transaction);
create index on shared_listings (source_id, shared_at, id);
create index on shared_listings (feed_id) where feed_id is not null;
create index on shared_listings (lat, lng);
create index on shared_listings using gist (box(point(lng, lat)));
create index on shared_listings using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on shared_listings using gin (photo_keys) with (gin_pending_list_limit = 256);

-- Apart from matches, so that no query which joins those to properties can reach another agency's record.
create table shared_matches (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  property_id uuid not null references shared_listings on delete cascade,
  contact_id uuid not null,
  score integer not null,
  state text not null default 'new',
  misses text[] not null,
  created_at timestamptz not null,
  unique (contact_id, property_id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id) on delete cascade
);
create index on shared_matches (property_id, agency_id, score, id);
create index on shared_matches (agency_id, created_at, score, id);

create table viewing_requests (
  id uuid primary key default gen_random_uuid(),
  -- The side that asks. The holder never sees contact_id.
  agency_id uuid not null,
  member_id uuid not null,
  contact_id uuid,
  holder_id uuid not null,
  property_id uuid not null,
  -- What the asking side saw of the listing then.
  listing jsonb not null,
  start timestamptz not null,
  note text,
  state text not null default 'asked',
  reply text,
  created_at timestamptz not null,
  foreign key (agency_id, member_id) references members (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id) on delete cascade,
  foreign key (holder_id, property_id) references properties (agency_id, id)
);
create index on viewing_requests (agency_id, created_at, id);
create index on viewing_requests (holder_id, created_at, id);
create index on viewing_requests (property_id);
create index on viewing_requests (contact_id) where contact_id is not null;
