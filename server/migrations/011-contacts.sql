create table contacts (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  "group" text not null
    check ("group" in ('federation_offices', 'official_bodies', 'emergency', 'other')),
  -- E.164, or the digits of a short number such as 112, which has no such form.
  phone_e164 text not null check (phone_e164 ~ '^(\+[1-9]\d{5,16}|\d{2,6})$'),
  phone_display text not null,
  notes text,
  sort int not null default 0
);
create index on contacts (sort, id);

alter table contacts enable row level security;
grant select, insert, update, delete on contacts to hunting_caller;
create policy anyone_reads on contacts for select using (true);
create policy staff_write on contacts using ((select app.is_staff()));
