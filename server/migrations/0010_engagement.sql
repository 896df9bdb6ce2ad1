-- A buyer's latest silence, which began at `since`, and the last follow-up of it.
create table silences (
  contact_id uuid primary key,
  agency_id uuid not null,
  since timestamptz not null,
  step text not null check (step in ('first', 'last')),
  followed_up_on date not null,
  foreign key (agency_id, contact_id) references contacts (agency_id, id) on delete cascade
);
create index on silences (agency_id);

create table seller_reports (
  id uuid primary key,
  agency_id uuid not null,
  property_id uuid not null,
  -- Which fortnight since the property first became available. Null for a report sent by hand.
  cycle integer,
  period_start date not null,
  period_end date not null,
  views integer,
  enquiries integer,
  viewings integer not null,
  buyers_alerted integer not null,
  feedback jsonb not null,
  shown_on jsonb not null,
  -- For each seller, their message or why they have none.
  recipients jsonb not null,
  created_at timestamptz not null,
  unique (property_id, cycle),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create index on seller_reports (agency_id, created_at, id);
create index on seller_reports using gin (recipients jsonb_path_ops);
