-- Parts that several reads share. All run with the caller's rights.

create function private.is_finished(status text) returns boolean
language sql immutable return status in ('Complete', 'Approved');

create view private.open_commitments with (security_invoker = true) as
select id, id as deliverable_id, program_id, title, owner_id as person_id, target_date as due, status
from public.deliverables where not private.is_finished(status)
union all
select id, deliverable_id, program_id, name, responsible_id, end_date, status
from public.activities where status <> 'Done';

-- Seats whose verdict can be given now. An Open decision takes none yet.
create view private.awaited_verdicts with (security_invoker = true) as
select program_id, item_id, approver_id from public.approvals
where verdict = 'Pending' and item_id not in (select id from public.decisions where status = 'Open');

create view private.awaited_ratings with (security_invoker = true) as
select s.assertion_id, s.membership_id
from public.assessments s join public.milestones m on m.id = s.milestone_id
where s.value is null and m.state <> 'Passed';

create view private.linked_assertions with (security_invoker = true) as
select a.id, a.milestone_id, a.parent_assertion_id, a.statement, a.guidance, a.position, a.statement_version, a.version,
  coalesce(l.deliverables, '{}') as linked_deliverable_ids, coalesce(l.decisions, '{}') as linked_decision_ids
from public.assertions a, lateral (
  select array_remove(array_agg(deliverable_id order by deliverable_id), null) as deliverables,
    array_remove(array_agg(decision_id order by decision_id), null) as decisions
  from public.assertion_links where assertion_id = a.id) l;

grant select on private.open_commitments, private.awaited_verdicts, private.awaited_ratings, private.linked_assertions
to authenticated, service_role;

-- Wraps a screen's data in what the app's frame shows everywhere, so that the frame needs no request of its own.
create function private.envelope(data json) returns json
language plpgsql stable set search_path = '' as $$
declare
  caller constant uuid := auth.uid();
  program_ids uuid[];
  mine uuid[];
begin
  select coalesce(array_agg(m.program_id), '{}'), array_agg(m.id) filter (where not p.archived) into program_ids, mine
  from public.memberships m join public.programs p on p.id = m.program_id
  where m.user_id = caller and m.status = 'active';

  return json_build_object(
    'data', data,
    'program_ids', program_ids,
    'stale_milestone_ids', array(select id from public.milestones where scored_revision < seats_revision),
    'account', json_build_object(
      'profile', (select json_build_object('display_name', display_name, 'email', email, 'push_enabled', push_enabled)
                  from public.profiles where user_id = caller),
      'unread', (select count(*) from public.notifications where user_id = caller and read_at is null),
      'work_count', (
        select coalesce(sum(
          (select count(*) from private.open_commitments where person_id = me)
          + (select count(*) from private.awaited_ratings where membership_id = me)
          + (select count(*) from private.awaited_verdicts where approver_id = me)), 0)
        from unnest(mine) me)));
end $$;

-- The program that a screen belongs to, with the caller's place in it.
create function private.program_frame(program uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'id', p.id, 'name', p.name, 'time_zone', p.time_zone, 'archived', p.archived,
      'me', json_build_object('id', m.id, 'role', m.role, 'name', coalesce(m.display_name, m.email)))
    from public.programs p
    join public.memberships m on m.program_id = p.id and m.user_id = (select auth.uid()) and m.status = 'active'
    where p.id = program);
end $$;

create function private.people(ids uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_object_agg(id, json_build_object('name', coalesce(display_name, email), 'status', status)), '{}')
    from public.memberships where id in (select unnest(ids)));
end $$;

-- A page is { rows, total, people, next }, where next is what to pass as "after" for the following one.
create function private.comments_page(parent uuid, after text) returns json
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 20;
begin
  return (
    select json_build_object(
      'rows', coalesce(json_agg(c order by n) filter (where n <= size), '[]'),
      'total', (select count(*) from public.comments where parent_id = parent),
      'people', private.people(array_agg(membership_id)),
      'next', min(position::text) filter (where n > size))
    from (
      select id, membership_id, body, created_at, position, row_number() over (order by position desc) as n
      from public.comments where parent_id = parent and position <= (select coalesce(after::bigint, 9223372036854775807))
      order by position desc limit size + 1) c);
end $$;

create function public.read_comments(target uuid, after text default null) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((select private.comments_page(c.parent_id, after) from public.comments c where c.parent_id = target limit 1));
end $$;

-- What an editor offers to pick from.
create function public.read_choices(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object(
    'program', frame,
    'people', private.people(array(select id from public.memberships where program_id = target)),
    'milestones', (select coalesce(json_agg(json_build_object('id', id, 'name', name) order by gate_date, sort_order, created_at), '[]')
                   from public.milestones where program_id = target)));
end $$;

revoke all on function private.is_finished, private.envelope, private.program_frame, private.people, private.comments_page,
  public.read_comments, public.read_choices from public, anon, authenticated;
grant execute on function private.is_finished, private.envelope, private.program_frame, private.people, private.comments_page,
  public.read_comments, public.read_choices to authenticated;
