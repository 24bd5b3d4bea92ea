-- Deletes the caller's account, unless they are the last lead of programs with other members. It then names those.
create function public.delete_my_account() returns json
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := auth.uid();
  leaderless json;
begin
  -- So that two leads who go at the same moment cannot each count on the other.
  perform from public.programs where id in (select private.my_program_ids()) order by id for no key update;

  select json_agg(json_build_object('id', p.id, 'name', p.name) order by p.name) into leaderless
  from public.memberships me join public.programs p on p.id = me.program_id
  where me.user_id = caller and me.status = 'active' and me.role = 'lead' and (
    select not bool_or(role = 'lead') from public.memberships where program_id = p.id and status = 'active' and id <> me.id);

  if leaderless is null then delete from auth.users where id = caller; end if;
  return json_build_object('needing_a_lead', coalesce(leaderless, '[]'));
end $$;
