create function public.read_overview(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  me constant uuid := frame -> 'me' ->> 'id';
  today constant date := (now() at time zone (frame ->> 'time_zone'))::date;
  next_gate constant uuid := private.next_milestone(target) ->> 'id';
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object(
    'program', frame,
    'details', (select private.program_row(p) from public.programs p where id = target),
    'milestones', array(
      select private.milestone_row(m) from public.milestones m
      where program_id = target and deleted_at is null order by gate_date, sort_order, created_at),
    'deleted_gates', array(
      select m from (
        select id, name, deleted_at from public.milestones where program_id = target and deleted_at is not null order by deleted_at desc) m),
    'next_milestone_id', next_gate,
    'trend', private.trend(next_gate),
    'deliverables', (select coalesce(json_object_agg(status, count), '{}')
                     from (select status, count(*) from public.deliverables where program_id = target group by status) counts),
    'overdue', json_build_object(
      'all', cardinality(private.listed(target, 'overdue', today)),
      'mine', cardinality(private.listed(target, 'overdue', today, me))),
    'approvals', json_build_object(
      'all', cardinality(private.listed(target, 'approvals', today)),
      'mine', cardinality(private.listed(target, 'approvals', today, me))),
    'decisions', cardinality(private.listed(target, 'decisions', today)),
    'members', (select count(*) from public.memberships where program_id = target and status = 'active'),
    'unassigned', case frame -> 'me' ->> 'role'
      when 'lead' then cardinality(private.listed(target, 'unassigned', today)) else 0 end));
end $$;
