create function private.name_member() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.name := coalesce(new.display_name, new.email, 'Deleted account');
  return new;
end $$;

create trigger name_member before insert or update on public.memberships
for each row execute function private.name_member();

create function private.stamp_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  select coalesce(lower(btrim(email)), '') into new.email from auth.users where id = new.user_id and deleted_at is null;
  if not found then raise insufficient_privilege; end if;
  update public.memberships set display_name = new.display_name
  where user_id = new.user_id and status = 'active' and display_name is distinct from new.display_name;
  return new;
end $$;

create trigger stamp_profile before insert or update on public.profiles
for each row execute function private.stamp_profile();
