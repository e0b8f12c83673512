create table sponsors (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  -- The name without case, accents or punctuation.
  name_key text not null unique,
  category text not null default 'other',
  address text,
  phone_e164 text,
  phone_display text,
  website text check (website ~ '^https?://'),
  logo_key file_key,
  logo_hash text
);
create trigger release_logo after update or delete on sponsors
  for each row execute function app.release_files('logo_key');

create table offers (
  id uuid primary key default gen_random_uuid(),
  sponsor_id uuid not null references sponsors,
  title text not null,
  description text not null default '',
  discount_text text not null default '',
  code text,
  valid_from date not null,
  valid_to date not null check (valid_to >= valid_from),
  conditions text not null default '',
  max_uses_per_member int check (max_uses_per_member > 0),
  withdrawn_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on offers (sponsor_id);
create index on offers (valid_to, id);

create function app.offer_stage(offer offers, today date) returns text language sql immutable
  return case
    when offer.withdrawn_at is not null or offer.valid_to < today then 'ended'
    when offer.valid_from > today then 'scheduled'
    else 'live' end;
grant execute on function app.offer_stage to hunting_caller;

alter table offers enable row level security;
grant select, insert, update, delete on offers to hunting_caller;
create policy members_read_live on offers for select
  using ((select app.is_member()) and app.offer_stage(offers, (select app.today())) = 'live');
create policy staff_manage on offers using ((select app.is_staff()));

alter table sponsors enable row level security;
grant select, insert, update, delete on sponsors to hunting_caller;
create policy read_with_an_offer on sponsors for select
  using (exists (select from offers where sponsor_id = sponsors.id));
create policy staff_manage on sponsors using ((select app.is_staff()));

-- A member's own history. It is hidden from staff, and goes with the account.
create table offer_uses (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  offer_id uuid not null references offers,
  offer_title text not null,
  sponsor_name text not null,
  used_at timestamptz(3) not null default now()
);
create index on offer_uses (profile_id, offer_id);
create index on offer_uses (offer_id);
alter table offer_uses enable row level security;
grant select on offer_uses to hunting_caller;
create policy own on offer_uses for select
  using (profile_id = (select app.caller_id()) and (select app.is_member()));

-- What sponsors are told. It names nobody, so it outlives accounts.
create table offer_use_totals (
  offer_id uuid not null references offers,
  month date not null,
  uses int not null,
  primary key (offer_id, month)
);
alter table offer_use_totals enable row level security;
grant select on offer_use_totals to hunting_caller;
create policy staff_read on offer_use_totals for select using ((select app.is_staff()));

create function app.count_offer_use() returns trigger language plpgsql as $$
begin
  insert into offer_use_totals as total
  values (new.offer_id, date_trunc('month', app.day_of(new.used_at)), 1)
  on conflict (offer_id, month) do update set uses = total.uses + 1;
  return null;
end $$;
create trigger count_use after insert on offer_uses
  for each row execute function app.count_offer_use();
