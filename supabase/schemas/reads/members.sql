-- `leavers` are for leads: those who are gone from the list, and still have something to hand over.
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
      order by status, role, name) m), 'leavers', array(
    select json_build_object('id', m.id, 'name', m.name) from public.memberships m
    where program_id = target and status = 'removed' and frame -> 'me' ->> 'role' = 'lead'
      and exists (select from private.holdings(m))
    order by m.name)));
end $$;
