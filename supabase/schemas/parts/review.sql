-- What the detail of a deliverable and of a decision have in common.
create function private.review_of(kind text, item uuid, program uuid, milestone uuid, also_named uuid[]) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  approvals constant public.approvals[] := array(
    select a from public.approvals a where item_id = item and item_type = kind order by approver_id);
  approvers constant uuid[] := array(
    select unnest(array[approver_id, (last_verdict -> 'values' ->> 'owner_id')::uuid]) from unnest(approvals));
begin
  return jsonb_build_object(
    'program', private.program_frame(program),
    'milestone', (select private.milestone_row(m) from public.milestones m where id = milestone),
    'approvals', array(select private.approval_row(a) from unnest(approvals) a),
    'people', private.people(also_named || approvers),
    'earlier_gates', (
      select coalesce(json_object_agg(gate, json_build_object('name', coalesce(
        (select name from public.milestones where id = gate and program_id = program), 'A deleted milestone'))), '{}')
      from (select distinct (last_verdict -> 'values' ->> 'milestone_id')::uuid as gate from unnest(approvals)) judged
      where gate is not null and gate is distinct from milestone),
    'set_aside', private.set_aside(program, kind, item),
    'evidence_for', array(
      select a from (
        select a.id, a.parent_assertion_id, a.statement, m.name as milestone_name
        from public.assertions a join public.milestones m on m.id = a.milestone_id and m.deleted_at is null
        where a.id = any (array(
          select assertion_id from public.assertion_links where kind = 'deliverable' and deliverable_id = item
          union all select assertion_id from public.assertion_links where kind = 'decision' and decision_id = item))
        order by a.position) a),
    'comments', private.comments_page(kind, item, null),
    'history', private.history_page(program, kind, item, null));
end $$;
