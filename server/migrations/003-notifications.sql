-- A message to all members or all staff is one row, whatever their number.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  audience text not null check (audience in ('profile', 'staff', 'members')),
  profile_id uuid references profiles on delete cascade,
  topic text not null check (topic in ('news', 'competitions', 'incidents')),
  title text not null,
  body text not null,
  opens text not null check (opens in ('news', 'competition', 'incident', 'staff_incident')),
  record_id uuid not null,
  -- May lie ahead: nobody sees the row until then.
  created_at timestamptz not null default now(),
  check ((audience = 'profile') = (profile_id is not null))
);
create index on notifications (profile_id, created_at) where profile_id is not null;
create index on notifications (audience, created_at) where profile_id is null;
create index on notifications (record_id);

alter table notifications enable row level security;
grant select on notifications to hunting_caller;
create policy addressed on notifications for select using (
  created_at <= now() and case audience
    when 'profile' then profile_id = (select app.caller_id())
    when 'staff' then (select app.is_staff())
    else (select app.is_member()) end);

create function app.notify_profile(
  profile_id uuid, topic text, title text, body text, opens text, record_id uuid
) returns void language sql as $$
  insert into notifications (audience, profile_id, topic, title, body, opens, record_id)
  select 'profile', profile_id, topic, title, body, opens, record_id where profile_id is not null
$$;

create function app.notify_staff(topic text, title text, body text, opens text, record_id uuid)
returns void language sql as $$
  insert into notifications (audience, topic, title, body, opens, record_id)
  values ('staff', topic, title, body, opens, record_id)
$$;

create function app.notify_members(
  topic text, title text, body text, opens text, record_id uuid, due_at timestamptz default now()
) returns void language sql as $$
  insert into notifications (audience, topic, title, body, opens, record_id, created_at)
  values ('members', topic, title, body, opens, record_id, due_at)
$$;

create function app.withdraw_notifications(record_id uuid) returns void language sql as $$
  delete from notifications n where n.record_id = withdraw_notifications.record_id
$$;

-- Switching a topic back on must not bring what was sent while it was off.
create table topic_resumptions (
  profile_id uuid not null references profiles on delete cascade,
  topic text not null,
  resumed_at timestamptz not null default now(),
  primary key (profile_id, topic)
);
alter table topic_resumptions enable row level security;
grant select on topic_resumptions to hunting_caller;
create policy own on topic_resumptions for select using (profile_id = (select app.caller_id()));

create function app.note_resumed_topics() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  insert into topic_resumptions (profile_id, topic)
  select new.id, topic from (values
    ('news', new.notify_news > old.notify_news),
    ('competitions', new.notify_competitions > old.notify_competitions),
    ('incidents', new.notify_incidents > old.notify_incidents)) as toggle (topic, resumed)
  where resumed
  on conflict (profile_id, topic) do update set resumed_at = now();
  return null;
end $$;

create trigger note_resumed_topics
after update of notify_news, notify_competitions, notify_incidents on profiles
for each row execute function app.note_resumed_topics();
