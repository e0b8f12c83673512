-- Callers only read these tables. Every write goes through a function below.
create table incidents (
  id uuid primary key default gen_random_uuid(),
  number int not null unique generated always as identity (start with 1001),
  reference text not null generated always as ('INC-' || number::text) stored,
  profile_id uuid references profiles on delete set null,
  category text not null check (category in
    ('poaching_suspicion', 'damaged_infrastructure', 'injured_or_dead_animal', 'fire_risk', 'other')),
  description text not null,
  lat float8 not null,
  lon float8 not null,
  accuracy_m float8,
  ground_id uuid references grounds on delete set null,
  photo_paths text[] not null default '{}',
  -- Announced by the report, and accepted whatever its status becomes.
  awaited_photo_ids uuid[] not null default '{}',
  status text not null default 'submitted'
    check (status in ('submitted', 'in_review', 'resolved', 'dismissed')),
  staff_note text,
  -- The part of incident_reviews that the reporter may read.
  timeline jsonb not null default '[]',
  version int not null default 1,
  seen_at timestamptz(3) not null default now(),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now()
);
create index on incidents (profile_id, created_at, id);
create index on incidents (created_at, id);
create index on incidents (status, created_at, id);
create index on incidents (category, created_at, id);
create index on incidents (ground_id, created_at, id);
create index on incidents (category, seen_at);

alter table incidents enable row level security;
grant select on incidents to hunting_caller;
create policy reporter_or_staff on incidents for select using (
  (select app.is_staff()) or (profile_id = (select app.caller_id()) and (select app.is_member())));

create table incident_reviews (
  incident_id uuid not null references incidents on delete cascade,
  -- The incident's version after this review.
  version int not null,
  staff_id uuid references profiles on delete set null,
  -- Null when the status stayed as it was.
  status text,
  staff_note text,
  internal_note text,
  at timestamptz(3) not null default now(),
  primary key (incident_id, version)
);
create index on incident_reviews (staff_id);
alter table incident_reviews enable row level security;
grant select on incident_reviews to hunting_caller;
create policy staff on incident_reviews for select using ((select app.is_staff()));

-- Running totals, so that the counts above the triage list do not read every incident.
create table incident_tallies (
  category text not null,
  status text not null,
  count int not null,
  primary key (category, status)
);
alter table incident_tallies enable row level security;
grant select on incident_tallies to hunting_caller;
create policy staff on incident_tallies for select using ((select app.is_staff()));

create function app.tally_incidents() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  -- In one order, so that two writes in opposite directions cannot deadlock.
  execute format('
    insert into incident_tallies as tally
    select category, status, sum(step) from (%s) as change (category, status, step)
    group by 1, 2 having sum(step) <> 0 order by 1, 2
    on conflict (category, status) do update set count = tally.count + excluded.count',
    concat_ws(' union all ',
      case when tg_op <> 'DELETE' then 'select category, status, 1 from added' end,
      case when tg_op <> 'INSERT' then 'select category, status, -1 from removed' end));
  return null;
end $$;
create trigger tally_insert after insert on incidents referencing new table as added
  for each statement execute function app.tally_incidents();
create trigger tally_update after update on incidents referencing new table as added old table as removed
  for each statement execute function app.tally_incidents();
create trigger tally_delete after delete on incidents referencing old table as removed
  for each statement execute function app.tally_incidents();

create function app.refuse_if_taken_up(status text) returns boolean language sql
  return case when status = 'submitted' then true else app.fail(409, 'incident_locked',
    'Staff have already taken this report up, so it can no longer be changed or deleted.') end;

select app.add_photos('incidents');

create function app.guard_incident_photo() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  photo incident_photos := coalesce(new, old);
  incident incidents;
begin
  select * into incident from incidents where id = photo.record_id for no key update;
  if tg_op = 'INSERT' and photo.id = any (incident.awaited_photo_ids) then
    update incidents set awaited_photo_ids = array_remove(awaited_photo_ids, photo.id)
    where id = incident.id;
  -- With no reporter, the incident or the account is being deleted.
  elsif incident.profile_id is not null then
    perform app.refuse_if_taken_up(incident.status);
  end if;
  return null;
end $$;
create trigger guard_photo after insert or delete on incident_photos
  for each row execute function app.guard_incident_photo();

-- A photo removed before it arrived is no longer due, whatever the status.
create function app.stop_awaiting_photo() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  update incidents set awaited_photo_ids = array_remove(awaited_photo_ids, new.record_id)
  where profile_id = new.profile_id and new.record_id = any (awaited_photo_ids);
  return null;
end $$;
create trigger stop_awaiting_photo after insert on tombstones
  for each row execute function app.stop_awaiting_photo();

-- 'fire_risk' gives 'Fire risk'.
create function app.in_words(value text) returns text language sql immutable
  return upper(left(value, 1)) || replace(substr(value, 2), '_', ' ');

create function app.photos_to_await(incident uuid, photo_ids jsonb) returns uuid[]
language sql stable as $$
  select array(
    select jsonb_array_elements_text(photo_ids)::uuid
    except select id from incident_photos where record_id = incident
    except select record_id from tombstones where profile_id = app.caller_id()
      and record_id in (select jsonb_array_elements_text(photo_ids)::uuid))
$$;

-- Locks the caller's incident, and gives null for an id that nobody has used.
create function app.own_incident(incident_id uuid) returns incidents language plpgsql as $$
declare
  incident incidents;
begin
  if not app.is_member() then perform app.fail(403, 'forbidden', 'You may not do that.'); end if;
  select * into incident from incidents where id = incident_id for no key update;
  if found and incident.profile_id is distinct from app.caller_id() then
    perform app.fail(404, 'not_found', 'That was not found.');
  end if;
  return incident;
end $$;

create function app.report_incident(incident_id uuid, report jsonb, link text) returns void
language plpgsql security definer set search_path = public as $$
declare
  given incidents := jsonb_populate_record(null::incidents, report);
  incident incidents;
  title text;
begin
  perform app.refuse_if_buried(incident_id);
  if (app.own_incident(incident_id)).id is not null then return; end if;

  insert into incidents (id, profile_id, category, description, lat, lon, accuracy_m, ground_id,
    awaited_photo_ids, seen_at)
  values (incident_id, app.caller_id(), given.category, given.description, given.lat, given.lon,
    given.accuracy_m, app.official_ground_at(given.lat, given.lon),
    app.photos_to_await(incident_id, report -> 'photo_ids'),
    -- A phone's clock may run ahead.
    least(given.seen_at, now()))
  returning * into incident;

  title := 'New incident report ' || incident.reference;
  perform app.notify_staff('incidents', title, app.in_words(incident.category), 'staff_incident', incident_id);
  perform app.mail_staff(title, format(
    E'Category: %s\n\nRead it in the staff console:\n%s\n', app.in_words(incident.category), link));
end $$;

create function app.revise_incident(incident_id uuid, changes jsonb, write_key text) returns void
language plpgsql security definer set search_path = public as $$
declare
  stored incidents;
  revised incidents;
  moved boolean;
begin
  perform app.refuse_if_buried(incident_id);
  stored := app.own_incident(incident_id);
  if stored.id is null or not app.first_use(write_key) then return; end if;
  perform app.refuse_if_taken_up(stored.status);

  revised := jsonb_populate_record(stored, changes);
  moved := (revised.lat, revised.lon) <> (stored.lat, stored.lon);
  update incidents set category = revised.category, description = revised.description,
    lat = revised.lat, lon = revised.lon, seen_at = least(revised.seen_at, now()),
    accuracy_m = case when changes ? 'accuracy_m' or not moved then revised.accuracy_m end,
    ground_id = case when moved then app.official_ground_at(revised.lat, revised.lon) else ground_id end,
    awaited_photo_ids = case when changes ? 'photo_ids'
      then app.photos_to_await(incident_id, changes -> 'photo_ids') else awaited_photo_ids end,
    version = version + 1, updated_at = now()
  where id = incident_id;
end $$;

create function app.withdraw_incident(incident_id uuid) returns void
language plpgsql security definer set search_path = public as $$
declare
  stored incidents;
begin
  perform app.bury(incident_id);
  stored := app.own_incident(incident_id);
  if stored.id is null then return; end if;
  perform app.refuse_if_taken_up(stored.status);
  delete from incidents where id = incident_id;
  perform app.withdraw_notifications(incident_id);
end $$;

create function app.timeline_of(incident uuid) returns jsonb language sql stable as $$
  select coalesce(jsonb_agg(
    jsonb_build_object('at', at, 'status', status, 'staff_note', staff_note) order by version), '[]')
  from incident_reviews where incident_id = incident and coalesce(status, staff_note) is not null
$$;

create function app.review_incident(
  incident uuid, new_status text, note text, internal text, version_read int
) returns void language plpgsql security definer set search_path = public as $$
declare
  stored incidents;
  reporter_sees boolean;
begin
  if not app.is_staff() then perform app.fail(403, 'staff_only', 'This is for federation staff only.'); end if;
  select * into stored from incidents where id = incident for no key update;
  if not found then
    perform app.fail(404, 'not_found', 'This report is not there. Its reporter may have deleted it.');
  end if;
  if version_read <> stored.version then
    perform app.fail(409, 'incident_changed',
      'Someone changed this report after you opened it. Check what changed, then save again.');
  end if;

  new_status := nullif(new_status, stored.status);
  -- With no version to tell them apart, the same note again is a repeat.
  if version_read is null then note := nullif(note, stored.staff_note); end if;
  reporter_sees := coalesce(new_status, note) is not null;
  if not reporter_sees and internal is null then return; end if;

  insert into incident_reviews (incident_id, version, staff_id, status, staff_note, internal_note)
  values (incident, stored.version + 1, app.caller_id(), new_status, note, internal);
  update incidents set status = coalesce(new_status, status), staff_note = coalesce(note, staff_note),
    timeline = app.timeline_of(incident), version = version + 1,
    updated_at = case when reporter_sees then now() else updated_at end
  where id = incident;

  if new_status is not null then
    delete from notifications where record_id = incident and audience = 'staff';
  end if;
  if reporter_sees then
    -- The note itself stays off the lock screen.
    perform app.notify_profile(stored.profile_id, 'incidents',
      format('Report %s: %s', stored.reference, app.in_words(coalesce(new_status, 'new_note'))),
      case when note is null then app.in_words(stored.category) else 'Staff left you a note.' end,
      'incident', incident);
  end if;
end $$;

grant execute on function app.report_incident, app.revise_incident, app.withdraw_incident,
  app.review_incident to hunting_caller;

-- Reporters sign their text, and staff address them by name.
create function app.without_identity(words text, marks text[]) returns text
language sql immutable as $$
  select coalesce(regexp_replace(words,
    '(?<!\w)(' || string_agg(regexp_replace(mark, '(\W)', '\\\1', 'g'), '|') || ')(?!\w)',
    '[removed]', 'gi'), words)
  from unnest(marks) as mark
  where length(mark) >= 4
$$;
grant execute on function app.without_identity to hunting_caller;

create function app.anonymise_incidents() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  kept uuid[] := array(select id from incidents where profile_id = old.id order by id for no key update);
  marks text[] := array[old.email, old.full_name, old.licence_number];
begin
  update incident_reviews set staff_note = app.without_identity(staff_note, marks),
    internal_note = app.without_identity(internal_note, marks)
  where incident_id = any (kept);
  update incidents set profile_id = null, awaited_photo_ids = '{}', timeline = app.timeline_of(id),
    description = app.without_identity(description, marks),
    staff_note = app.without_identity(staff_note, marks)
  where id = any (kept);
  delete from incident_photos where record_id = any (kept);
  return old;
end $$;
create trigger anonymise_incidents before delete on profiles
  for each row execute function app.anonymise_incidents();
