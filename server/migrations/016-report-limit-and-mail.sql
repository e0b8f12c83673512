-- Waiting mail is a kind with its facts. It is worded when it is sent, and several of one kind
-- to one address go as one message.
alter table mail_outbox
  add kind text,
  add facts jsonb,
  -- Does not wait for more of its kind.
  add urgent boolean not null default false,
  -- A server has taken it, and keeps it until due_at.
  add sending boolean not null default false;

-- Every mail that was stored in words announced a report, in the words of app.report_incident.
update mail_outbox set kind = 'new_incident', urgent = body like 'Category: Fire risk%',
  facts = jsonb_build_object(
    'id', substring(body from '\?id=(\S+)\s*$'),
    'reference', substring(subject from 'INC-\d+'),
    'category', replace(lower(substring(body from '^Category: ([^\n]+)')), ' ', '_'));

drop function app.mail_staff;
alter table mail_outbox drop subject, drop body, alter kind set not null, alter facts set not null;

-- Commits with the write that caused it, so a mail server that is down loses nothing.
create function app.mail_staff(kind text, facts jsonb, urgent boolean) returns void language sql as $$
  insert into mail_outbox (recipient, kind, facts, urgent)
  select email, kind, facts, urgent from staff_emails
$$;

-- Apart from the reports themselves, so that deleting one gives nothing back.
create table reports_today (
  profile_id uuid primary key references profiles on delete cascade,
  day date not null,
  count int not null
);
alter table reports_today enable row level security;

-- The row's lock makes one member's reports take turns. The detail becomes Retry-After.
create function app.count_report() returns void language plpgsql as $$
declare
  filed int;
begin
  -- The profile first, as deleting an account does, so that the two cannot deadlock.
  perform from profiles where id = app.caller_id() for key share;
  insert into reports_today as counted values (app.caller_id(), app.today(), 1)
  on conflict (profile_id) do update set day = excluded.day,
    count = case when counted.day = excluded.day then counted.count + 1 else 1 end
  returning count into filed;
  if filed > 100 then
    raise exception using errcode = 'HF429', hint = 'too_many_reports',
      message = 'A member can send at most 100 incident reports a day. Send this one tomorrow.',
      detail = ceil(extract(epoch from ((app.today() + 1)::timestamp at time zone app.time_zone()) - now()));
  end if;
end $$;

drop function app.report_incident;
create function app.report_incident(incident_id uuid, report jsonb) returns void
language plpgsql security definer set search_path = public as $$
declare
  given incidents := jsonb_populate_record(null::incidents, report);
  incident incidents;
begin
  perform app.refuse_if_buried(incident_id);
  if (app.own_incident(incident_id)).id is not null then return; end if;
  perform app.count_report();

  insert into incidents (id, profile_id, category, description, lat, lon, accuracy_m, ground_id,
    awaited_photo_ids, seen_at)
  values (incident_id, app.caller_id(), given.category, given.description, given.lat, given.lon,
    given.accuracy_m, app.official_ground_at(given.lat, given.lon),
    app.photos_to_await(incident_id, report -> 'photo_ids'),
    -- A phone's clock may run ahead.
    least(given.seen_at, now()))
  returning * into incident;

  perform app.notify_staff('incidents', 'New incident report ' || incident.reference,
    app.in_words(incident.category), 'staff_incident', incident_id);
  perform app.mail_staff('new_incident',
    jsonb_build_object('id', incident_id, 'reference', incident.reference, 'category', incident.category),
    urgent => incident.category = 'fire_risk');
end $$;
grant execute on function app.report_incident to hunting_caller;
