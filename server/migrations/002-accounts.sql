create table profiles (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  full_name text,
  licence_number text,
  national_id_hash text,
  membership_status text not null default 'none'
    check (membership_status in ('none', 'pending', 'active', 'expired', 'rejected')),
  -- Null until staff first approve the profile.
  membership_expires date,
  role text not null default 'user' check (role in ('user', 'staff')),
  notify_news boolean not null default true,
  notify_competitions boolean not null default true,
  notify_incidents boolean not null default true,
  verification_requested_at timestamptz(3),
  rejection_reason text,
  created_at timestamptz(3) not null default now(),
  search_text text not null default '',
  check (membership_status <> 'active' or membership_expires is not null)
);

create function app.licence_key(licence_number text) returns text language sql immutable
  return upper(translate(licence_number, ' -./', ''));
grant execute on function app.licence_key to hunting_caller;

create index on profiles (app.licence_key(licence_number));
create index on profiles (search_text, id) where membership_expires is not null;
create index on profiles (id) where role = 'staff';

alter table profiles enable row level security;
grant select (id, email, full_name, licence_number, membership_status, membership_expires, role,
  notify_news, notify_competitions, notify_incidents, verification_requested_at,
  rejection_reason, created_at, search_text) on profiles to hunting_caller;
grant update (notify_news, notify_competitions, notify_incidents), delete on profiles to hunting_caller;
create policy own_or_staff on profiles for select
  using (id = (select app.caller_id()) or (select app.is_staff()));
create policy change_own on profiles for update using (id = (select app.caller_id()));
create policy delete_own on profiles for delete using (id = (select app.caller_id()));

create table verification_requests (
  profile_id uuid primary key references profiles on delete cascade,
  full_name text not null,
  licence_number text not null,
  national_id_hash text not null,
  search_text text not null,
  requested_at timestamptz(3) not null default now()
);
create index on verification_requests (requested_at, profile_id);
alter table verification_requests enable row level security;
grant select (profile_id, full_name, licence_number, requested_at)
  on verification_requests to hunting_caller;
create policy own_or_staff on verification_requests for select
  using (profile_id = (select app.caller_id()) or (select app.is_staff()));

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  tries int not null default 0,
  expires_at timestamptz not null
);
alter table sign_in_codes enable row level security;

create table tokens (
  hash text collate "C" primary key,
  profile_id uuid not null references profiles on delete cascade,
  last_used_at timestamptz not null default now()
);
create index on tokens (profile_id);
alter table tokens enable row level security;

create function app.token_lifetime() returns interval language sql immutable
  return interval '180 days';

create function app.membership(status text, expires date) returns text language sql stable
  return case when status = 'active' and expires < app.today() then 'expired' else status end;
grant execute on function app.membership to hunting_caller;

-- The first statement of every request: finds the caller, checks the route's access level,
-- and drops to the unprivileged role until the transaction ends.
create function app.enter(token_hash text, access text) returns void language plpgsql as $$
declare
  caller record;
  ignored text;
begin
  if access <> 'anyone' then
    select p.id, p.role = 'staff' as is_staff, t.last_used_at,
      app.membership(p.membership_status, p.membership_expires) as membership
    into caller
    from tokens t join profiles p on p.id = t.profile_id
    where t.hash = token_hash and t.last_used_at > now() - app.token_lifetime();

    if not found then
      perform app.fail(401, 'unauthenticated', 'Sign in to continue.');
    elsif access = 'staff' and not caller.is_staff then
      perform app.fail(403, 'staff_only', 'This is for federation staff only.');
    elsif caller.membership <> 'active'
      and (access = 'member' or (access = 'member_or_staff' and not caller.is_staff)) then
      perform app.fail(403, 'membership_' || caller.membership, case caller.membership
        when 'pending' then 'Your membership is awaiting verification.'
        when 'expired' then 'Your membership has expired. Ask to renew it.'
        when 'rejected' then 'Your verification was rejected. You can send it again.'
        else 'This is for federated members. Ask for verification first.' end);
    end if;

    -- At most one write an hour, so that reads stay reads.
    if caller.last_used_at < now() - interval '1 hour' then
      update tokens set last_used_at = now()
      where hash = (select hash from tokens where hash = token_hash for update skip locked);
    end if;

    ignored := set_config('app.caller_id', caller.id::text, true);
    ignored := set_config('app.is_member', (caller.membership = 'active')::text, true);
    ignored := set_config('app.is_staff', caller.is_staff::text, true);
  end if;
  ignored := set_config('role', 'hunting_caller', true);
end $$;

create function app.request_verification(name text, licence text, id_hash text, searchable text)
returns void language sql security definer set search_path = public as $$
  update profiles set
    membership_status = case app.membership(membership_status, membership_expires)
      when 'active' then 'active' else 'pending' end,
    -- What staff have verified changes only through staff.
    full_name = case when membership_expires is null then name else full_name end,
    licence_number = case when membership_expires is null then licence else licence_number end,
    verification_requested_at = now(),
    rejection_reason = null
  where id = app.caller_id();
  delete from verification_requests where profile_id = app.caller_id();
  insert into verification_requests (profile_id, full_name, licence_number, national_id_hash, search_text)
  values (app.caller_id(), name, licence, id_hash, searchable);
$$;

create function app.check_may_decide(applicant uuid, expires date) returns void language plpgsql as $$
begin
  if not app.is_staff() then
    perform app.fail(403, 'staff_only', 'This is for federation staff only.');
  elsif applicant = app.caller_id() then
    perform app.fail(403, 'own_membership', 'Another staff member must decide on your own membership.');
  elsif expires < app.today() then
    perform app.fail(400, 'invalid_input', 'The expiry date cannot be in the past.', 'membership_expires');
  end if;
  perform from profiles where id = applicant for no key update;
end $$;

create function app.take_request(applicant uuid) returns verification_requests language plpgsql as $$
declare
  request verification_requests;
begin
  delete from verification_requests where profile_id = applicant returning * into request;
  if not found then
    perform app.fail(409, 'not_pending', 'This request is no longer waiting for a decision.');
  end if;
  return request;
end $$;

create function app.approve_verification(applicant uuid, expires date, reviewed timestamptz default null) returns void
language plpgsql security definer set search_path = public as $$
declare
  request verification_requests;
begin
  perform app.check_may_decide(applicant, expires);
  request := app.take_request(applicant);
  if request.requested_at <> reviewed then
    perform app.fail(409, 'request_changed',
      'The applicant has just changed their details. Open the request again and check them.');
  end if;
  update profiles set membership_status = 'active', membership_expires = expires,
    full_name = request.full_name, licence_number = request.licence_number,
    national_id_hash = request.national_id_hash, search_text = request.search_text,
    verification_requested_at = null
  where id = applicant;
end $$;

create function app.reject_verification(applicant uuid, reason text) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform app.check_may_decide(applicant, null);
  perform app.take_request(applicant);
  update profiles set
    membership_status = case app.membership(membership_status, membership_expires)
      when 'active' then 'active' else 'rejected' end,
    rejection_reason = reason, verification_requested_at = null
  where id = applicant;
end $$;

create function app.national_id_matches(applicant uuid, id_hash text) returns boolean
language sql stable security definer set search_path = public as $$
  select coalesce(r.national_id_hash, p.national_id_hash) = id_hash
  from profiles p left join verification_requests r on r.profile_id = p.id
  where p.id = applicant and app.is_staff()
$$;

-- As the owner, since a policy would keep the planner from using the index on the licence.
create function app.licence_in_use(licence text, applicant uuid) returns boolean
language sql stable security definer set search_path = public as $$
  select app.is_staff() and exists (
    select from profiles
    where app.licence_key(licence_number) = app.licence_key(licence)
      and id <> applicant and membership_expires is not null)
$$;

create function app.change_member(member uuid, expires date, name text, licence text, searchable text)
returns void language sql security definer set search_path = public as $$
  select app.check_may_decide(member, expires);
  with answered as (
    delete from verification_requests r using profiles p
    where r.profile_id = member and p.id = member and p.membership_expires is not null and expires is not null
  )
  update profiles set full_name = name, licence_number = licence, search_text = searchable,
    membership_expires = coalesce(expires, membership_expires),
    membership_status = case when expires is null then membership_status else 'active' end,
    verification_requested_at = case when expires is null then verification_requested_at end,
    rejection_reason = case when expires is null then rejection_reason end
  where id = member and membership_expires is not null;
$$;

create function app.end_membership(member uuid) returns void
language sql security definer set search_path = public as $$
  select app.check_may_decide(member, null);
  update profiles set
    membership_status = case when verification_requested_at is null then 'expired' else 'pending' end,
    membership_expires = least(membership_expires, app.today() - 1)
  where id = member and membership_status = 'active';
$$;

grant execute on function app.request_verification, app.approve_verification,
  app.reject_verification, app.national_id_matches, app.licence_in_use, app.change_member,
  app.end_membership to hunting_caller;

-- What makes a phone's queued writes safe to repeat.
create table used_write_keys (
  profile_id uuid not null references profiles on delete cascade,
  key text not null,
  primary key (profile_id, key)
);
alter table used_write_keys enable row level security;

create table tombstones (
  profile_id uuid not null references profiles on delete cascade,
  record_id uuid not null,
  primary key (profile_id, record_id)
);
alter table tombstones enable row level security;

-- False when the caller has already sent this Idempotency-Key.
create function app.first_use(write_key text) returns boolean
language plpgsql security definer set search_path = public as $$
begin
  if write_key is null then return true; end if;
  insert into used_write_keys values (app.caller_id(), write_key) on conflict do nothing;
  return found;
end $$;

-- The lock orders a late create against the delete of the same id.
create function app.bury(id uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform pg_advisory_xact_lock(uuid_hash(id));
  insert into tombstones values (app.caller_id(), id) on conflict do nothing;
end $$;

create function app.is_buried(id uuid) returns boolean
language plpgsql security definer set search_path = public as $$
begin
  perform pg_advisory_xact_lock(uuid_hash(id));
  return exists (select from tombstones where profile_id = app.caller_id() and record_id = id);
end $$;

create function app.refuse_if_buried(id uuid) returns boolean language sql
  return case when app.is_buried(id)
    then app.fail(410, 'deleted', 'This record has been deleted.') else true end;

grant execute on function app.first_use, app.bury, app.is_buried, app.refuse_if_buried
  to hunting_caller;
