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
    select m.id from public.memberships m where m.user_id = caller
    union all select m.id from public.memberships m where m.user_id is null and m.email = address);
begin
  return query
  select m.id, p.name, inviter.name, m.role, m.invited_at, row_number() over (partition by inviter.user_id order by m.invited_at desc)
  from public.memberships m
  join public.programs p on p.id = m.program_id and not p.archived
  left join public.memberships inviter on inviter.id = m.invited_by
  where m.status = 'invited' and m.id = any (mine);
end $$;
