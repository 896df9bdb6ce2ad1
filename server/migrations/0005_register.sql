create table mandates (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  number integer,
  property_id uuid not null,
  seller_contact_id uuid not null,
  kind text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  fee_pct float8 not null,
  fee_payer text not null,
  sellers jsonb not null,
  property_reference text not null,
  property_type text not null,
  property_address text not null,
  transaction text not null,
  price integer not null,
  author_name text not null,
  cancel_reason text,
  cancelled_at timestamptz,
  -- The status that was last acted on. The true one is worked out on reading.
  noted_status text not null default 'active',
  created_at timestamptz not null,
  -- An imported mandate stands in the former register, under that register's number.
  former_number text,
  unique (agency_id, id),
  unique (agency_id, number),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, seller_contact_id) references contacts (agency_id, id),
  check ((number is null) <> (former_number is null))
);
create index on mandates (property_id, number);
create index on mandates (seller_contact_id);
create index on mandates using gin (sellers jsonb_path_ops) with (fastupdate = off);
create index on mandates (agency_id, coalesce(number, 0), id);

create function refuse_register_change() returns trigger language plpgsql as $$
begin
  raise exception 'The mandate register is append-only';
end
$$;
create trigger never_removed before delete or truncate on mandates
  for each statement execute function refuse_register_change();
create trigger never_renumbered before update of id, agency_id, number, created_at on mandates
  for each statement execute function refuse_register_change();
create trigger never_revived before update of cancelled_at, cancel_reason on mandates
  for each row when (old.cancelled_at is not null) execute function refuse_register_change();

-- Each line holds its mandate's terms as they stood after it, and is chained to the line before by its hash.
create table register_lines (
  agency_id uuid not null references agencies,
  id integer not null,
  mandate_id uuid,
  number integer not null,
  act text not null,
  terms jsonb,
  note text,
  author_name text not null,
  at timestamptz not null,
  hash text not null,
  primary key (agency_id, id),
  foreign key (agency_id, mandate_id) references mandates (agency_id, id)
);
create index on register_lines (mandate_id, id);
create trigger never_changed before update or delete or truncate on register_lines
  for each statement execute function refuse_register_change();
