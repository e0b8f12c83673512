-- Requests run as hunting_caller, which sees only what grants and policies allow.
-- The owner of the tables runs migrations, jobs and `security definer` functions.
do $$
begin
  if not exists (select from pg_roles where rolname = 'hunting_caller') then
    create role hunting_caller nologin;
  end if;
  grant hunting_caller to current_user;
exception
  -- Roles belong to the cluster: another database or the administrator got there first.
  when duplicate_object or unique_violation then null;
  when insufficient_privilege then
    if not pg_has_role('hunting_caller', 'member') then raise; end if;
end $$;

create schema app;
grant usage on schema app, public to hunting_caller;
alter default privileges revoke execute on functions from public;

create function app.caller_id() returns uuid language sql stable
  return nullif(current_setting('app.caller_id', true), '')::uuid;

create function app.is_member() returns boolean language sql stable
  return coalesce(current_setting('app.is_member', true) = 'true', false);

create function app.is_staff() returns boolean language sql stable
  return coalesce(current_setting('app.is_staff', true) = 'true', false);

create function app.time_zone() returns text language sql stable
  return current_setting('app.time_zone');

create function app.day_of(instant timestamptz) returns date language sql stable
  return (instant at time zone app.time_zone())::date;

create function app.today() returns date language sql stable
  return app.day_of(now());

-- Ends the request with this HTTP status and error body.
create function app.fail(status int, code text, message text, field text default '')
returns boolean language plpgsql as $$
begin
  raise exception using errcode = 'HF' || status, message = message, hint = code, column = field;
end $$;

grant execute on function app.caller_id, app.is_member, app.is_staff, app.time_zone,
  app.day_of, app.today, app.fail to hunting_caller;

create table installation (
  only_row boolean primary key default true check (only_row),
  -- Tells a server that it was given another secret than the one that keyed the stored hashes.
  secret_check text not null
);
alter table installation enable row level security;

-- The name of a stored file. A file that no column of this type names is removed.
create domain file_key as text;

create table released_files (key text primary key);
alter table released_files enable row level security;

-- A row trigger for update and delete; its arguments name the file_key columns.
create function app.release_files() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  insert into released_files (key)
  select to_jsonb(old) ->> name
  from unnest(tg_argv) as name
  where to_jsonb(old) ->> name is not null
    and to_jsonb(old) ->> name is distinct from to_jsonb(new) ->> name
  on conflict do nothing;
  return null;
end $$;

create table staff_emails (email text primary key);
alter table staff_emails enable row level security;

create table mail_outbox (
  id uuid primary key default gen_random_uuid(),
  recipient text not null references staff_emails on delete cascade,
  subject text not null,
  body text not null,
  created_at timestamptz not null default now(),
  due_at timestamptz not null default now()
);
alter table mail_outbox enable row level security;

-- Commits with the write that caused it, so a mail server that is down loses nothing.
create function app.mail_staff(subject text, body text) returns void language sql as $$
  insert into mail_outbox (recipient, subject, body) select email, subject, body from staff_emails
$$;

create table job_runs (
  name text primary key,
  finished_on date,
  claimed_until timestamptz not null
);
alter table job_runs enable row level security;

create table rate_limits (
  key text primary key,
  uses int not null,
  resets_at timestamptz not null
);
alter table rate_limits enable row level security;
