-- Rows with the columns that reads answer with, as domain/model.ts describes them. Each is a function of its table's
-- row, without settings of its own, so that Postgres writes it out in place.

create type private.seat_row as (
  assertion_id uuid, membership_id uuid, value text, comment text, basis_revision integer, asked_again text,
  updated_at timestamptz, version integer);

create function private.seat_row(s public.assessments) returns private.seat_row
language sql immutable
return row(s.assertion_id, s.membership_id, s.value, s.comment, s.basis_revision, s.asked_again, s.updated_at, s.version)::private.seat_row;

create function private.program_row(p public.programs) returns jsonb
language sql stable return to_jsonb(p) - '{created_by, created_at, revision}'::text[];

create type private.approval_row as (
  id uuid, approver_id uuid, verdict text, comment text, decided_at timestamptz, last_verdict jsonb,
  reset_at timestamptz, reset_cause text, version integer);

create function private.approval_row(a public.approvals) returns private.approval_row
language sql immutable return row(
  a.id, a.approver_id, a.verdict, a.comment, a.decided_at, a.last_verdict, a.reset_at, a.reset_cause, a.version)::private.approval_row;

create type private.deliverable_row as (
  id uuid, milestone_id uuid, reference text, section text, title text, description text, owner_id uuid, approval_guidance text,
  baseline_date date, target_date date, planned_effort_h numeric, actual_effort_h numeric, result text,
  working_status text, status text, pct_complete integer, version integer);

create function private.deliverable_row(d public.deliverables) returns private.deliverable_row
language sql immutable return row(
  d.id, d.milestone_id, d.reference, d.section, d.title, d.description, d.owner_id, d.approval_guidance,
  d.baseline_date, d.target_date, d.planned_effort_h, d.actual_effort_h, d.result,
  d.working_status, d.status, d.pct_complete, d.version)::private.deliverable_row;

create function private.milestone_row(m public.milestones) returns jsonb
language plpgsql stable strict set search_path = '' as $$
begin
  return to_jsonb(m) - '{program_id, scored_revision, seats_changed_by, seats_changed_at, created_at, is_open}'::text[]
    || jsonb_build_object('open_conditions', case when m.is_open then 0 else (
      select count(*) from public.follow_ups f join public.deliverables d on d.id = f.deliverable_id
      where f.milestone_id = m.id and f.condition is not null and not private.is_finished(d.status, d.pct_complete)) end);
end $$;

-- Whole families in the gate's order, each parent before its sub-assertions.
create function private.assertion_rows(ids uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select r from (
      select a.id, a.parent_assertion_id, a.statement, a.guidance, a.basis_revision, a.version,
        coalesce(l.deliverables, '{}') as linked_deliverable_ids, coalesce(l.decisions, '{}') as linked_decision_ids
      from public.assertions a, lateral (
        select array_remove(array_agg(deliverable_id order by deliverable_id), null) as deliverables,
          array_remove(array_agg(decision_id order by decision_id), null) as decisions
        from public.assertion_links where assertion_id = a.id) l
      where a.id = any (ids)
      order by min(a.position) filter (where a.is_top) over (partition by coalesce(a.parent_assertion_id, a.id)), not a.is_top, a.position) r));
end $$;

-- As much of an item's approvals as decides its status. Postgres writes this form out in place, which suits a long list.
create function private.votes_on(kind text, item uuid) returns table (votes json)
language sql stable as $$
  select to_json(array(
    select v from (select approver_id, verdict from public.approvals where item_id = item and item_type = kind order by approver_id) v))
$$;

create function private.votes(kind text, item uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (select v.votes from private.votes_on(kind, item) v);
end $$;

-- A deliverable as lists show it.
create function private.deliverable_summary(d public.deliverables) returns jsonb
language sql stable return jsonb_build_object(
  'id', d.id, 'title', d.title, 'owner_id', d.owner_id, 'baseline_date', d.baseline_date, 'target_date', d.target_date,
  'status', d.status, 'working_status', d.working_status, 'pct_complete', d.pct_complete, 'version', d.version,
  'votes', private.votes('deliverable', d.id));
