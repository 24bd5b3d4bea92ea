-- A row of any list of things to do. item_id is the item whose screen it opens.
create view private.work_rows with (security_invoker = true) as
select 'deliverable' as kind, id, id as item_id, program_id, title, owner_id as person_id, target_date as date, status, version
from public.deliverables
union all
select 'activity', id, deliverable_id, program_id, name, responsible_id, end_date, status, version
from public.activities
union all
select 'decision', id, id, program_id, question, null::uuid,
  coalesce(decision_date, (select gate_date from public.milestones m where m.id = milestone_id)), status, version
from public.decisions
union all
select 'assertion', id, coalesce(parent_assertion_id, id), program_id, statement, null::uuid,
  (select gate_date from public.milestones m where m.id = milestone_id), null::text, version
from public.assertions;

grant select on private.work_rows to authenticated;

-- The overview's figures are the lengths of these lists, so a figure and its list cannot disagree.
create function private.listed_ids(program uuid, list text, today date, person uuid default null) returns uuid[]
language plpgsql stable set search_path = '' as $$
declare
  gone uuid[];
  open_gates uuid[];
begin
  case list
    when 'decisions' then
      return array(select id from public.decisions where program_id = program);
    when 'overdue' then
      if person is not null then
        return array(select id from private.open_commitments where person_id = person and due < today);
      end if;
      return array(select id from private.open_commitments where program_id = program and due < today);
    when 'approvals' then
      if person is not null then
        return array(select item_id from private.awaited_verdicts where approver_id = person);
      end if;
      return array(select distinct item_id from private.awaited_verdicts where program_id = program);
    when 'unassigned' then
      gone := array(select id from public.memberships where program_id = program and status in ('declined', 'removed'));
      open_gates := array(select id from public.milestones where program_id = program and state <> 'Passed');
      return array(
        select id from public.deliverables where program_id = program and owner_id is null
        union select id from public.activities where program_id = program and responsible_id is null
        union select item_id from public.approvals where approver_id = any (gone)
        union select assertion_id from public.assessments where membership_id = any (gone) and milestone_id = any (open_gates)
        union select id from public.assertions a where milestone_id = any (open_gates)
          and not exists (select from public.assessments s where s.assertion_id = a.id)
          and not exists (select from public.assertions sub where sub.parent_assertion_id = a.id));
    else
      raise exception 'There is no such list' using errcode = 'invalid_parameter_value';
  end case;
end $$;

-- Soonest first. Among approvals, work that is ready for a verdict comes before work that is not.
create function private.work_page(ids uuid[], list text, after text) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := case when after is null then 25 else 200 end;
  -- Spares the search for the ids in tables that cannot hold them.
  kinds constant text[] := case
    when list in ('overdue', 'commitments') then '{deliverable, activity}'
    when list = 'approvals' then '{deliverable, decision}'
    when list = 'decisions' then '{decision}'
    when list = 'assessments' then '{assertion}' end;
  -- For very many ids, one pass over the caller's programs is quicker than a lookup of each.
  many constant boolean := cardinality(ids) > 1000;
  from_place constant integer := coalesce(split_part(after, ' ', 1), '0');
  from_id constant uuid := coalesce(split_part(after, ' ', 2), '00000000-0000-0000-0000-000000000000');
begin
  return (
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(to_jsonb(r) - '{place, n}'::text[] order by n) filter (where n <= size), '[]'),
      'total', cardinality(ids),
      'people', private.people(array_agg(person_id)),
      'next', min(place || ' ' || id) filter (where n > size))
    from (
      select *, row_number() over (order by place, id) as n from (
        select * from (
          select w.*, coalesce(date - date '0001-01-01', 4999999)
            + case when list = 'approvals' and kind = 'deliverable' and status <> 'Complete' then 5000000 else 0 end as place
          from (select * from private.work_rows where not many and id = any (ids)
                union all select * from private.work_rows where many and (id in (select unnest(ids))) is true) w
          where coalesce(kind = any (kinds), true)) placed
        where (place, id) >= (from_place, from_id) order by place, id limit size + 1) page) r);
end $$;

create function public.read_worklist(target uuid, list text, after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  today constant date := (now() at time zone (frame ->> 'time_zone'))::date;
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope((
    private.work_page(private.listed_ids(target, list, today), list, after) || jsonb_build_object('program', frame))::json);
end $$;

create function public.read_overview(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  me constant uuid := frame -> 'me' ->> 'id';
  today constant date := (now() at time zone (frame ->> 'time_zone'))::date;
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object(
    'program', frame,
    'details', (select p from public.programs p where id = target),
    'milestones', array(
      select m from (
        select id, name, gate_date, state, readiness_pct, breakdown, version from public.milestones
        where program_id = target order by gate_date, sort_order, created_at) m),
    'next_milestone_id', private.next_milestone(target) ->> 'id',
    'deliverables', (select coalesce(json_object_agg(status, count), '{}')
                     from (select status, count(*) from public.deliverables where program_id = target group by status) counts),
    'overdue', json_build_object(
      'all', cardinality(private.listed_ids(target, 'overdue', today)),
      'mine', cardinality(private.listed_ids(target, 'overdue', today, me))),
    'approvals', json_build_object(
      'all', cardinality(private.listed_ids(target, 'approvals', today)),
      'mine', cardinality(private.listed_ids(target, 'approvals', today, me))),
    'decisions', cardinality(private.listed_ids(target, 'decisions', today)),
    'members', (select count(*) from public.memberships where program_id = target and status = 'active'),
    'unassigned', case frame -> 'me' ->> 'role'
      when 'lead' then cardinality(private.listed_ids(target, 'unassigned', today)) else 0 end));
end $$;

create function private.my_page(list text, after text) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  mine constant uuid[] := array(
    select m.id from public.memberships m join public.programs p on p.id = m.program_id
    where m.user_id = (select auth.uid()) and m.status = 'active' and not p.archived);
  ids uuid[];
begin
  case list
    when 'commitments' then ids := array(select id from private.open_commitments where person_id = any (mine));
    when 'assessments' then ids := array(select assertion_id from private.awaited_ratings where membership_id = any (mine));
    when 'approvals' then ids := array(select item_id from private.awaited_verdicts where approver_id = any (mine));
    else raise exception 'There is no such list' using errcode = 'invalid_parameter_value';
  end case;
  return private.work_page(ids, list, after);
end $$;

create function public.read_my_work() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(json_build_object(
    'programs', (select coalesce(json_object_agg(id, json_build_object('name', name, 'time_zone', time_zone)), '{}') from public.programs),
    'commitments', private.my_page('commitments', null),
    'assessments', private.my_page('assessments', null),
    'approvals', private.my_page('approvals', null)));
end $$;

create function public.read_my_list(list text, after text default null) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(private.my_page(list, after)::json);
end $$;

revoke all on function private.listed_ids, private.work_page, private.my_page, public.read_worklist, public.read_overview,
  public.read_my_work, public.read_my_list from public, anon, authenticated;
grant execute on function private.listed_ids, private.work_page, private.my_page, public.read_worklist, public.read_overview,
  public.read_my_work, public.read_my_list to authenticated;
