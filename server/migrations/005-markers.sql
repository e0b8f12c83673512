-- Keeps a record's photo_paths in step with its photos. The argument names the records' table.
create function app.list_photo() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  photo record := coalesce(new, old);
  count int;
begin
  execute format(
    'update %I set photo_paths = %s(photo_paths, $1) where id = $2 returning cardinality(photo_paths)',
    tg_argv[0], case tg_op when 'INSERT' then 'array_append' else 'array_remove' end)
  into count
  using format('/%s/%s/photos/%s', tg_argv[0], photo.record_id, photo.id), photo.record_id;
  if count > 5 then
    perform app.fail(409, 'too_many_photos', 'At most 5 photos can be attached.');
  end if;
  return null;
end $$;

-- Gives photos to a table that has id, profile_id and photo_paths: 'markers' gets marker_photos.
-- Whoever sees a record sees its photos, and its owner adds and removes them.
create function app.add_photos(records text) returns void language plpgsql as $$
begin
  execute format($sql$
    create table %2$I (
      record_id uuid not null references %1$I on delete cascade,
      id uuid not null,
      file_key file_key not null,
      thumbnail_key file_key not null,
      width int not null,
      height int not null,
      size_bytes int not null,
      sha256 text not null,
      created_at timestamptz(3) not null default now(),
      primary key (record_id, id)
    );
    alter table %2$I enable row level security;
    grant select, insert, delete on %2$I to hunting_caller;
    create policy seen_with_record on %2$I for select
      using (exists (select from %1$I where id = record_id));
    create policy owner_adds on %2$I for insert with check (%3$s);
    create policy owner_removes on %2$I for delete using (%3$s);
    create trigger list_photo after insert or delete on %2$I
      for each row execute function app.list_photo(%1$L);
    create trigger release_files after delete on %2$I
      for each row execute function app.release_files('file_key', 'thumbnail_key');
  $sql$, records, rtrim(records, 's') || '_photos', format(
    '(select app.is_member()) and exists (
      select from %I where id = record_id and profile_id = (select app.caller_id()))', records));
end $$;

-- Its columns are the API's record, so that a row is passed through as it is.
create table markers (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null default app.caller_id() references profiles on delete cascade,
  ground_id uuid references grounds on delete set null,
  type text not null
    check (type in ('feeder', 'water_point', 'blind', 'trail_camera', 'track', 'other')),
  name text not null,
  notes text not null default '',
  lat float8 not null,
  lon float8 not null,
  photo_paths text[] not null default '{}',
  check_interval_days int,
  -- The upkeep history, newest first. It travels with the marker, and so is there offline.
  checks jsonb not null default '[]',
  import_key text,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now()
);
create index on markers (profile_id, created_at, id);
create index on markers (ground_id) where ground_id is not null;

alter table markers enable row level security;
grant select, delete,
  insert (id, ground_id, type, name, notes, lat, lon, check_interval_days, import_key),
  update (ground_id, type, name, notes, lat, lon, check_interval_days, checks, updated_at)
  on markers to hunting_caller;
create policy own on markers
  using (profile_id = (select app.caller_id()) and (select app.is_member()));

select app.add_photos('markers');

-- Counts along the member's index. Only near the limit do one member's inserts wait for each
-- other and count again, which makes the limit exact.
create function app.limit_markers() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if (select count(*) from markers where profile_id = app.caller_id()) > 5000 then
    perform pg_advisory_xact_lock(5, uuid_hash(app.caller_id()));
    if (select count(*) from markers where profile_id = app.caller_id()) > 10000 then
      perform app.fail(409, 'too_many_markers',
        'A member can have at most 10,000 markers. Delete some first.');
    end if;
  end if;
  return null;
end $$;
create trigger limit_markers after insert on markers
  for each statement execute function app.limit_markers();

create function app.is_anothers_marker(marker uuid) returns boolean
language sql stable security definer set search_path = public
  return exists (select from markers where id = marker and profile_id <> app.caller_id());

create function app.merge_checks(kept jsonb, added jsonb, removed uuid[], most int)
returns jsonb language sql immutable as $$
  select coalesce(jsonb_agg(entry order by day desc, place), '[]') from (
    select * from (
      select distinct on (id) entry, place, entry ->> 'checked_on' as day
      from jsonb_array_elements(added || kept) with ordinality as listed (entry, place),
        cast(entry ->> 'id' as uuid) as id
      where id <> all (removed)
      order by id, place desc
    ) once order by day desc, place limit most
  ) latest
$$;

grant execute on function app.is_anothers_marker, app.merge_checks to hunting_caller;
