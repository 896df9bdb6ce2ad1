-- Open data that an operator loads. It belongs to no agency.

create table streets (
  id bigint generated always as identity primary key,
  city_code text collate "C" not null,
  city text not null,
  population integer not null,
  postcode text collate "C",
  locality text,
  name text not null,
  -- The name with its abbreviations spelled out, between spaces; and its telling words alone, run together.
  spelling text collate "C" not null,
  key text collate "C" not null,
  -- [number, suffix, lat, lng] of each house, in order. A place with no numbers has one entry, numbered 0.
  houses json not null
);
create index on streets (city_code, key) include (id, spelling);
create index on streets (postcode);
create index on streets (key, population desc);

-- Communes, and the former communes within them, as La Poste (`post`) or the address files (`streets`) name them.
create table localities (
  source text not null,
  city_code text collate "C" not null,
  city text not null,
  postcode text,
  key text collate "C" not null,
  lat float8,
  lng float8
);
create index on localities (key);
create index on localities (city_code);

create table public_sales (
  id bigint generated always as identity primary key,
  lat float8 not null,
  lng float8 not null,
  -- The square of the map that it lies in: see estimates/cells.js.
  cell bigint not null,
  sold_on date not null,
  price integer not null,
  surface_m2 integer not null,
  rooms integer,
  -- Tells apart sales that are alike in all else. The files' own ids change from one release to the next.
  rank integer not null,
  type text collate "C" not null,
  parcel text collate "C" not null,
  door text collate "C",
  address text,
  unique (sold_on, parcel, price, surface_m2, rank)
);
create index on public_sales (cell, type, sold_on) include (id, lat, lng, price, surface_m2, rooms, door);
