-- Reporters are taken out of free text by the server, which alone can hash a national ID.
-- So an account is deleted by the server too, and never by the caller's own statement.
revoke delete on profiles from hunting_caller;
drop policy delete_own on profiles;

create view app.identities as
  select p.id as profile_id, json_build_object(
    'names', array_remove(array[p.full_name, r.full_name], null),
    'email_and_licences', array_remove(array[p.email, p.licence_number, r.licence_number], null),
    'national_id_hashes', array_remove(array[p.national_id_hash, r.national_id_hash], null)) as identity
  from profiles p left join verification_requests r on r.profile_id = p.id;

-- Stable, so it sees the profiles as they were when the calling statement read their texts.
create function app.identities_of(profile_ids uuid[]) returns setof app.identities
language plpgsql stable security definer set search_path = public as $$
begin
  return query select * from app.identities where profile_id = any (profile_ids) and (select app.is_staff());
end $$;
grant execute on function app.identities_of to hunting_caller;

create or replace function app.anonymise_incidents() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  kept uuid[] := array(select id from incidents where profile_id = old.id order by id for no key update);
begin
  update incidents set profile_id = null, awaited_photo_ids = '{}', timeline = app.timeline_of(id)
  where id = any (kept);
  delete from incident_photos where record_id = any (kept);
  return old;
end $$;

drop function app.without_identity;
