-- It lists at most 5 invitations from one account and 50 in all, each account's newest first, so that nobody can bury
-- another's. The rest follow as those are answered.
create function public.read_programs() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(json_build_object(
    'invitations', array(
      select i from (
        select id, program_name, invited_by, role from private.my_invitations() where n <= 5 order by n, invited_at desc limit 50) i),
    'programs', array(
      select private.program_row(p) || jsonb_build_object('role', m.role, 'next_milestone', private.next_milestone(p.id))
      from public.memberships m join public.programs p on p.id = m.program_id
      where m.user_id = (select auth.uid()) and m.status = 'active'
      order by p.archived, lower(p.name), p.created_at)));
end $$;
