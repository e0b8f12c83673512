create table news (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  image_key file_key,
  published_at timestamptz not null default now()
);
create index on news (published_at, id);

alter table news enable row level security;
grant select, insert, update, delete on news to hunting_caller;
create policy members_read on news for select
  using ((select app.is_member()) and published_at <= now());
create policy staff_write on news using ((select app.is_staff()));

create trigger release_files after update or delete on news
for each row execute function app.release_files('image_key');

create table news_reads (
  profile_id uuid not null default app.caller_id() references profiles on delete cascade,
  news_id uuid not null references news on delete cascade,
  primary key (profile_id, news_id)
);
create index on news_reads (news_id);

alter table news_reads enable row level security;
grant select, insert on news_reads to hunting_caller;
create policy own on news_reads
  using (profile_id = (select app.caller_id()) and (select app.is_member()));

-- Members hear of an item once, when it comes out. An old one added to the archive is no news.
create function app.announce_news() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if tg_op = 'UPDATE' and old.published_at <= now() and new.published_at <= now() then
    return null;
  end if;
  perform app.withdraw_notifications(old.id);
  if new.published_at > now() - interval '1 day' then
    perform app.notify_members('news', new.title, left(regexp_replace(new.body, '\s+', ' ', 'g'), 140),
      'news', new.id, greatest(new.published_at, now()));
  end if;
  return null;
end $$;

create trigger announce_news after insert or update or delete on news
for each row execute function app.announce_news();
