-- An id alone may be two items' in a database of release 0.1.0, so lists pass items by kind and id.
create type private.item as (kind text, id uuid);

-- A row of any list of things to do. item_id is the item whose screen it opens, and date is the one that it is sorted
-- by. Within a date, assertions go by rank: their gate's place, then their own in its checklist.
create view private.work_rows with (security_invoker = true) as
select 'deliverable' as kind, id, id as item_id, program_id, title, owner_id as person_id, target_date as date, status, version,
  null::uuid as gate, '{}'::bigint[] as rank
from public.deliverables
union all
select 'activity', id, deliverable_id, program_id, name, responsible_id, end_date, status, version, null::uuid, '{}'::bigint[]
from public.activities
union all
select 'decision', id, id, program_id, question, null::uuid,
  coalesce(decision_date, (select gate_date from public.milestones m where m.id = milestone_id and deleted_at is null)),
  status, version, milestone_id, '{}'::bigint[]
from public.decisions
union all
select 'assertion', id, coalesce(parent_assertion_id, id), program_id, statement, null::uuid,
  (select gate_date from public.milestones m where m.id = milestone_id), null::text, version, milestone_id,
  (select array[sort_order, extract(epoch from created_at) * 1e6]::bigint[] from public.milestones m where m.id = milestone_id)
    || array(select top.position from public.assertions top where top.id = a.parent_assertion_id) || position
from public.assertions a;

-- Soonest first. Among approvals, work that is ready for a verdict comes before work that is not.
-- `mine` are the memberships whose answers the assertions show.
create function private.work_page(items private.item[], list text, after text, mine uuid[] default '{}') returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := case when after is null then 25 else 200 end;
  ids constant uuid[] := array(select id from unnest(items));
  -- Spares the search for the ids in tables that cannot hold them.
  kinds constant text[] := array(select distinct kind from unnest(items));
  -- For very many ids, one pass over the caller's programs is quicker than a lookup of each.
  many constant boolean := cardinality(ids) > 1000;
  start constant jsonb := private.sort_key(after);
  from_place constant integer := start ->> 0;
  from_rank constant bigint[] := start ->> 1;
  from_title constant text := start ->> 2;
  from_id constant uuid := start ->> 3;
begin
  if ids = '{}' then return '{"rows": [], "total": 0, "people": {}, "next": null}'; end if;
  return (
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(to_jsonb(r) - '{place, rank, n}'::text[] || jsonb_build_object(
        'gate', (select jsonb_build_object('name', name, 'gate_date', gate_date) from public.milestones where id = r.gate and deleted_at is null))
        || case kind
          when 'deliverable' then (
            select jsonb_build_object(
              'working_status', working_status, 'pct_complete', pct_complete, 'votes', (select votes from private.votes_on(kind, id)),
              'condition_of', (
                select (select name from public.milestones m where m.id = f.milestone_id and deleted_at is null)
                from public.follow_ups f where deliverable_id = r.id and condition is not null))
            from public.deliverables where id = r.id)
          when 'decision' then (
            select jsonb_build_object(
              'chosen_option', chosen_option, 'decision_date', decision_date, 'votes', (select votes from private.votes_on(kind, id)))
            from public.decisions where id = r.id)
          when 'assertion' then jsonb_build_object(
            'milestone_id', r.gate,
            'section', (select statement from public.assertions where id = nullif(r.item_id, r.id)),
            'answer', (
              select jsonb_build_object('value', value, 'asked_again', asked_again,
                'changed', basis_revision < (select a.basis_revision from public.assertions a where a.id = r.id))
              from public.assessments where assertion_id = r.id and membership_id = any (mine) and value is not null))
          else '{}' end order by n) filter (where n <= size), '[]'),
      'total', cardinality(ids),
      'people', '{}'::jsonb,
      'next', min(jsonb_build_array(place, rank::text, title, id)::text) filter (where n > size))
    from (
      select *, row_number() over (order by place, rank, title, id) as n from (
        select * from (
          select w.*, coalesce(date - date '0001-01-01', 4999999)
            + case when list = 'approvals' and kind = 'deliverable' and status <> 'Complete' then 5000000 else 0 end as place
          from (select * from private.work_rows where not many and id = any (ids)
                union all select * from private.work_rows where many) w
          where kind = any (kinds) and ((kind, id) in (select * from unnest(items))) is true) placed
        where start is null or (place, rank, title, id) >= (from_place, from_rank, from_title, from_id)
        order by place, rank, title, id limit size + 1) page) r);
end $$;
