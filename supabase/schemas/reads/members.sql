create function public.read_members(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object('program', frame, 'members', array(
    select m from (
      select id, email, name, role, status from public.memberships
      where program_id = target and status <> 'removed'
      order by status, role, name) m)));
end $$;
