-- A WholeGate, as domain/record.ts describes it, with the gate's records.
create function private.whole_gate(gate public.milestones) returns json
language plpgsql stable set search_path = '' as $$
declare
  assertion_ids constant uuid[] := array(select id from public.assertions where milestone_id = gate.id);
  links constant public.assertion_links[] := array(select l from public.assertion_links l where assertion_id = any (assertion_ids));
begin
  return json_build_object(
    'program', private.program_frame(gate.program_id),
    'now', now(),
    'milestone', private.milestone_row(gate),
    'people', private.people(array(select id from public.memberships where program_id = gate.program_id)),
    'assertions', array(
      select a from (
        select id, parent_assertion_id, reference, statement, guidance, basis_revision, version
        from public.assertions where milestone_id = gate.id order by position) a),
    'seats', array(select private.seat_row(s) from public.assessments s where milestone_id = gate.id order by membership_id),
    'basis_changes', array(
      select c from (
        select assertion_id, revision, cause, title, old_value, new_value
        from public.basis_changes where assertion_id = any (assertion_ids) order by revision) c),
    'evidence', array(
      select json_build_object('item', e.item, 'approvals', array(
        select private.approval_row(a) from public.approvals a where a.item_id = e.id and a.item_type = e.kind order by approver_id))
      from (
        select id, 'deliverable' as kind, to_json(private.deliverable_row(d)) as item
        from public.deliverables d where id = any (array(select deliverable_id from unnest(links)))
        union all
        select id, 'decision', to_json(to_jsonb(d) - '{program_id, created_at, folded_title}'::text[])
        from public.decisions d where id = any (array(select decision_id from unnest(links)))) e),
    'follow_ups', array(
      select r from (
        select f.deliverable_id, f.assertion_id, f.membership_id, f.condition, private.deliverable_row(d) as deliverable
        from public.follow_ups f join public.deliverables d on d.id = f.deliverable_id where f.milestone_id = gate.id) r),
    'set_aside', private.set_aside(gate.program_id, 'milestone', gate.id),
    'trend', private.trend(gate.id),
    'records', private.record_summaries(gate.id, 'infinity'));
end $$;

create function public.read_gate_report(target uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((select private.whole_gate(m) from public.milestones m where id = target));
end $$;
