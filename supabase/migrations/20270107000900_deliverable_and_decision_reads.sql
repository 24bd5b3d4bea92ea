-- Ten saves, newest first, each with its changes. Nothing is counted, so a long history costs no more than a short one.
create function private.history_page(item uuid, after text) returns json
language plpgsql stable set search_path = '' set enable_hashagg = off as $$
declare
  size constant integer := 10;
  newest constant bigint := coalesce(after::bigint, 9223372036854775807);
  saves constant bigint[] := array(
    select distinct save_no from public.change_logs where history_id = item and save_no <= newest
    order by save_no desc limit 11);
  entries constant public.change_logs[] := array(
    select l from public.change_logs l where history_id = item and save_no = any (saves[:size]));
begin
  return json_build_object(
    'rows', array(
      select json_build_object('id', min(id)::text, 'membership_id', membership_id, 'at', at, 'changes', json_agg(
        json_build_object(
          'item_type', item_type, 'field', field, 'subject', subject, 'old_value', old_value, 'new_value', new_value,
          'names', case field when 'milestone_id' then (
            select json_object_agg(m.id, json_build_object('name', m.name)) from public.milestones m
            where m.program_id = e.program_id and m.id::text in (old_value, new_value)) end)
        order by id))
      from unnest(entries) e group by save_no, item_id, membership_id, at order by save_no desc, min(id)),
    'people', private.people(array(
      select unnest(array[membership_id::text] || case
        when field in ('owner_id', 'responsible_id', 'approver') then array[old_value, new_value]
        when field = 'verdict' then array[subject] end)::uuid
      from unnest(entries))),
    'next', saves[size + 1]::text);
end $$;

create function public.read_history(target uuid, after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  page constant json := private.history_page(target, after);
begin
  return private.envelope(case when json_array_length(page -> 'rows') > 0 then page end);
end $$;

-- What the detail of a deliverable and of a decision have in common.
create function private.review_of(item uuid, program uuid, milestone uuid, also_named uuid[]) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(program);
  approvals constant public.approvals[] := array(select a from public.approvals a where item_id = item order by approver_id);
  approvers constant uuid[] := array(
    select unnest(array[approver_id, (seen -> 'values' ->> 'owner_id')::uuid]) from unnest(approvals));
begin
  return jsonb_build_object(
    'program', frame,
    'milestone', (select m from public.milestones m where id = milestone),
    'approvals', approvals,
    'people', private.people(also_named || approvers),
    'evidence_for', array(
      select a from (
        select id, parent_assertion_id, statement,
          (select name from public.milestones m where m.id = milestone_id) as milestone_name
        from public.assertions
        where id = any (array(
          select assertion_id from public.assertion_links where deliverable_id = item
          union all select assertion_id from public.assertion_links where decision_id = item))
        order by position) a),
    'comments', private.comments_page(item, null),
    'history', private.history_page(item, null));
end $$;

create function public.read_deliverable(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  item public.deliverables;
  activities constant public.activities[] := array(
    select a from public.activities a where deliverable_id = target order by start_date, end_date, name);
begin
  select * into item from public.deliverables where id = target;
  if not found then return private.envelope(null); end if;
  return private.envelope((
    private.review_of(target, item.program_id, item.milestone_id, item.owner_id || array(select responsible_id from unnest(activities)))
    || jsonb_build_object('deliverable', item, 'activities', activities))::json);
end $$;

create function public.read_decision(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  item public.decisions;
begin
  select * into item from public.decisions where id = target;
  if not found then return private.envelope(null); end if;
  return private.envelope((
    private.review_of(target, item.program_id, item.milestone_id, '{}') || jsonb_build_object('decision', item))::json);
end $$;

-- Each word of a search as a lower-case pattern that matches it literally.
create function private.search_patterns(search text) returns text[]
language plpgsql immutable set search_path = '' as $$
begin
  return array(
    select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    from regexp_split_to_table(lower(left(search, 200)), '\s+') word where word <> '');
end $$;

-- filters: { status, mine, soon, overdue, q }. They combine.
create function public.read_deliverables(target uuid, filters jsonb default '{}', after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  today constant date := (now() at time zone (frame ->> 'time_zone'))::date;
  size constant integer := case when after is null then 25 else 200 end;
  wanted_status constant text := filters ->> 'status';
  wanted_owner constant uuid := case when filters ? 'mine' then frame -> 'me' ->> 'id' end;
  due_from constant date := case when filters ? 'soon' then today else '-infinity' end;
  due_until constant date := case when filters ? 'overdue' then today - 1 when filters ? 'soon' then today + 14 else 'infinity' end;
  patterns constant text[] := private.search_patterns(filters ->> 'q');
  from_date constant date := coalesce(left(after, 10), '-infinity');
  from_id constant uuid := coalesce(substr(after, 11), '00000000-0000-0000-0000-000000000000');
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope((
    with matching as not materialized (
      select id, title, owner_id, target_date, status, working_status, pct_complete, version from public.deliverables
      where program_id = target and target_date between due_from and due_until
        and (wanted_status is null or status = wanted_status)
        and (wanted_owner is null or owner_id = wanted_owner)
        and (due_until = 'infinity' or not private.is_finished(status))
        and (patterns = '{}' or lower(title) like all (patterns)))
    select json_build_object(
      'program', frame,
      'rows', coalesce(json_agg(d order by n) filter (where n <= size), '[]'),
      'total', (select count(*) from matching),
      'people', private.people(array_agg(owner_id)),
      'next', min(to_char(target_date, 'YYYY-MM-DD') || id) filter (where n > size))
    from (select *, row_number() over (order by target_date, id) as n from matching
          where (target_date, id) >= (from_date, from_id) order by target_date, id limit size + 1) d));
end $$;

-- Candidates for an assertion's links.
create function public.read_link_choices(target uuid, kind text, search text default '') returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  patterns constant text[] := private.search_patterns(search);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object('program', frame, 'rows', array(
    select r from (
      (select id, title from public.deliverables
       where kind = 'deliverable' and program_id = target and lower(title) like all (patterns) order by target_date desc limit 30)
      union all
      (select id, question from public.decisions
       where kind = 'decision' and program_id = target and lower(question) like all (patterns) order by created_at desc limit 30)) r)));
end $$;

revoke all on function private.history_page, private.review_of, private.search_patterns, public.read_history,
  public.read_deliverable, public.read_decision, public.read_deliverables, public.read_link_choices
from public, anon, authenticated;
grant execute on function private.history_page, private.review_of, private.search_patterns, public.read_history,
  public.read_deliverable, public.read_decision, public.read_deliverables, public.read_link_choices to authenticated;
