create table competitions (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  modality text not null,
  venue text not null,
  date date not null,
  capacity int not null check (capacity > 0),
  -- Kept here, since a member cannot count other members' registrations.
  confirmed_count int not null default 0 check (confirmed_count <= capacity),
  categories text[] not null,
  registration_opens_at timestamptz(3) not null,
  registration_closes_at timestamptz(3) not null,
  rules_document_id uuid references documents on delete set null,
  status text not null default 'draft' check (status in ('draft', 'open', 'closed', 'finished'))
);
create index on competitions (date, id);
alter table competitions enable row level security;
grant select, delete,
  insert (id, title, modality, venue, date, capacity, categories, registration_opens_at,
    registration_closes_at, rules_document_id, status),
  update (title, modality, venue, date, capacity, categories, registration_opens_at,
    registration_closes_at, rules_document_id, status)
  on competitions to hunting_caller;
create policy members_read on competitions for select
  using (status <> 'draft' and (select app.is_member()));
create policy staff_manage on competitions using ((select app.is_staff()));

-- Written only by the functions below, each under a lock on the competition's row.
create table registrations (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competitions on delete cascade,
  profile_id uuid references profiles on delete set null,
  category text not null,
  status text not null check (status in ('confirmed', 'waitlisted', 'cancelled')),
  created_at timestamptz(3) not null default clock_timestamp(),
  -- The order of arrival, which timestamps could tie.
  arrival bigint generated always as identity
);
create unique index on registrations (competition_id, profile_id) where status <> 'cancelled';
create index on registrations (competition_id, status, arrival);
create index on registrations (profile_id);
alter table registrations enable row level security;
grant select on registrations to hunting_caller;
create policy own_or_staff on registrations for select
  using ((profile_id = (select app.caller_id()) and (select app.is_member())) or (select app.is_staff()));

create function app.is_coming(competition competitions) returns boolean language sql stable
  return competition.status <> 'finished' and competition.date >= app.today();

create function app.lock_competition(wanted uuid) returns competitions language sql as $$
  select * from competitions where id = wanted for no key update
$$;

-- Gives free places to those who have waited longest, and tells them.
create function app.fill_places(competition competitions) returns void language plpgsql as $$
declare
  taken int := (
    select count(*) from registrations where competition_id = competition.id and status = 'confirmed');
  promoted uuid;
begin
  for promoted in
    update registrations set status = 'confirmed'
    where app.is_coming(competition) and id in (
      select id from registrations where competition_id = competition.id and status = 'waitlisted'
      order by arrival limit competition.capacity - taken)
    returning profile_id
  loop
    taken := taken + 1;
    perform app.notify_profile(promoted, 'competitions', 'You have a place',
      format('Your registration for %s is now confirmed.', competition.title),
      'competition', competition.id)
    -- An account that is being deleted waits for our lock, so waiting for it would deadlock.
    from (select from profiles where id = promoted for key share skip locked) as staying;
  end loop;
  update competitions set confirmed_count = taken where id = competition.id;
end $$;

create function app.register(wanted uuid, chosen_category text) returns registrations
language plpgsql security definer set search_path = public as $$
declare
  competition competitions;
  registration registrations;
begin
  -- The profile first, as deleting an account does, so that the two cannot deadlock.
  perform from profiles where id = app.caller_id() for key share;
  if not (found and app.is_member()) then
    perform app.fail(403, 'forbidden', 'This is for federated members.');
  end if;

  competition := app.lock_competition(wanted);
  if competition.id is null or competition.status = 'draft' then
    perform app.fail(404, 'not_found', 'That competition was not found.');
  elsif exists (select from registrations
    where competition_id = wanted and profile_id = app.caller_id() and status <> 'cancelled') then
    perform app.fail(409, 'already_registered', 'You are already registered for this competition.');
  elsif competition.status <> 'open' or now() > competition.registration_closes_at then
    perform app.fail(409, 'registration_closed', 'Registration closed.');
  elsif now() < competition.registration_opens_at then
    perform app.fail(409, 'registration_not_open', 'Registration has not opened yet.');
  elsif chosen_category <> all (competition.categories) then
    perform app.fail(400, 'invalid_input',
      'Choose one of: ' || array_to_string(competition.categories, ', '), 'category');
  end if;

  update competitions set confirmed_count = confirmed_count + 1
  where id = wanted and confirmed_count < capacity;
  insert into registrations (competition_id, profile_id, category, status)
  values (wanted, app.caller_id(), chosen_category, case when found then 'confirmed' else 'waitlisted' end)
  returning * into registration;
  return registration;
end $$;

-- Cancelling again changes nothing.
create function app.cancel_registration(wanted uuid) returns registrations
language plpgsql security definer set search_path = public as $$
declare
  competition competitions := app.lock_competition((
    select competition_id from registrations
    where id = wanted and profile_id = app.caller_id() and app.is_member()));
  registration registrations;
begin
  select * into registration from registrations where id = wanted and competition_id = competition.id;
  if not found then
    perform app.fail(404, 'not_found', 'That registration was not found.');
  elsif registration.status = 'cancelled' then
    return registration;
  elsif competition.status = 'finished' or now() > competition.registration_closes_at then
    perform app.fail(409, 'registration_closed', 'Registration closed. Contact the federation to withdraw.');
  end if;
  update registrations set status = 'cancelled' where id = wanted returning * into registration;
  perform app.fill_places(competition);
  return registration;
end $$;

grant execute on function app.register, app.cancel_registration to hunting_caller;

create function app.protect_registrations() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  in_use boolean := exists (
    select from registrations where competition_id = old.id and status <> 'cancelled');
begin
  if in_use and tg_op = 'DELETE' then
    perform app.fail(409, 'has_registrations', 'Members are registered. Close or finish the competition instead.');
  elsif in_use and new.status = 'draft' then
    perform app.fail(409, 'has_registrations', 'Members are registered, so it cannot be a draft again.', 'status');
  elsif new.capacity < old.confirmed_count then
    perform app.fail(409, 'capacity_too_low',
      format('The capacity cannot be below the %s already confirmed.', old.confirmed_count), 'capacity');
  end if;
  return coalesce(new, old);
end $$;
create trigger protect_registrations before update of capacity, status or delete on competitions
  for each row execute function app.protect_registrations();

create function app.fill_new_places() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform app.fill_places(new);
  return null;
end $$;
create trigger fill_new_places after update of capacity, status, date on competitions
  for each row execute function app.fill_new_places();

create function app.give_up_places() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  competition competitions;
begin
  for competition in
    select * from competitions c
    where app.is_coming(c) and id in (select competition_id from registrations where profile_id = old.id)
    order by id for no key update
  loop
    delete from registrations where competition_id = competition.id and profile_id = old.id;
    perform app.fill_places(competition);
  end loop;
  return old;
end $$;
create trigger give_up_places before delete on profiles
  for each row execute function app.give_up_places();

-- Members hear once that registration is open. One that is entered long after it opened is no news.
create function app.announce_competition() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  offered boolean := new.status = 'open' and app.is_coming(new) and new.registration_closes_at > now();
  known boolean := case tg_op
    when 'INSERT' then new.registration_opens_at < now() - interval '1 day'
    else old.status = 'open' and now() between old.registration_opens_at and old.registration_closes_at end;
begin
  if offered and new.registration_opens_at <= now() and known then
    return null;
  end if;
  delete from notifications where record_id = old.id and (audience = 'members' or tg_op = 'DELETE');
  if offered then
    perform app.notify_members('competitions', 'Registration is open', new.title,
      'competition', new.id, greatest(new.registration_opens_at, now()));
  end if;
  return null;
end $$;
create trigger announce_competition
  after insert or update of status, title, date, registration_opens_at, registration_closes_at or delete
  on competitions for each row execute function app.announce_competition();

create function app.tell_entrants_of_move() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform app.notify_profile(id, 'competitions', 'New date or venue',
    format('%s is now on %s at %s.', new.title, to_char(new.date, 'FMDD FMMonth YYYY'), new.venue),
    'competition', new.id)
  from (
    select id from profiles where app.is_coming(new) and id in (
      select profile_id from registrations where competition_id = new.id and status <> 'cancelled')
    -- As in fill_places.
    for key share skip locked) as entrant;
  return null;
end $$;
create trigger tell_entrants_of_move after update of date, venue on competitions
  for each row when ((old.date, old.venue) <> (new.date, new.venue))
  execute function app.tell_entrants_of_move();
