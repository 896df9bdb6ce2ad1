-- What left through the network's mail server. `holder` is an approved agency's id, or 'unapproved'.
create table mail_quotas (
  holder text primary key,
  day date not null,
  used integer not null
);

create table channel_settings (
  agency_id uuid not null references agencies,
  channel text not null,
  settings jsonb not null,
  sealed_password text,
  inbound_token text not null unique,
  primary key (agency_id, channel)
);

create table templates (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  built_in text,
  channel text not null,
  language text not null,
  name text not null,
  subject text,
  body text not null,
  created_at timestamptz not null,
  unique (agency_id, id),
  unique (agency_id, built_in, channel, language)
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  contact_id uuid,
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
  -- Only for a letter to someone who is no contact.
  addressee_name text,
  member_id uuid,
  template_id uuid,
  source_ref text,
  error_detail text,
  unique (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, member_id) references members (agency_id, id),
  foreign key (agency_id, template_id) references templates (agency_id, id) on delete set null (template_id)
);
create index on messages (contact_id, created_at, id);
create index on messages (agency_id, created_at, id);
create index on messages (agency_id, due_at) where due_at is not null;
create unique index on messages (agency_id, source_ref) where source_ref is not null;
create index on messages (agency_id, status, created_at, id) where status <> 'sent';
create index on messages (agency_id, channel, created_at, id) where channel <> 'email';
create index on messages (agency_id, purpose, created_at, id) where purpose <> 'alert';
create index on messages (agency_id, hold_reason, created_at, id) where hold_reason is not null;
create index on messages (property_id, created_at, id) where property_id is not null;
create index on messages (template_id) where template_id is not null;
-- Two merged contacts may each have had the same alert. The second is told apart by a source_ref.
create unique index one_alert_per_match on messages (property_id, contact_id, coalesce(source_ref, '')) where purpose = 'alert';
