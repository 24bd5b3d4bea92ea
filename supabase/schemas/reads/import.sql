-- Changes whenever an assertion of the gate, or without one a deliverable, is added, edited, renumbered or deleted.
create function private.import_digest(program uuid, gate uuid) returns text
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(md5(string_agg(item::text, '' order by id)), '') from (
      select id, version, reference, '' as section from public.assertions where milestone_id = gate and program_id = program
      union all select id, version, reference, section from public.deliverables where gate is null and program_id = program) item);
end $$;

-- For each item, the fields that a person and not an import set last. What a form left at its default was never set.
create function private.set_by_hand(program uuid, kind text, histories uuid[]) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_object_agg(item_id, fields) from (
      select item_id, array_agg(case field when 'approver' then 'approver_ids' else field end) as fields from (
        select item_id, field from public.change_logs
        where history_id = any (histories) and program_id = program and item_type = kind and seat_id is null
          and (old_value is not null or new_value not in ('', '0', '[]', 'NotStarted'))
        group by item_id, field
        having max(save_no) = max(save_no) filter (where detail -> 'imported' is null)) latest
      group by item_id) items);
end $$;

-- What a file is compared with: a gate's checklist, or a program's plan. `sources` are the gates to copy from.
create function public.read_import(target uuid, kind text default 'plan') returns json
language plpgsql stable set search_path = '' as $$
declare
  gate public.milestones := (select m from public.milestones m where kind = 'checklist' and id = target);
  program constant uuid := case kind when 'plan' then target else gate.program_id end;
  frame constant json := private.program_frame(program);
  by_hand jsonb;
begin
  if frame is null then return private.envelope(null); end if;
  by_hand := case kind
    when 'plan' then private.set_by_hand(program, 'deliverable', array(select id from public.deliverables where program_id = program))
    else private.set_by_hand(program, 'assertion', array(select id from public.assertions where milestone_id = gate.id and is_top)) end;

  return private.envelope(json_build_object(
    'program', frame,
    'gate', case when gate.id is not null then json_build_object('id', gate.id, 'name', gate.name, 'is_open', gate.is_open) end,
    'digest', private.import_digest(program, gate.id),
    'members', array(
      select m from (
        select id, name, email, display_name, status from public.memberships where program_id = program order by lower(name)) m),
    'milestones', array(
      select m from (
        select id, name from public.milestones
        where program_id = program and deleted_at is null order by gate_date, sort_order, created_at) m),
    'assertions', array(
      select r from (
        select a.id, a.parent_assertion_id, a.reference, a.statement, a.guidance, s.assignee_ids, s.ratings,
          coalesce(by_hand -> a.id::text, '[]') as by_hand
        from public.assertions a, lateral (
          select coalesce(array_agg(membership_id order by membership_id), '{}') as assignee_ids, count(value) as ratings
          from public.assessments where assertion_id = a.id) s
        where a.milestone_id = gate.id order by a.position) r),
    -- In the order in which they were made, which tells the repeats of a title apart.
    'deliverables', array(
      select r from (
        select (private.deliverable_row(d)).*, coalesce(by_hand -> d.id::text, '[]') as by_hand,
          array(select private.approval_row(a) from public.approvals a where a.deliverable_id = d.id) as approvals
        from public.deliverables d where kind = 'plan' and d.program_id = program
        order by (select l.id from public.change_logs l where l.history_id = d.id order by l.save_no, l.id desc limit 1), d.id) r),
    'sources', array(
      select s from (
        select g.id, g.name, p.name as program_name, (select count(*) from public.assertions where milestone_id = g.id) as size
        from public.memberships m
        join public.programs p on p.id = m.program_id
        join public.milestones g on g.program_id = p.id and g.id <> gate.id and g.deleted_at is null
        where m.user_id = (select auth.uid()) and m.status = 'active' and m.role = 'lead'
        order by p.id <> program, p.archived, lower(p.name), p.id, g.gate_date, g.sort_order) s
      where s.size > 0)));
end $$;
