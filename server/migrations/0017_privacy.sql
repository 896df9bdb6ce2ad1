create table erasures (
  -- The contact's, which its rows in consent_log also hold.
  id uuid primary key,
  agency_id uuid not null references agencies,
  -- Keyed hashes of their numbers and e-mails, by which the proof of consent is found again.
  fingerprints text[] not null,
  kept jsonb not null,
  author_name text not null,
  created_at timestamptz not null
);
create index on erasures (agency_id, created_at, id);

-- A phone that had no signal, or a frozen mandate, may still name a shell.
create function follow_contact() returns trigger language plpgsql as $$
declare
  named record;
begin
  select retired_at, merged_into into named from contacts where id = new.contact_id and agency_id = new.agency_id for key share;
  if named.retired_at is null or (tg_op = 'UPDATE' and new.contact_id = old.contact_id) then
    return new;
  end if;
  if named.merged_into is null and not to_jsonb(new) @> '{"auto": true}' then
    raise foreign_key_violation using table = tg_table_name, constraint = tg_table_name || '_agency_id_contact_id_fkey';
  end if;
  new.contact_id := named.merged_into;
  return new;
end
$$;

do $$
declare
  linked text;
begin
  foreach linked in array array['properties', 'tasks', 'appointments', 'enquiries', 'offers', 'viewing_requests'] loop
    execute format('create trigger follows_contact before insert or update of contact_id on %I
      for each row when (new.contact_id is not null) execute function follow_contact()', linked);
  end loop;
end
$$;
