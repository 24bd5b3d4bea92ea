create function private.confirmed_email() returns text
language plpgsql stable security definer set search_path = '' as $$
begin
  return (select lower(btrim(email)) from auth.users where id = auth.uid() and email_confirmed_at is not null and deleted_at is null);
end $$;

create function private.my_program_ids() returns setof uuid
language plpgsql stable security definer set search_path = '' rows 3 as $$
begin
  return query select program_id from public.memberships where user_id = auth.uid() and status = 'active';
end $$;

-- n ranks the invitations from one account, newest first.
create function private.my_invitations()
returns table (id uuid, program_name text, invited_by text, role text, invited_at timestamptz, n bigint)
language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := auth.uid();
  address constant text := private.confirmed_email();
  mine constant uuid[] := array(
    select m.id from public.memberships m where m.user_id = caller and m.status = 'invited'
    union all select m.id from public.memberships m where m.user_id is null and m.email = address and m.status = 'invited');
begin
  if mine = '{}' then return; end if;
  -- Not the inviter's name within the program, which would tell of a namesake there.
  return query
  select m.id, p.name, coalesce(inviter.display_name, inviter.name), m.role, m.invited_at,
    row_number() over (partition by inviter.user_id order by m.invited_at desc)
  from public.memberships m
  join public.programs p on p.id = m.program_id and not p.archived
  left join public.memberships inviter on inviter.id = m.invited_by
  where m.id = any (mine);
end $$;

-- At most 5 invitations from one account and 50 in all, each account's newest first, so that nobody can bury another's.
-- The rest follow as those are answered.
create function private.shown_invitations() returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select i from (
      select id, program_name, invited_by, role from private.my_invitations() where n <= 5 order by n, invited_at desc limit 50) i));
end $$;
