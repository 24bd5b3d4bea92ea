-- What a member has that can be handed over: unanswered seats and unfinished commitments. For a leaver also what they
-- owned until they went, and their objections and rejections. `seated` are the others who hold the same kind of seat.
create function private.holdings(member public.memberships)
returns table (role text, item_type text, item_id uuid, title text, milestone_id uuid, is_against boolean, seated uuid[])
language plpgsql stable set search_path = '' as $$
#variable_conflict use_column
declare
  has_left constant boolean := member.status in ('declined', 'removed');
begin
  return query
  select 'rater', 'assertion', a.id, a.statement, a.milestone_id, s.value is not null,
    array(select o.membership_id from public.assessments o where o.assertion_id = a.id and o.id <> s.id)
  from public.assessments s
  join public.assertions a on a.id = s.assertion_id
  join public.milestones m on m.id = s.milestone_id and m.is_open
  where s.membership_id = member.id and (s.value is null or (has_left and s.value = 'NotReady'))
  order by m.gate_date, a.position;

  return query
  select 'approver', s.item_type, s.item_id, coalesce(d.title, c.question), coalesce(d.milestone_id, c.milestone_id), s.rejects,
    array(select o.approver_id from public.approvals o where (o.item_id, o.item_type) = (s.item_id, s.item_type) and o.id <> s.id)
  from (select *, last_verdict ->> 'verdict' is not distinct from 'Rejected' as rejects from public.approvals where approver_id = member.id) s
  left join public.deliverables d on d.id = s.deliverable_id
  left join public.decisions c on c.id = s.decision_id
  where case when s.rejects then has_left else s.verdict = 'Pending' end;

  return query
  select 'owner', c.kind, c.id, c.title, (select d.milestone_id from public.deliverables d where d.id = c.deliverable_id), false, '{}'::uuid[]
  from (
    select kind, id, deliverable_id, title from private.open_commitments where person_id = member.id
    union all
    select * from (
      select 'deliverable' as kind, id, id as deliverable_id, title from public.deliverables
      where has_left and owner_id is null and program_id = member.program_id
      union all
      select 'activity', id, deliverable_id, name from public.activities
      where has_left and responsible_id is null and program_id = member.program_id) vacant
    where member.id::text = (
      select l.old_value from public.change_logs l
      where (l.history_id, l.item_id, l.item_type) = (vacant.deliverable_id, vacant.id, vacant.kind) and l.field in ('owner_id', 'responsible_id')
      order by l.save_no desc limit 1)) c;
end $$;

create function public.read_holdings(target uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((
    select json_build_object(
      'program', private.program_frame(m.program_id),
      'milestones', private.milestone_choices(m.program_id),
      'rows', array(select to_json(h) from private.holdings(m) h))
    from public.memberships m where id = target));
end $$;
