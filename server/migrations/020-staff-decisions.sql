-- Verification requests

-- Refuses when the applicant has sent other details since staff read the request.
drop function app.take_request;
create function app.take_request(applicant uuid, reviewed timestamptz) returns verification_requests
language plpgsql as $$
declare
  request verification_requests;
begin
  delete from verification_requests where profile_id = applicant returning * into request;
  if not found then
    perform app.fail(409, 'not_pending', 'This request is no longer waiting for a decision.');
  elsif request.requested_at <> reviewed then
    perform app.fail(409, 'request_changed',
      'The applicant has just changed their details. Check them, then decide again.');
  end if;
  return request;
end $$;

create or replace function app.approve_verification(applicant uuid, expires date, reviewed timestamptz default null)
returns void language plpgsql security definer set search_path = public as $$
declare
  request verification_requests;
begin
  perform app.check_may_decide(applicant, expires);
  request := app.take_request(applicant, reviewed);
  update profiles set membership_status = 'active', membership_expires = expires,
    full_name = request.full_name, licence_number = request.licence_number,
    national_id_hash = request.national_id_hash, search_text = request.search_text,
    verification_requested_at = null
  where id = applicant;
end $$;

drop function app.reject_verification;
create function app.reject_verification(applicant uuid, reason text, reviewed timestamptz default null)
returns void language plpgsql security definer set search_path = public as $$
begin
  perform app.check_may_decide(applicant, null);
  perform app.take_request(applicant, reviewed);
  update profiles set
    membership_status = case app.membership(membership_status, membership_expires)
      when 'active' then 'active' else 'rejected' end,
    -- Never null: it is all that shows an active member that their renewal was rejected.
    rejection_reason = coalesce(reason, ''), verification_requested_at = null
  where id = applicant;
end $$;

-- Members

-- The member's own switches and requests are no edits.
alter table profiles add edit_version int not null default 1;
grant select (edit_version) on profiles to hunting_caller;
create trigger advance_edit_version before update on profiles for each row
  when ((old.full_name, old.licence_number, old.membership_expires, old.edit_version)
    is distinct from (new.full_name, new.licence_number, new.membership_expires, new.edit_version))
  execute function app.advance_edit_version();

drop function app.change_member;
create function app.change_member(
  member uuid, expires date, name text, licence text, searchable text, version_read int
) returns void language plpgsql security definer set search_path = public as $$
declare
  stored profiles;
  renewed boolean;
begin
  perform app.check_may_decide(member, expires);
  select * into stored from profiles where id = member and membership_expires is not null;
  if not found then return; end if;
  renewed := coalesce(expires > stored.membership_expires, false);

  update profiles set full_name = name, licence_number = licence, search_text = searchable,
    membership_expires = coalesce(expires, membership_expires),
    membership_status = case when expires is null then membership_status else 'active' end,
    verification_requested_at = case when not renewed then verification_requested_at end,
    rejection_reason = case when not renewed then rejection_reason end,
    edit_version = version_read
  where id = member;

  if renewed then
    delete from verification_requests where profile_id = member;
  elsif (name, licence) is distinct from (stored.full_name, stored.licence_number) then
    -- Or approving the request would undo the correction.
    update verification_requests set full_name = name, licence_number = licence, search_text = searchable
    where profile_id = member;
  end if;
end $$;

grant execute on function app.reject_verification, app.change_member to hunting_caller;

-- Deleted accounts

-- Lets a phone tell that the account whose data it holds is gone, and not merely signed out.
create table deleted_accounts (id_hash text primary key);
alter table deleted_accounts enable row level security;

create function app.hash_of(id uuid) returns text language sql immutable
  return encode(sha256(uuid_send(id)), 'hex');

create function app.note_deleted_account() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  insert into deleted_accounts values (app.hash_of(old.id)) on conflict do nothing;
  return null;
end $$;
create trigger note_deleted_account after delete on profiles
  for each row execute function app.note_deleted_account();

create function app.account_was_deleted(id uuid) returns boolean
language sql stable security definer set search_path = public
  return exists (select from deleted_accounts where id_hash = app.hash_of(id));
grant execute on function app.account_was_deleted to hunting_caller;

-- Incident reviews

-- True when the caller has already saved this very review of that version.
create function app.repeats_review(incident uuid, new_status text, note text, internal text, version_read int)
returns boolean language plpgsql security definer set search_path = public as $$
begin
  -- Waits for a first try that is still under way.
  perform from incidents where id = incident and app.is_staff() for no key update;
  return exists (
    select from incident_reviews r join incidents i on i.id = r.incident_id
    where i.id = incident and r.version = version_read + 1 and r.staff_id = app.caller_id()
      and (r.staff_note, r.internal_note) is not distinct from (note, internal)
      and coalesce(new_status = coalesce(r.status, i.status), true));
end $$;
grant execute on function app.repeats_review to hunting_caller;

-- Register imports

-- Another import was applied after this one became ready to review.
alter table register_imports add column outdated boolean not null default false;

create function app.outdate_other_imports() returns trigger language plpgsql as $$
begin
  update register_imports set outdated = true where status = 'ready';
  return null;
end $$;
create trigger outdate_other_imports after update of status on register_imports
  for each row when (new.status = 'applied') execute function app.outdate_other_imports();

-- An outdated import passes only if it would change nothing.
create function app.refuse_outdated_import(import uuid, archive_ids uuid[]) returns void
language plpgsql security definer set search_path = public as $$
begin
  -- The lock that app.apply_register takes.
  perform pg_advisory_xact_lock(4, 1) where app.is_staff();
  if not exists (select from register_imports where id = import and outdated and app.is_staff()) then
    return;
  elsif exists (select from app.register_changes(import)
    where kind in ('new', 'changed') or (kind = 'missing' and id = any (archive_ids))) then
    perform app.fail(409, 'register_changed',
      'Another import was applied after this file was read. Read the file again to see how it differs now.');
  end if;
end $$;
grant execute on function app.refuse_outdated_import to hunting_caller;
