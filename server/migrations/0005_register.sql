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
