-- What the server remembers of the time, so that a clock that jumps ahead ages nothing.
create table clock (
  only_row boolean primary key default true check (only_row),
  read_at timestamptz not null,
  -- When the readings last jumped, in either direction.
  steady_since timestamptz not null,
  believed_at timestamptz not null
);
alter table clock enable row level security;
insert into clock (read_at, steady_since, believed_at)
select last_run, last_run, last_run
from (select least(max(claimed_until), now()) as last_run from job_runs) as jobs;

-- A longer jump is believed only once the new time has held for as long.
create function app.clock_tolerance() returns interval language sql immutable
  return interval '7 days';

-- The time to judge age by: now, or the last believed time while a jump ahead is in doubt.
-- This and token_lifetime are PL/pgSQL, which keeps its plans, since every request calls them.
create function app.believed_now() returns timestamptz language plpgsql stable as $$
begin
  return coalesce((select believed_at from clock where now() > believed_at + app.clock_tolerance()), now());
end $$;

create or replace function app.token_lifetime() returns interval language plpgsql stable as $$
begin
  return interval '180 days' + (now() - app.believed_now());
end $$;

-- The day is a believed one, or the membership would return when the clock is put right.
create or replace function app.end_membership(member uuid) returns void
language sql security definer set search_path = public as $$
  select app.check_may_decide(member, null);
  update profiles set
    membership_status = case when verification_requested_at is null then 'expired' else 'pending' end,
    membership_expires = least(membership_expires, app.day_of(app.believed_now()) - 1)
  where id = member and membership_status = 'active';
$$;
