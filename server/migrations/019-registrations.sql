-- Gives free places to the members who have waited longest, and tells them. Someone whose
-- membership has ended keeps their turn, and is passed over until they renew.
create or replace function app.fill_places(competition competitions) returns void language plpgsql as $$
declare
  taken int := (
    select count(*) from registrations where competition_id = competition.id and status = 'confirmed');
  promoted uuid;
begin
  for promoted in
    update registrations set status = 'confirmed'
    where app.is_coming(competition) and id in (
      select r.id from registrations r join profiles p on p.id = r.profile_id
      where competition_id = competition.id and status = 'waitlisted'
        and app.membership(membership_status, membership_expires) = 'active'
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

create function app.resume_waiting() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  competition competitions;
begin
  for competition in
    select * from competitions c
    where app.is_coming(c) and id in (
      select competition_id from registrations where profile_id = new.id and status = 'waitlisted')
    order by id for no key update
  loop
    perform app.fill_places(competition);
  end loop;
  return null;
end $$;
create trigger resume_waiting after update of membership_status, membership_expires on profiles
  for each row when (new.membership_status = 'active') execute function app.resume_waiting();

drop function app.register;
create function app.register(wanted uuid, chosen_category text, write_key text default null)
returns registrations language plpgsql security definer set search_path = public as $$
declare
  competition competitions;
  registration registrations;
  repeated boolean;
begin
  -- The profile first, as deleting an account does, so that the two cannot deadlock.
  perform from profiles where id = app.caller_id() for key share;
  if not (found and app.is_member()) then
    perform app.fail(403, 'forbidden', 'This is for federated members.');
  end if;

  repeated := not app.first_use(write_key);
  competition := app.lock_competition(wanted);
  select * into registration from registrations
  where competition_id = wanted and profile_id = app.caller_id() and (repeated or status <> 'cancelled')
  order by arrival desc limit 1;
  if competition.id is null or competition.status = 'draft' then
    perform app.fail(404, 'not_found', 'That competition was not found.');
  elsif registration.id is not null then
    if repeated then return registration; end if;
    perform app.fail(409, 'already_registered', 'You are already registered for this competition.');
  elsif competition.status <> 'open' or not app.is_coming(competition)
    or now() > competition.registration_closes_at then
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

-- A member cancels their own until it closes; staff withdraw anyone at any time, and the member
-- is told. Cancelling again changes nothing.
drop function app.cancel_registration;
create function app.cancel_registration(wanted uuid, by_staff boolean default false) returns registrations
language plpgsql security definer set search_path = public as $$
declare
  competition competitions := app.lock_competition((
    select competition_id from registrations
    where id = wanted
      and case when by_staff then app.is_staff() else profile_id = app.caller_id() and app.is_member() end));
  registration registrations;
begin
  select * into registration from registrations where id = wanted and competition_id = competition.id;
  if not found then
    perform app.fail(404, 'not_found', 'That registration was not found.');
  elsif registration.status = 'cancelled' then
    return registration;
  elsif by_staff then
    perform app.notify_profile(id, 'competitions', 'Registration withdrawn',
      format('The federation has withdrawn your registration for %s.', competition.title),
      'competition', competition.id)
    -- As in fill_places.
    from (select id from profiles where id = registration.profile_id for key share skip locked) as entrant;
  elsif not app.is_coming(competition) or now() > competition.registration_closes_at then
    perform app.fail(409, 'registration_closed', 'Registration closed. Contact the federation to withdraw.');
  end if;
  update registrations set status = 'cancelled' where id = wanted returning * into registration;
  perform app.fill_places(competition);
  return registration;
end $$;

grant execute on function app.register, app.cancel_registration to hunting_caller;
