create function app.refuse_changed() returns boolean language sql
  return app.fail(409, 'changed', 'Someone else has changed this since you opened it.');
grant execute on function app.refuse_changed to hunting_caller;

-- A row trigger before update. Each change moves the row's edit_version on by one. An update that
-- sets edit_version says which one it read, and is refused if it would change a newer row.
create function app.advance_edit_version() returns trigger language plpgsql as $$
declare
  seen int := new.edit_version;
begin
  new.edit_version := old.edit_version;
  if new is distinct from old then
    if seen <> old.edit_version then perform app.refuse_changed(); end if;
    new.edit_version := old.edit_version + 1;
  end if;
  return new;
end $$;

-- Where only some of the table's columns count as an edit, `counted` lists them.
create procedure app.add_edit_version(records regclass, counted text default null)
language plpgsql as $$
begin
  -- In steps, since a table whose row type a function takes cannot gain a column with a default.
  execute format($sql$
    alter table %1$s add edit_version int, disable trigger user;
    update %1$s set edit_version = 1;
    alter table %1$s alter edit_version set default 1, alter edit_version set not null,
      enable trigger user;
    create trigger advance_edit_version before update %2$s on %1$s
      for each row execute function app.advance_edit_version()$sql$,
    records, 'of edit_version, ' || counted);
end $$;

call app.add_edit_version('events');
call app.add_edit_version('contacts');
call app.add_edit_version('news');
call app.add_edit_version('offers');
call app.add_edit_version('sponsors');
call app.add_edit_version('documents');
-- Members move confirmed_count, which is no edit.
call app.add_edit_version('competitions', 'title, modality, venue, date, capacity, categories,
  registration_opens_at, registration_closes_at, rules_document_id, status');
grant update (edit_version) on competitions to hunting_caller;

-- The last attempt at creating each staff record. It outlives its record, so that a repeat cannot
-- bring a deleted one back.
create table create_attempts (
  kind text not null,
  record_id uuid not null,
  -- A hash of what was sent.
  fingerprint text not null,
  -- The version that the attempt left.
  edit_version int not null,
  primary key (kind, record_id)
);
alter table create_attempts enable row level security;
grant select, insert, update on create_attempts to hunting_caller;
create policy staff_manage on create_attempts using ((select app.is_staff()));

alter table news add image_hash text;

create function app.count_document_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  new.uploaded_on := app.today();
  return new;
end $$;
create trigger count_document_version before update of sha256 on documents
  for each row when (old.sha256 <> new.sha256) execute function app.count_document_version();
