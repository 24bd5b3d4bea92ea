create function private.fold_title() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_table_name = 'decisions' then new.folded_title := private.folded(new.question);
  else new.folded_title := private.folded(new.title);
  end if;
  return new;
end $$;

create trigger fold_title before insert or update of title on public.deliverables
for each row execute function private.fold_title();

create trigger fold_title before insert or update of question on public.decisions
for each row execute function private.fold_title();

-- Catches up with rows that were written without these triggers, or folded another way.
update public.deliverables set title = title where folded_title <> private.folded(title);
update public.decisions set question = question where folded_title <> private.folded(question);

-- Comments are part of the record, so those that are there stay.
alter table public.comments add constraint comments_not_blank check (not private.is_blank(body)) not valid;
