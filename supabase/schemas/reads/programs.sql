create function public.read_programs() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(json_build_object(
    'invitations', private.shown_invitations(),
    'programs', array(
      select private.program_row(p) || jsonb_build_object('role', m.role, 'next_milestone', private.next_milestone(p.id))
      from public.memberships m join public.programs p on p.id = m.program_id
      where m.user_id = (select auth.uid()) and m.status = 'active'
      order by p.archived, p.name, p.created_at)));
end $$;
