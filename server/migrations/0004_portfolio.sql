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
  title_en text,
  description_en text,
  import_id uuid,
  former_reference text,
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
create index on properties (agency_id, former_reference) where former_reference is not null;
