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
      select id, owner_id, target_date, d as item from public.deliverables d
      where program_id = target and target_date between due_from and due_until
        and (wanted_status is null or status = wanted_status)
        and (wanted_owner is null or owner_id = wanted_owner)
        and (due_until = 'infinity' or not private.is_finished(status, pct_complete))
        and (patterns = '{}' or lower(title) like all (patterns)))
    select json_build_object(
      'program', frame,
      'rows', coalesce(json_agg(private.deliverable_summary(item) order by n) filter (where n <= size), '[]'),
      'total', (select count(*) from matching),
      'people', private.people(array_agg(owner_id)),
      'next', min(to_char(target_date, 'YYYY-MM-DD') || id) filter (where n > size))
    from (select *, row_number() over (order by target_date, id) as n from matching
          where (target_date, id) >= (from_date, from_id) order by target_date, id limit size + 1) d));
end $$;
