-- The reader that made the text file. 0 for the first release's, and while scans await recognition.
alter table documents add reader_version int not null default 0;

-- A better text of the same PDF is no edit.
drop trigger advance_edit_version on documents;
create trigger advance_edit_version before update of edit_version, title, category, published_on,
  in_force_from, in_force_to, replaces_id, withdrawn, change_note, sha256 on documents
  for each row execute function app.advance_edit_version();

-- Work on a document's text, kept apart so that its progress changes no row that phones follow.
-- It ends with the work, unless it has failed pages to tell staff of.
create table document_readings (
  document_id uuid primary key references documents on delete cascade,
  reader_version int not null,
  -- Names one server's turn. Nothing is written for a turn that has lost it.
  claim uuid,
  claimed_until timestamptz not null,
  -- How often the PDF as a whole could not be read.
  failures int not null default 0
);

create table scanned_pages (
  document_id uuid not null references document_readings on delete cascade,
  page int not null,
  -- Null until the page has been recognised.
  text text,
  failures int not null default 0,
  primary key (document_id, page)
);

alter table document_readings enable row level security;
alter table scanned_pages enable row level security;
grant select on document_readings, scanned_pages to hunting_caller;
create policy staff_read on document_readings for select using ((select app.is_staff()));
create policy staff_read on scanned_pages for select using ((select app.is_staff()));

create function app.drop_reading() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  delete from document_readings where document_id = new.id;
  return null;
end $$;
create trigger drop_reading after update of sha256 on documents
  for each row when (old.sha256 <> new.sha256) execute function app.drop_reading();
