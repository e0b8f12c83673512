-- The rows of a register file that could not be read: their codes, or their names where they have none.
alter table register_imports
  add column unread_codes text[] not null default '{}',
  add column unread_names text[] not null default '{}';

-- A ground whose row is in the file but unreadable is 'unread', so it cannot be archived as missing.
create or replace function app.register_changes(import uuid) returns table (
  id uuid, staged_id uuid, kind text, name text, registry_code text, area_ha float8,
  previous_name text, previous_area_ha float8, to_check boolean
) language sql stable as $$
  select coalesce(stored.id, staged.id), staged.id,
    case when staged.id is null then
        case when upper(stored.registry_code) in
            (select upper(code) from register_imports own, unnest(unread_codes) code where own.id = import)
          or upper(stored.name) in
            (select upper(label) from register_imports own, unnest(unread_names) label where own.id = import)
        then 'unread' else 'missing' end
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
