-- memberships.name is what every read and record calls a member. No two people in a program have the same.

-- The address is added to a name that someone else in the program has or had, and to one that could pass for an address.
create function private.member_name(member public.memberships) returns text
language plpgsql stable set search_path = '' as $$
begin
  if coalesce(member.folded_name, '') in ('', member.email) then return coalesce(member.email, 'Deleted account'); end if;
  if member.folded_name ~ '\S@\S' or exists (
    select from public.memberships m
    where m.program_id = member.program_id and m.folded_name = member.folded_name and m.id <> member.id
      and m.user_id is distinct from member.user_id)
  then
    return format('%s (%s)', member.display_name, coalesce(member.email, 'deleted account'));
  end if;
  return member.display_name;
end $$;

-- Catches up with rows that were written without the triggers below, or folded another way.
update public.memberships set folded_name = private.folded(display_name) where folded_name is distinct from private.folded(display_name);
update public.memberships m set name = private.member_name(m) where name <> private.member_name(m);

create function private.name_member() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.folded_name := private.folded(new.display_name);
  new.name := private.member_name(new);
  return new;
end $$;

create trigger name_member before insert or update on public.memberships
for each row execute function private.name_member();

-- Of two people who take one name at the same moment, the second waits here, and then sees the first.
create function private.lock_names(program uuid) returns void
language sql return pg_advisory_xact_lock(hashtextextended('names ' || program::text, 0));

create function private.rename_namesakes() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.folded_name is not distinct from old.folded_name then return null; end if;
  perform private.lock_names(new.program_id);
  update public.memberships m set name = private.member_name(m)
  where program_id = new.program_id and folded_name in (old.folded_name, new.folded_name) and name <> private.member_name(m);
  return null;
end $$;

create trigger rename_namesakes after insert or update on public.memberships
for each row execute function private.rename_namesakes();

create function private.stamp_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  select coalesce(lower(btrim(email)), '') into new.email from auth.users where id = new.user_id and deleted_at is null;
  if not found then raise insufficient_privilege; end if;
  if new.display_name = old.display_name then return new; end if;
  if private.is_blank(new.display_name) then raise check_violation using message = 'Enter a name'; end if;

  -- Ahead of the rows' own locks, so that two renamings cannot wait for each other.
  perform private.lock_names(program_id) from public.memberships where user_id = new.user_id and status = 'active' order by program_id;
  update public.memberships set display_name = new.display_name where user_id = new.user_id and status = 'active';
  return new;
end $$;

create trigger stamp_profile before insert or update on public.profiles
for each row execute function private.stamp_profile();
