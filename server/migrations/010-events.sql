create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  category text not null check (category in ('competition', 'season_date', 'meeting', 'other')),
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null check (ends_at >= starts_at),
  place text,
  description text not null default '',
  competition_id uuid references competitions on delete set null
);
create index on events (starts_at, id);
create index on events (competition_id) where competition_id is not null;

alter table events enable row level security;
grant select, insert, update, delete on events to hunting_caller;
create policy anyone_reads on events for select using (true);
create policy staff_write on events using ((select app.is_staff()));

-- A guest cannot see competitions, but must not be led to one that nobody can open.
create function app.is_draft(competition_id uuid) returns boolean
language sql stable security definer set search_path = public
return exists (select from competitions where id = competition_id and status = 'draft');
grant execute on function app.is_draft to hunting_caller;
