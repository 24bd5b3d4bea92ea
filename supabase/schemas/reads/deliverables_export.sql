-- A program's people, with the addresses of those who have not left.
create function private.address_book(program uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_object_agg(id, json_build_object(
      'name', name, 'status', status, 'email', case when status in ('active', 'invited') then email end))
    from public.memberships where program_id = program);
end $$;

create function public.read_deliverables_export(target uuid, filters jsonb default '{}') returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  gates constant jsonb := (select jsonb_object_agg(id, name) from public.milestones where program_id = target);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object(
    'program', frame,
    'now', now(),
    'rows', array(
      select r from (
        select private.deliverable_row(d) as item, gates ->> d.milestone_id::text as milestone, v.votes
        from private.filtered_deliverables(target, filters) d, private.votes_on('deliverable', d.id) v) r),
    'people', private.address_book(target)));
end $$;
