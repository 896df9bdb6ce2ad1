create table enquiries (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  source text not null,
  source_name text,
  property_id uuid,
  contact_id uuid,
  assignee_id uuid,
  state text not null,
  -- The place in the funnel that a viewing, an offer or a deed has given it.
  stage smallint not null default 0,
  created_at timestamptz not null,
  answered_at timestamptz,
  wait_minutes float8 generated always as (date_part('epoch', answered_at - created_at) / 60) stored,
  -- As the person gave them, which may differ from the contact's.
  name text,
  email text,
  phone text,
  message text,
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, assignee_id) references members (agency_id, id)
);
create index on enquiries (agency_id, created_at, id) include (contact_id, assignee_id, source, source_name, stage, wait_minutes);
create index on enquiries (agency_id, state, created_at, id) include (assignee_id);
create index on enquiries (property_id, created_at, id);
create index on enquiries (contact_id, created_at, id);

create table inboxes (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null unique references agencies,
  settings jsonb not null,
  sealed_password text not null,
  -- How far the folder has been read: {since, uidValidity, lastUid}.
  position jsonb not null,
  read_at timestamptz,
  problem text,
  due_at timestamptz not null,
  attempts integer not null default 0
);
create index on inboxes (agency_id, due_at);

-- Keyed hashes of the mails already taken, since a server may renumber a folder.
create table mails_read (
  agency_id uuid not null references agencies,
  fingerprint bytea not null,
  primary key (agency_id, fingerprint)
);

create table offers (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  property_id uuid not null,
  contact_id uuid not null,
  member_id uuid not null,
  state text not null,
  amount integer not null,
  counter_amount integer,
  financing text,
  expires_on date,
  note text,
  created_at timestamptz not null,
  unique (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, member_id) references members (agency_id, id)
);
create index on offers (agency_id, created_at, id);
create index on offers (property_id, created_at, id);
create index on offers (agency_id, created_at, id) where state in ('pending', 'countered');
create index on offers (contact_id);

create table deals (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  offer_id uuid not null unique,
  property_id uuid not null,
  contact_id uuid not null,
  transaction text not null,
  state text not null,
  price integer not null,
  fee_pct float8 not null,
  fee_payer text not null,
  tenant_fee numeric(12, 2) not null,
  listing_member_id uuid not null,
  selling_member_id uuid not null,
  selling_share_pct float8 not null,
  partner_name text,
  partner_share_pct float8 not null,
  fee numeric(12, 2) not null check (fee = listing_share + selling_share + partner_share),
  listing_share numeric(12, 2) not null,
  selling_share numeric(12, 2) not null,
  partner_share numeric(12, 2) not null,
  notary text,
  preliminary_date date,
  withdrawal_deadline date,
  loan_deadline date,
  deed_date date,
  cancel_reason text,
  created_at timestamptz not null,
  foreign key (agency_id, offer_id) references offers (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, listing_member_id) references members (agency_id, id),
  foreign key (agency_id, selling_member_id) references members (agency_id, id)
);
create unique index on deals (property_id) where state = 'open';
create index on deals (agency_id, created_at, id);
create index on deals (agency_id, state, created_at, id);
create index on deals (property_id, created_at);
create index on deals (contact_id);
