-- Never edited, except to close it: an inspector compares past ads with the register.
create table listing_versions (
  id bigint generated always as identity primary key,
  agency_id uuid not null,
  property_id uuid not null,
  transaction text not null,
  type text not null,
  content json not null,
  published_at timestamptz not null,
  ended_at timestamptz,
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create index on listing_versions (property_id, id);
create index on listing_versions (agency_id, id) include (transaction, type) where ended_at is null;

-- A property's current ad. It lapses with its mandate, and is looked at again at due_at.
create table listings (
  property_id uuid primary key,
  agency_id uuid not null,
  version_id bigint,
  digest text,
  dated_at timestamptz,
  lapses_at timestamptz,
  due_at timestamptz,
  waived_class text,
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create index on listings (due_at) where due_at is not null;
create index on listings (agency_id, due_at);

create table portal_accounts (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  portal text,
  name text not null,
  format text not null,
  options jsonb not null default '{}',
  account_id text,
  url text,
  username text,
  sealed_password text,
  file_name text,
  host_key text,
  sign_in_url text,
  sealed_token text,
  token_expires_at timestamptz,
  -- The {code, name} of each site chosen behind an API.
  sites jsonb not null default '[]',
  -- Set by a 429.
  paused_until timestamptz,
  feed_token text unique,
  paused boolean not null default false,
  confirmed boolean not null,
  -- A change of settings raises revision, and the file is sent again until sent_revision has caught up.
  revision integer not null default 0,
  sent_revision integer not null default 0,
  due_at timestamptz,
  -- Above 0 while an upload holds the row. Failed uploads are counted in failures.
  attempts integer not null default 0,
  failures integer not null default 0,
  failure jsonb,
  failing_since timestamptz,
  waiting_since timestamptz,
  uploads_that_day integer not null default 0,
  delivered_at timestamptz,
  created_at timestamptz not null,
  for_grouping boolean not null default false,
  unique (agency_id, id),
  check ((url is null) <> (feed_token is null))
);
create index on portal_accounts (agency_id, due_at) where due_at is not null;

create table publications (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  property_id uuid not null,
  target text not null,
  portal_account_id uuid,
  -- Tells two accounts on one portal apart.
  target_key text not null generated always as (coalesce(portal_account_id::text, target)) stored,
  enabled boolean not null default true,
  -- The version that the target should show, and the one that it has. Null is no ad.
  version_id bigint,
  shown_version_id bigint,
  missing text[] not null default '{}',
  failure jsonb,
  last_push_at timestamptz,
  -- For an API: the ad's id there, what it waits for, when to call about it next, and each site's last report.
  remote_id text,
  awaits text check (awaits in ('sending', 'verdict')),
  check_at timestamptz,
  sites jsonb not null default '[]',
  reported_at timestamptz,
  state text not null generated always as (
    case
      when missing <> '{}' then 'error'
      when version_id is distinct from shown_version_id or awaits is not null then case when failure is null then 'pending' else 'error' end
      when version_id is null then 'removed'
      else 'live'
    end) stored,
  unique (property_id, target_key),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, portal_account_id) references portal_accounts (agency_id, id) on delete cascade
);
create index on publications (agency_id, id);
create index on publications (agency_id, target_key, version_id);
create index on publications (portal_account_id, state);
create index on publications (portal_account_id) where version_id is distinct from shown_version_id or awaits is not null;
create index on publications (portal_account_id, check_at) where check_at is not null;
create index on publications (agency_id, property_id) where missing <> '{}';

create table page_views (
  agency_id uuid not null,
  property_id uuid not null,
  day date not null,
  count integer not null,
  primary key (property_id, day),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);

-- Keyed hashes of who saw which page on a day, kept only so that a reload is not a second view.
create table page_visits (
  agency_id uuid not null,
  day date not null,
  key bytea not null,
  primary key (agency_id, day, key)
);

create table webhooks (
  agency_id uuid primary key references agencies,
  url text not null,
  sealed_secret text not null,
  failure jsonb,
  delivered_at timestamptz
);

create table webhook_calls (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references webhooks on delete cascade,
  changes jsonb not null,
  attempts integer not null default 0,
  due_at timestamptz not null,
  created_at timestamptz not null
);
create index on webhook_calls (agency_id, due_at);
