-- Counts as `vertexCount` does, from the compact text without heights that is stored: a position
-- brings two commas, every ring but the first follows ",[[", and a ring's last position repeats its first.
create function app.count_vertices(shape text) returns int language sql immutable
  return (octet_length(shape) - octet_length(replace(shape, ',', ''))) / 2
    - (octet_length(shape) - octet_length(replace(shape, ',[[', ''))) / 3 - 1;
grant execute on function app.count_vertices to hunting_caller;

-- Null for an official ground, which counts towards no limit.
alter table grounds add column private_vertices int generated always as (
  case when owner_profile_id is not null then app.count_vertices(boundary::text) end) stored;

-- A row for each shape that counts towards a member's limits.
create function app.private_shapes(member uuid) returns table (vertices int)
language sql stable as $$
  select private_vertices from grounds where owner_profile_id = member
$$;

-- Runs only for a row that was added or has grown, so a member who is past a limit can still
-- repeat a write, rename, simplify and delete.
create function app.limit_private_shapes() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  held record;
begin
  perform pg_advisory_xact_lock(14, uuid_hash(new.owner_profile_id));
  select count(*) as shapes, sum(vertices) as vertices into held
  from app.private_shapes(new.owner_profile_id);
  if tg_op = 'INSERT' and held.shapes > 500 then
    perform app.fail(409, 'too_many_grounds',
      'A member can have at most 500 private grounds. Delete some first.');
  elsif held.vertices > 2000000 then
    perform app.fail(409, 'too_many_vertices',
      'A member''s private grounds can have at most 2 million vertices in all. Delete some first.');
  end if;
  return null;
end $$;

create trigger limit_added after insert on grounds for each row
  when (new.owner_profile_id = app.caller_id())
  execute function app.limit_private_shapes();
create trigger limit_grown after update on grounds for each row
  when (new.owner_profile_id = app.caller_id() and new.private_vertices > old.private_vertices)
  execute function app.limit_private_shapes();
