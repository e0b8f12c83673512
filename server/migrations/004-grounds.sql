create table grounds (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  registry_code text,
  -- Null for a ground of the official register.
  owner_profile_id uuid references profiles on delete cascade default app.caller_id(),
  -- GeoJSON kept as text, so that it is served without being rebuilt.
  boundary json not null,
  area_ha float8 not null,
  bbox float8[] not null,
  -- A hash of an official boundary, to compare it with the next register.
  digest text,
  archived_at timestamptz(3),
  updated_at timestamptz(3) not null default now(),
  check (owner_profile_id is not null or registry_code is not null)
);
create index on grounds (owner_profile_id) where owner_profile_id is not null;
create unique index on grounds (upper(registry_code)) where owner_profile_id is null;
create index on grounds using gist (box(point(bbox[1], bbox[2]), point(bbox[3], bbox[4])))
  where owner_profile_id is null and archived_at is null;

alter table grounds enable row level security;
grant select, delete,
  insert (id, name, registry_code, owner_profile_id, boundary, area_ha, bbox),
  update (name, registry_code, boundary, area_ha, bbox, updated_at)
  on grounds to hunting_caller;
create policy official on grounds for select
  using (owner_profile_id is null and (select app.is_member() or app.is_staff()));
create policy own on grounds
  using (owner_profile_id = (select app.caller_id()) and (select app.is_member()));

-- Ends a write to a ground that is official, or another member's.
create function app.refuse_foreign_ground(ground uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform case when owner_profile_id is null
      then app.fail(403, 'official_ground', 'Official grounds change only through the register.')
      else app.fail(404, 'not_found', 'That was not found.') end
    from grounds where id = ground and owner_profile_id is distinct from app.caller_id();
end $$;

-- The smallest official ground that holds the point, or null. Parts never overlap, so a point is
-- inside when an odd number of rings surround it.
create function app.official_ground_at(lat float8, lon float8) returns uuid
language sql stable security definer set search_path = public as $$
  select id from grounds
  where owner_profile_id is null and archived_at is null
    and box(point(bbox[1], bbox[2]), point(bbox[3], bbox[4])) && box(point(lon, lat))
    and (
      select count(*) % 2 = 1
      from json_array_elements(case boundary ->> 'type'
          when 'Polygon' then json_build_array(boundary -> 'coordinates')
          else boundary -> 'coordinates' end) as part,
        json_array_elements_text(part) as ring
      where translate(ring, '[]', '()')::polygon @> point(lon, lat))
  order by area_ha, id limit 1
$$;

create table register_imports (
  id uuid primary key default gen_random_uuid(),
  status text not null default 'reading' check (status in ('reading', 'ready', 'applied', 'failed')),
  done int not null default 0,
  total int not null default 0,
  failure json,
  report json,
  applied_counts json,
  -- The server that reads the file keeps this fresh, so that the others can tell if it died.
  touched_at timestamptz not null default now()
);
alter table register_imports enable row level security;
grant select, insert, update on register_imports to hunting_caller;
create policy staff on register_imports using ((select app.is_staff()));

create table staged_grounds (
  id uuid primary key default gen_random_uuid(),
  import_id uuid not null references register_imports on delete cascade,
  name text not null,
  registry_code text not null,
  area_ha float8 not null,
  bbox float8[] not null,
  digest text not null,
  to_check boolean not null,
  notes json not null,
  sketch json not null,
  boundary json not null
);
create unique index on staged_grounds (import_id, upper(registry_code));
alter table staged_grounds enable row level security;
grant select, insert, delete on staged_grounds to hunting_caller;
create policy staff on staged_grounds using ((select app.is_staff()));

-- A staged file against the register as it is now.
create function app.register_changes(import uuid) returns table (
  id uuid, staged_id uuid, kind text, name text, registry_code text, area_ha float8,
  previous_name text, previous_area_ha float8, to_check boolean
) language sql stable as $$
  select coalesce(stored.id, staged.id), staged.id,
    case when staged.id is null then 'missing'
      when stored.id is null or stored.archived_at is not null then 'new'
      when (stored.name, stored.registry_code, stored.digest)
        = (staged.name, staged.registry_code, staged.digest) then 'unchanged'
      else 'changed' end,
    coalesce(staged.name, stored.name), coalesce(staged.registry_code, stored.registry_code),
    coalesce(staged.area_ha, stored.area_ha), stored.name, stored.area_ha,
    coalesce(staged.to_check, false)
  from (select * from staged_grounds where import_id = import) staged
  full join (select * from grounds where owner_profile_id is null) stored
    on upper(stored.registry_code) = upper(staged.registry_code)
  where (staged.id is not null or stored.archived_at is null)
    and exists (select from register_imports ready where ready.id = import and status = 'ready')
$$;

create function app.register_counts(import uuid) returns jsonb language sql stable as $$
  select jsonb_build_object(
    'new', count(*) filter (where kind = 'new'),
    'changed', count(*) filter (where kind = 'changed'),
    'missing', count(*) filter (where kind = 'missing'),
    'unchanged', count(*) filter (where kind = 'unchanged'))
  from app.register_changes(import)
$$;

create function app.apply_register(import uuid, archive_ids uuid[]) returns void
language plpgsql security definer set search_path = public as $$
declare
  state text;
  counts jsonb;
  archived int;
begin
  if not app.is_staff() then perform app.fail(403, 'forbidden', 'You may not do that.'); end if;
  -- One import at a time, whichever servers they come through.
  perform pg_advisory_xact_lock(4, 1);
  select status into state from register_imports where id = import for update;
  if state is null or state = 'applied' then return; end if;
  if state <> 'ready' or not exists (select from staged_grounds where import_id = import) then
    perform app.fail(409, 'nothing_to_apply', 'This import has no grounds ready to apply.');
  end if;
  counts := app.register_counts(import);

  update grounds set archived_at = now(), updated_at = clock_timestamp()
  where id in (select id from app.register_changes(import)
    where kind = 'missing' and id = any(archive_ids));
  get diagnostics archived = row_count;

  insert into grounds (id, name, registry_code, owner_profile_id, boundary, area_ha, bbox, digest, updated_at)
  select change.id, staged.name, staged.registry_code, null, boundary, staged.area_ha, bbox, digest,
    clock_timestamp()
  from app.register_changes(import) change join staged_grounds staged on staged.id = change.staged_id
  where kind <> 'unchanged'
  on conflict (id) do update set name = excluded.name, registry_code = excluded.registry_code,
    boundary = excluded.boundary, area_ha = excluded.area_ha, bbox = excluded.bbox,
    digest = excluded.digest, archived_at = null, updated_at = excluded.updated_at
  where grounds.owner_profile_id is null;

  delete from staged_grounds where import_id = import;
  update register_imports set status = 'applied', touched_at = now(),
    applied_counts = counts || jsonb_build_object('missing', archived)
  where id = import;
end $$;

grant execute on function app.refuse_foreign_ground, app.official_ground_at, app.register_changes,
  app.register_counts, app.apply_register to hunting_caller;
