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
  do_not_contact boolean not null default false,
  import_id uuid,
  -- A contact that is merged or erased stays as a nameless shell, since frozen mandates and deals hold its id.
  retired_at timestamptz,
  merged_into uuid,
  unique (agency_id, id),
  foreign key (agency_id, owner_member_id) references members (agency_id, id),
  foreign key (agency_id, merged_into) references contacts (agency_id, id)
);
create index on contacts (agency_id, sort_name, id);
create index on contacts (agency_id, id) where kind = 'seller';
create index on contacts using gin (agency_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on contacts (agency_id, email) where email is not null;
create index on contacts (agency_id, phone) where phone is not null;
create index on contacts (agency_id) where do_not_contact;
create index on contacts (agency_id, fax) where fax is not null;
create index on contacts (merged_into) where merged_into is not null;
create index on contacts (agency_id, last_activity_at, id) where retired_at is null;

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

-- A box in degrees around all of a search's places, a little too large. Null for a search that names none.
create function reach_of(polygons polygon[], centres point[], radius_km float8) returns box
language plpgsql immutable as $$
declare
  reach box;
  part box;
begin
  for part in
    select box(area) / point(1e6, 0) from unnest(polygons) area
    union all
    select box(centre - span, centre + span) from unnest(centres) centre,
      point(radius_km / 111 / greatest(0.01, cos(radians(abs(centre[1]) + radius_km / 111))), radius_km / 111) span
  loop
    reach := bound_box(coalesce(reach, part), part);
  end loop;
  return box(reach[0] + point(1e-5, 1e-5), reach[1] - point(1e-5, 1e-5));
end
$$;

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
  reach box generated always as (reach_of(polygons, radius_centres, radius_km)) stored,
  foreign key (agency_id, contact_id) references contacts (agency_id, id)
);
create index on criteria (contact_id);
create index on criteria (agency_id, transaction);
create index on criteria using gist (reach);
