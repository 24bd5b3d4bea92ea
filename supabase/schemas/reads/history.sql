-- The saves of an item or of a whole gate, newest first, each with its changes. Of a very large save only the start is
-- given, and `more` counts its other items. Nothing else is counted, so a long history costs no more than a short one.
create function private.history_page(program uuid, kind text, item uuid, after text, size integer default 10) returns json
language plpgsql stable set search_path = '' set enable_hashagg = off as $$
declare
  most constant integer := case kind when 'milestone' then 20 else 1100 end;
  newest constant bigint := coalesce(after::bigint, 9223372036854775807);
  kinds constant text[] := array[kind, case kind when 'deliverable' then 'activity' end];
  saves bigint[];
  entries public.change_logs[];
begin
  if kind = 'milestone' then
    saves := array(
      select distinct save_no from public.change_logs
      where milestone_id = item and program_id = program and save_no <= newest order by save_no desc limit 11);
    entries := array(
      select l from unnest(saves[:size]) save, lateral (
        select l from public.change_logs l where milestone_id = item and save_no = save order by id limit most) l);
  else
    saves := array(
      select distinct save_no from public.change_logs
      where history_id = item and program_id = program and item_type = any (kinds) and save_no <= newest
      order by save_no desc limit 11);
    entries := array(
      select l from unnest(saves[:size]) save, lateral (
        select l from public.change_logs l
        where history_id = item and item_type = any (kinds) and save_no = save order by id limit most) l);
  end if;

  return json_build_object(
    'rows', array(
      select json_build_object(
        'id', save_no::text, 'membership_id', membership_id, 'at', at,
        'changes', json_agg(json_build_object(
          'item_type', item_type, 'item_id', item_id, 'title', title, 'seat_id', seat_id,
          'field', field, 'old_value', old_value, 'new_value', new_value, 'detail', detail,
          'names', case field when 'milestone_id' then (
            select json_object_agg(gate, json_build_object('name', coalesce(
              (select m.name from public.milestones m where m.id = gate::uuid and m.program_id = program), 'A deleted milestone')))
            from unnest(array[old_value, new_value]) gate where gate is not null) end) order by id),
        'more', case when count(*) < most then 0 else (
          select count(*) from (
            select item_id from public.change_logs l where kind = 'milestone' and l.milestone_id = item and l.save_no = e.save_no
            union select item_id from public.change_logs l where l.history_id = item and l.save_no = e.save_no) items)
          - count(distinct item_id) end)
      from unnest(entries) e group by save_no, membership_id, at order by save_no desc),
    'people', private.people(array(
      select unnest(array[membership_id::text, seat_id::text] || case
        when field in ('owner_id', 'responsible_id', 'approver') then array[old_value, new_value]
        when field = 'assignee_ids' then array(select jsonb_array_elements_text(old_value::jsonb || new_value::jsonb)) end)::uuid
      from unnest(entries))),
    'next', saves[size + 1]::text);
end $$;

create function public.read_history(target uuid, kind text default 'deliverable', after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  program constant uuid := private.program_of(kind, target);
begin
  return private.envelope(case when program is not null then private.history_page(program, kind, target, after) end);
end $$;
