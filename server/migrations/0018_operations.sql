-- After a restore: the agencies that must confirm their last mandate number, and one row while nothing may be sent.
create table register_holds (agency_id uuid primary key references agencies);
create table sending_holds (since timestamptz primary key);

create table chores (
  id text primary key,
  attempts integer not null default 0,
  due_at timestamptz not null
);
insert into chores (id, due_at) values ('pruning', '2000-01-01');
