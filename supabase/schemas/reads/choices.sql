create function private.milestone_choices(program uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select m from (
      select id, name from public.milestones where program_id = program and deleted_at is null order by gate_date, sort_order, created_at) m));
end $$;

-- What an editor offers to pick from.
create function public.read_choices(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object(
    'program', frame,
    'people', private.people(array(select id from public.memberships where program_id = target)),
    'milestones', private.milestone_choices(target)));
end $$;
