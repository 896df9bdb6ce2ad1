create table export_links (
  token_hash bytea primary key,
  agency_id uuid not null,
  member_id uuid not null,
  language text not null,
  expires_at timestamptz not null,
  foreign key (agency_id, member_id) references members (agency_id, id)
);
