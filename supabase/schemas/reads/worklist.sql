-- The overview's figures are the lengths of these lists, so a figure and its list cannot disagree.
create function private.listed(program uuid, list text, today date, person uuid default null) returns private.item[]
language plpgsql stable set search_path = '' as $$
declare
  gone uuid[];
  open_gates uuid[];
begin
  case list
    when 'decisions' then
      return array(select ('decision', id)::private.item from public.decisions where program_id = program);
    when 'overdue' then
      if person is not null then
        return array(select (kind, id)::private.item from private.open_commitments where person_id = person and due < today);
      end if;
      return array(select (kind, id)::private.item from private.open_commitments where program_id = program and due < today);
    when 'approvals' then
      if person is not null then
        return array(select (item_type, item_id)::private.item from private.awaited_verdicts where approver_id = person);
      end if;
      return array(
        select (item_type, item_id)::private.item from private.awaited_verdicts where program_id = program group by item_id, item_type);
    when 'unassigned' then
      gone := array(select id from public.memberships where program_id = program and status in ('declined', 'removed'));
      open_gates := array(select id from public.milestones where program_id = program and is_open);
      return array(select (kind, id)::private.item from (
        select 'deliverable' as kind, id from public.deliverables where program_id = program and owner_id is null
        union select 'activity', id from public.activities where program_id = program and responsible_id is null
        union select item_type, item_id from public.approvals where approver_id = any (gone) and verdict <> 'Approved'
        union select 'assertion', assertion_id from public.assessments
          where membership_id = any (gone) and milestone_id = any (open_gates) and coalesce(value, 'NotReady') = 'NotReady'
        union select 'assertion', id from public.assertions a where milestone_id = any (open_gates)
          and not exists (select from public.assessments s where s.assertion_id = a.id)
          and not exists (select from public.assertions sub where sub.parent_assertion_id = a.id)) items);
    else
      raise exception 'There is no such list' using errcode = 'invalid_parameter_value';
  end case;
end $$;

create function public.read_worklist(target uuid, list text, after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  page jsonb;
begin
  if frame is null then return private.envelope(null); end if;
  page := private.work_page(private.listed(target, list, private.today(target)), list, after);
  return private.envelope((page || jsonb_build_object(
    'program', frame,
    'people', private.people(array(select jsonb_array_elements_text(
      jsonb_path_query_array(page, '$.rows[*].person_id') || jsonb_path_query_array(page, '$.rows[*].votes[*].approver_id'))::uuid))))::json);
end $$;
