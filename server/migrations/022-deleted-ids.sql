alter function app.bury rename to mark_deleted;
alter function app.is_buried rename to is_deleted;
alter function app.refuse_if_buried rename to refuse_if_deleted;

-- PL/pgSQL finds a function by its name at each call, so the incidents' functions are rewritten.
do $$
declare
  definition text;
begin
  for definition in
    select pg_get_functiondef(oid) from pg_proc
    where pronamespace = 'app'::regnamespace and prosrc ~ 'app\.(bury|refuse_if_buried)\('
  loop
    execute replace(replace(definition, 'app.bury(', 'app.mark_deleted('),
      'app.refuse_if_buried(', 'app.refuse_if_deleted(');
  end loop;
end $$;
