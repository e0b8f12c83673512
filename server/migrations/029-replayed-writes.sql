-- After a restore, phones send their acknowledged writes again, in no order between phones.

-- When each field of a member's record was last edited. A marker's checks count as fields, by id.
create table edited_fields (
  profile_id uuid not null references profiles on delete cascade,
  record_id uuid not null,
  field text not null,
  at timestamptz(3) not null,
  primary key (profile_id, record_id, field)
);
alter table edited_fields enable row level security;

-- Notes an edit of the field. False for a replay that is older than the field's last edit.
create function app.is_latest_edit(edited_id uuid, field_name text, saved_at timestamptz) returns boolean
language plpgsql security definer set search_path = public as $$
begin
  insert into edited_fields as last values (app.caller_id(), edited_id, field_name, least(saved_at, now()))
  on conflict (profile_id, record_id, field) do update set at = greatest(last.at, excluded.at)
  where saved_at is null or last.at <= excluded.at;
  return found;
end $$;

create function app.forget_edited_fields() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  delete from edited_fields where profile_id = new.profile_id and record_id = new.record_id;
  return null;
end $$;
create trigger forget_edited_fields after insert on tombstones
  for each row execute function app.forget_edited_fields();

-- Past the policies, since a lapsed member's records are hidden and not missing.
-- Another account's id counts as missing, so the answer tells nothing about it.
create function app.absent_ids(ids uuid[], keys uuid[], out missing uuid[], out deleted uuid[])
language plpgsql stable security definer set search_path = public as $$
declare
  caller uuid := app.caller_id();
begin
  deleted := array(select record_id from tombstones where profile_id = caller and record_id = any (ids));
  missing := array(
    select unnest(ids)
    except select unnest(deleted)
    except select id from markers where profile_id = caller and id = any (ids)
    except select id from grounds where owner_profile_id = caller and id = any (ids)
    except select id from incidents where profile_id = caller and id = any (ids)
    except select p.id from marker_photos p join markers r on r.id = p.record_id where r.profile_id = caller
    except select p.id from incident_photos p join incidents r on r.id = p.record_id where r.profile_id = caller
    union select id from unnest(keys) as id
      where not exists (select from used_write_keys where profile_id = caller and key = id::text));
end $$;

grant execute on function app.is_latest_edit, app.absent_ids to hunting_caller;

-- The caller's proof of a report's number and time of arrival. It is tied to their address, which
-- outlasts an account that a restore has lost, and is not stored, since it would name the reporter.
create function app.receipt_of(incident uuid, number int, arrived timestamptz) returns text
language plpgsql stable security definer set search_path = public as $$
declare
  facts text := concat(number, '.', (extract(epoch from arrived) * 1000)::bigint);
begin
  return (
    select facts || '.' || left(encode(sha256(convert_to(
      concat_ws('/', secret_check, incident, facts, email), 'UTF8')), 'hex'), 32)
    from installation, profiles where id = app.caller_id());
end $$;
grant execute on function app.receipt_of to hunting_caller;

create or replace function app.report_incident(incident_id uuid, report jsonb) returns void
language plpgsql security definer set search_path = public as $$
declare
  given incidents := jsonb_populate_record(null::incidents, report);
  claimed text[] := regexp_match(report ->> 'receipt', '^([0-9]{1,9})\.([0-9]{1,13})\.');
  incident incidents;
begin
  perform app.refuse_if_deleted(incident_id);
  if (app.own_incident(incident_id)).id is not null then return; end if;

  given.number := claimed[1];
  given.created_at := to_timestamp(claimed[2]::bigint / 1000.0);
  -- A report that a restore lost keeps its reference and time, and was counted when it first came.
  if (report ->> 'receipt' = app.receipt_of(incident_id, given.number, given.created_at)) is not true
    or exists (select from incidents where number = given.number)
  then
    perform app.count_report();
    -- After a restore by another tool, the counter may come to a number that a replay has taken.
    loop
      given.number := nextval('incidents_number_seq');
      exit when not exists (select from incidents where number = given.number);
    end loop;
    given.created_at := now();
  end if;

  insert into incidents (id, number, created_at, profile_id, category, description, lat, lon,
    accuracy_m, ground_id, awaited_photo_ids, seen_at)
  overriding system value
  values (incident_id, given.number, given.created_at,
    app.caller_id(), given.category, given.description, given.lat, given.lon,
    given.accuracy_m, app.official_ground_at(given.lat, given.lon),
    app.photos_to_await(incident_id, report -> 'photo_ids'),
    -- A phone's clock may run ahead.
    least(given.seen_at, now()))
  returning * into incident;

  perform app.notify_staff('incidents', 'New incident report ' || incident.reference,
    app.in_words(incident.category), 'staff_incident', incident_id);
  perform app.mail_staff('new_incident',
    jsonb_build_object('id', incident_id, 'reference', incident.reference, 'category', incident.category),
    urgent => incident.category = 'fire_risk');
end $$;

create or replace function app.revise_incident(incident_id uuid, changes jsonb, write_key text) returns void
language plpgsql security definer set search_path = public as $$
declare
  saved_at timestamptz := changes ->> 'saved_at';
  stored incidents;
  revised incidents;
  moved boolean;
begin
  perform app.refuse_if_deleted(incident_id);
  stored := app.own_incident(incident_id);
  if stored.id is null or not app.first_use(write_key) then return; end if;
  select coalesce(jsonb_object_agg(key, value), '{}') into changes
  from jsonb_each(changes - 'saved_at') where app.is_latest_edit(incident_id, key, saved_at);

  revised := jsonb_populate_record(stored, changes);
  -- The report may have been sent again as it was after this edit, and taken up since.
  if saved_at is not null and revised is not distinct from stored then return; end if;
  perform app.refuse_if_taken_up(stored.status);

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
