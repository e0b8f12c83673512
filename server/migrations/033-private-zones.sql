create table private_zones (
  id uuid primary key default gen_random_uuid(),
  owner_profile_id uuid not null references profiles on delete cascade default app.caller_id(),
  name text not null,
  kind zone_kind not null,
  buffer_m float8,
  valid_from date,
  valid_to date,
  note text,
  is_area boolean not null,
  bbox float8[] not null,
  vertices int not null,
  geometry text not null,
  updated_at timestamptz(3) not null default now()
);
create index on private_zones (owner_profile_id);

alter table private_zones enable row level security;
grant select, insert, delete,
  update (name, kind, buffer_m, valid_from, valid_to, note, is_area, bbox, vertices, geometry, updated_at)
  on private_zones to hunting_caller;
create policy own on private_zones
  using (owner_profile_id = (select app.caller_id()) and (select app.is_member()));
call app.track_changes('zones', 'private_zones', 'owner_profile_id');

create or replace function app.private_shapes(member uuid) returns table (vertices int)
language sql stable as $$
  select private_vertices from grounds where owner_profile_id = member
  union all
  select vertices from private_zones where owner_profile_id = member
$$;

create or replace function app.limit_private_shapes() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  held record;
begin
  perform pg_advisory_xact_lock(14, uuid_hash(new.owner_profile_id));
  select count(*) as shapes, sum(vertices) as vertices into held
  from app.private_shapes(new.owner_profile_id);
  if tg_op = 'INSERT' and held.shapes > 500 then
    perform app.fail(409, 'too_many_grounds',
      'A member can have at most 500 private grounds and zones. Delete some first.');
  elsif held.vertices > 2000000 then
    perform app.fail(409, 'too_many_vertices',
      'A member''s private grounds and zones can have at most 2 million vertices in all. Delete some first.');
  end if;
  return null;
end $$;

create trigger limit_added after insert on private_zones for each row
  when (new.owner_profile_id = app.caller_id())
  execute function app.limit_private_shapes();
create trigger limit_grown after update on private_zones for each row
  when (new.owner_profile_id = app.caller_id() and new.vertices > old.vertices)
  execute function app.limit_private_shapes();

create or replace function app.absent_ids(ids uuid[], keys uuid[], out missing uuid[], out deleted uuid[])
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
    except select id from private_zones where owner_profile_id = caller and id = any (ids)
    except select id from incidents where profile_id = caller and id = any (ids)
    except select p.id from marker_photos p join markers r on r.id = p.record_id where r.profile_id = caller
    except select p.id from incident_photos p join incidents r on r.id = p.record_id where r.profile_id = caller
    union select id from unnest(keys) as id
      where not exists (select from used_write_keys where profile_id = caller and key = id::text));
end $$;
