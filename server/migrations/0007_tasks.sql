create table tasks (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  assignee_id uuid not null,
  author_id uuid,
  contact_id uuid,
  property_id uuid,
  due_at timestamptz not null,
  state text not null default 'open',
  auto boolean not null default false,
  title text not null,
  note text,
  source_ref text,
  -- What the source last asked for, so that asking again does not undo an agent's own changes.
  source_values jsonb,
  history jsonb not null,
  created_at timestamptz not null,
  foreign key (agency_id, assignee_id) references members (agency_id, id),
  foreign key (agency_id, author_id) references members (agency_id, id),
  foreign key (agency_id, contact_id) references contacts (agency_id, id),
  foreign key (agency_id, property_id) references properties (agency_id, id)
);
create unique index on tasks (agency_id, source_ref) where source_ref is not null;
create index on tasks (agency_id, due_at, id);
create index on tasks (agency_id, state, due_at, id);
create index on tasks (assignee_id, state, due_at, id);
create index on tasks (contact_id) where contact_id is not null;
create index on tasks (property_id) where property_id is not null;
