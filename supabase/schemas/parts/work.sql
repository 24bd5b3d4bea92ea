-- An id alone may be two items' in a database of release 0.1.0, so lists pass items by kind and id.
create type private.item as (kind text, id uuid);

-- A row of any list of things to do. item_id is the item whose screen it opens.
create view private.work_rows with (security_invoker = true) as
select 'deliverable' as kind, id, id as item_id, program_id, title, owner_id as person_id, target_date as date, status, version,
  working_status, pct_complete, null as chosen_option
from public.deliverables
union all
select 'activity', id, deliverable_id, program_id, name, responsible_id, end_date, status, version, null, null::integer, null
from public.activities
union all
select 'decision', id, id, program_id, question, null::uuid,
  coalesce(decision_date, (select gate_date from public.milestones m where m.id = milestone_id)), status, version,
  null, null::integer, chosen_option
from public.decisions
union all
select 'assertion', id, coalesce(parent_assertion_id, id), program_id, statement, null::uuid,
  (select gate_date from public.milestones m where m.id = milestone_id), null::text, version, null, null::integer, null
from public.assertions;

-- Soonest first. Among approvals, work that is ready for a verdict comes before work that is not.
create function private.work_page(items private.item[], list text, after text) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := case when after is null then 25 else 200 end;
  ids constant uuid[] := array(select id from unnest(items));
  -- Spares the search for the ids in tables that cannot hold them.
  kinds constant text[] := array(select distinct kind from unnest(items));
  -- For very many ids, one pass over the caller's programs is quicker than a lookup of each.
  many constant boolean := cardinality(ids) > 1000;
  from_place constant integer := coalesce(split_part(after, ' ', 1), '0');
  from_id constant uuid := coalesce(split_part(after, ' ', 2), '00000000-0000-0000-0000-000000000000');
begin
  return (
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(
        to_jsonb(r) - '{place, n}'::text[] || jsonb_build_object('votes', private.votes(kind, id)) order by n) filter (where n <= size), '[]'),
      'total', cardinality(ids),
      'people', private.people(array_agg(person_id)),
      'next', min(place || ' ' || id) filter (where n > size))
    from (
      select *, row_number() over (order by place, id) as n from (
        select * from (
          select w.*, coalesce(date - date '0001-01-01', 4999999)
            + case when list = 'approvals' and kind = 'deliverable' and status <> 'Complete' then 5000000 else 0 end as place
          from (select * from private.work_rows where not many and id = any (ids)
                union all select * from private.work_rows where many) w
          where kind = any (kinds) and ((kind, id) in (select * from unnest(items))) is true) placed
        where (place, id) >= (from_place, from_id) order by place, id limit size + 1) page) r);
end $$;
