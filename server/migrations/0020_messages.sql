alter table agencies add column mail_approved boolean not null default false;
update agencies set mail_approved = true where id = (select id from agencies order by created_at limit 1);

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

alter table messages
  alter column contact_id drop not null,
  -- Only for a letter to someone who is no contact.
  add column addressee_name text,
  add column member_id uuid,
  add column template_id uuid,
  add column source_ref text,
  add column error_detail text,
  add foreign key (agency_id, member_id) references members (agency_id, id),
  add foreign key (agency_id, template_id) references templates (agency_id, id) on delete set null (template_id);

drop index messages_due_at_idx;
create index on messages (agency_id, due_at) where due_at is not null;
create unique index on messages (agency_id, source_ref) where source_ref is not null;
create index on messages (agency_id, status, created_at, id) where status <> 'sent';
create index on messages (agency_id, channel, created_at, id) where channel <> 'email';
create index on messages (agency_id, purpose, created_at, id) where purpose <> 'alert';
create index on messages (agency_id, hold_reason, created_at, id) where hold_reason is not null;
create index on messages (property_id, created_at, id) where property_id is not null;
create index on messages (template_id) where template_id is not null;

alter table invites alter column email drop not null, add column phone text, add unique (agency_id, phone);
create table account_texts (like account_mails including all);
