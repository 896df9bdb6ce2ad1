create table contacts (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  owner_member_id uuid not null,
  kind text not null,
  name text not null,
  email text,
  phone text,
  fax text,
  postal_address text,
  notes text,
  consent_email boolean not null default false,
  consent_sms boolean not null default false,
  consent_calls boolean not null default false,
  consent_proofs jsonb not null default '{}',
  prefers_fax boolean not null default false,
  last_activity_at timestamptz not null,
  inactive boolean not null default false,
  sort_name text collate "C" not null,
  search_text text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (agency_id, id),
  foreign key (agency_id, owner_member_id) references members (agency_id, id)
);
create index on contacts (agency_id, sort_name, id);
create index on contacts (agency_id, id) where kind = 'seller';
create index on contacts using gin (agency_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on contacts (agency_id, email) where email is not null;
create index on contacts (agency_id, phone) where phone is not null;

-- Has no foreign key to the contact, since the proof must outlive an erasure.
create table consent_log (
  id bigint generated always as identity primary key,
  agency_id uuid not null references agencies,
  contact_id uuid not null,
  consent text not null,
  given boolean not null,
  source text not null,
  member_id uuid,
  at timestamptz not null
);
create index on consent_log (contact_id);

create table criteria (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  contact_id uuid not null,
  transaction text not null,
  types text[] not null,
  min_price integer,
  max_price integer,
  min_surface float8,
  min_rooms integer,
  radius_km float8,
  only_in_areas boolean not null default false,
  only_within_budget boolean not null default false,
  -- Derived from areas and center. Polygons are in micro-degrees: in degrees PostgreSQL's tolerance is metres wide.
  polygons polygon[] not null,
  radius_centres point[] not null,
  areas jsonb not null,
  center jsonb,
  center_label text,
  created_at timestamptz not null,
  foreign key (agency_id, contact_id) references contacts (agency_id, id)
);
create index on criteria (contact_id);
create index on criteria (agency_id, transaction);

create table media (
  key text primary key,
  agency_id uuid not null references agencies,
  width integer not null,
  height integer not null,
  created_at timestamptz not null,
  unique (agency_id, key)
);
alter table agencies
  add constraint agencies_agency_id_logo_key_fkey foreign key (id, logo_key) references media (agency_id, key);

create table properties (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  owner_member_id uuid not null,
  -- Its seller or landlord, who is known before there is a mandate.
  contact_id uuid,
  reference text not null,
  type text not null,
  transaction text not null,
  status text not null,
  price integer not null,
  surface_m2 float8 not null,
  rooms integer not null,
  lat float8,
  lng float8,
  precision text,
  address text not null,
  postcode text,
  city text,
  city_code text,
  shared_scope text not null default 'none',
  show_exact_address boolean not null default false,
  photo_keys text[] not null default '{}',
  title text,
  description text,
  bedrooms integer,
  bathrooms integer,
  floor integer,
  lift boolean,
  plot_m2 float8,
  year_built integer,
  features text[] not null default '{}',
  energy_class text,
  climate_class text,
  energy_cost_min integer,
  energy_cost_max integer,
  energy_cost_years integer[] not null default '{}',
  energy_exemption text,
  co_ownership boolean,
  co_ownership_lots integer,
  co_ownership_charges integer,
  co_ownership_proceedings boolean,
  rent_charges numeric(10, 2),
  rent_charges_mode text,
  deposit numeric(10, 2),
  furnished boolean,
  tenant_fee numeric(10, 2),
  inventory_fee numeric(10, 2),
  rent_controlled boolean,
  rent_ceiling numeric(10, 2),
  rent_supplement numeric(10, 2),
  search_text text not null,
  listed_at timestamptz,
  available_since timestamptz,
  sold_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (agency_id, id),
  unique (agency_id, reference),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, owner_member_id) references members (agency_id, id)
);
create index on properties (agency_id, created_at, id);
create index on properties (agency_id, status, created_at, id);
create index on properties (contact_id) where contact_id is not null;
create index on properties (agency_id, price, id);
create index on properties (agency_id, surface_m2, id);
create index on properties (agency_id, lat, lng) include (id, status, owner_member_id);
create index on properties using gin (agency_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

create table mandates (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  number integer not null,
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
  unique (agency_id, id),
  unique (agency_id, number),
  foreign key (agency_id, property_id) references properties (agency_id, id),
  foreign key (agency_id, seller_contact_id) references contacts (agency_id, id)
);
create index on mandates (property_id, number);
create index on mandates (seller_contact_id);
create index on mandates using gin (sellers jsonb_path_ops) with (fastupdate = off);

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
