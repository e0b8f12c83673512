create table documents (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  category text not null
    check (category in ('national_law', 'regional_law', 'season_order', 'federation_rules', 'forms')),
  published_on date not null,
  in_force_from date,
  in_force_to date,
  replaces_id uuid references documents on delete set null,
  withdrawn boolean not null default false,
  -- The rest describes the newest version, the only one that is kept.
  version int not null default 1,
  change_note text,
  uploaded_on date not null default app.today(),
  pdf_key file_key not null,
  size_bytes int not null,
  sha256 text not null,
  page_count int not null,
  searchable boolean not null,
  text_key file_key not null,
  text_size_bytes int not null,
  text_sha256 text not null
);
create index on documents (replaces_id);

alter table documents enable row level security;
grant select, insert, update, delete on documents to hunting_caller;
create policy anyone_reads on documents for select using (true);
create policy staff_write on documents using ((select app.is_staff()));

create trigger release_files after update or delete on documents
for each row execute function app.release_files('pdf_key', 'text_key');

create function app.check_document() returns trigger language plpgsql as $$
begin
  if new.in_force_to < new.in_force_from then
    perform app.fail(400, 'invalid_input', 'The last day is before the first', 'in_force_to');
  end if;
  if new.replaces_id is null then return new; end if;
  -- Two edits at once must not close a circle between them.
  perform pg_advisory_xact_lock('documents'::regclass::bigint);
  if not exists (select from documents where id = new.replaces_id) then
    perform app.fail(400, 'invalid_input', 'That document is no longer in the library', 'replaces_id');
  end if;
  if new.id in (
    with recursive older (id) as (
      select new.replaces_id
      union
      select replaces_id from documents join older using (id)
    )
    select id from older
  ) then
    perform app.fail(400, 'invalid_input',
      'A document cannot replace itself, or one that replaces it', 'replaces_id');
  end if;
  return new;
end $$;

create trigger check_document before insert or update on documents
for each row execute function app.check_document();
