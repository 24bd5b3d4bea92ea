-- Stores notices for the active members who want them, never for the actor. Each joins the unread notification of its
-- kind for its gate or item, which then counts as new.
create function private.store_notices(program uuid, actor uuid, notices jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  if notices = '[]' then return; end if;
  with wanted as (
    select m.user_id, n.*
    from rows from (jsonb_to_recordset(notices) as (
      membership_id uuid, kind text, item_type text, item_id uuid, milestone_id uuid, title text, once_key text)) with ordinality n
    join public.memberships m on m.id = n.membership_id and m.status = 'active' and m.id is distinct from actor
    join public.profiles p on p.user_id = m.user_id and p.push_enabled
    join public.programs g on g.id = program and g.id = m.program_id and not g.archived
  ), first_time as (
    insert into public.notice_keys select user_id, program, once_key from wanted where once_key is not null
    on conflict do nothing returning user_id, once_key)
  insert into public.notifications as n (program_id, user_id, kind, milestone_id, item_type, item_id, title, item_ids, pushed)
  select program, user_id, kind, milestone_id, (array_agg(item_type order by ordinality desc))[1],
    (array_agg(item_id order by ordinality desc))[1], (array_agg(title order by ordinality desc))[1],
    array_agg(item_id order by ordinality), false
  from wanted where once_key is null or (user_id, once_key) in (select * from first_time)
  group by user_id, kind, milestone_id, coalesce(milestone_id, item_id) order by user_id, min(ordinality)
  on conflict (user_id, program_id, kind, group_id) where read_at is null do update
  set id = default, created_at = default, item_type = excluded.item_type, item_id = excluded.item_id, title = excluded.title,
    item_ids = n.item_ids || excluded.item_ids, pushed = false;
end $$;

-- Stores notices, and returns what is to be pushed in the program.
create function private.notify(program uuid, actor uuid, notices jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  pushes jsonb;
begin
  perform private.store_notices(program, actor, notices);
  with claimed as (
    update public.notifications n set pushed = true
    where id = any (array(select id from public.notifications where program_id = program and not pushed for update skip locked))
    returning id, user_id, kind, n as notification)
  select coalesce(jsonb_agg(private.destination(notification) || jsonb_build_object('user_id', user_id, 'kind', kind) order by id), '[]')
  into pushes from claimed;
  return pushes;
end $$;

-- To the item's owner, its seat holders and those who commented before. The program's next command pushes it.
create function private.announce_comment() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  title constant text := coalesce(
    (select statement from public.assertions where id = new.assertion_id),
    (select d.title from public.deliverables d where id = new.deliverable_id),
    (select question from public.decisions where id = new.decision_id));
begin
  perform private.store_notices(new.program_id, new.membership_id, to_jsonb(array(
    select jsonb_build_object('membership_id', member, 'kind', 'comment', 'item_type', new.parent_type, 'item_id', new.parent_id, 'title', title)
    from (
      select owner_id as member from public.deliverables where id = new.deliverable_id
      union select approver_id from public.approvals where item_id = new.parent_id and item_type = new.parent_type
      union select membership_id from public.assessments where assertion_id = any (
        new.assertion_id || array(select id from public.assertions where parent_assertion_id = new.assertion_id))
      union select membership_id from public.comments where parent_id = new.parent_id and parent_type = new.parent_type) concerned)));
  return null;
end $$;

create trigger announce_comment after insert on public.comments
for each row when (current_user = 'authenticated') execute function private.announce_comment();

-- An invitee gets no notices, so what was prepared for them is announced when they accept.
create function private.announce_waiting_work() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.store_notices(new.program_id, null, to_jsonb(array(
    select to_jsonb(work) || jsonb_build_object('membership_id', new.id) from (
      select 'assignment' as kind, 'assertion' as item_type, a.id as item_id, a.milestone_id, a.statement as title
      from private.awaited_ratings s join public.assertions a on a.id = s.assertion_id where s.membership_id = new.id
      union all
      select 'assignment', 'deliverable', deliverable_id, null, title from private.open_commitments where person_id = new.id
      union all
      select 'approval', item_type, item_id, null, case item_type
        when 'deliverable' then (select title from public.deliverables where id = item_id)
        else (select question from public.decisions where id = item_id) end
      from private.awaited_verdicts where approver_id = new.id) work)));
  return null;
end $$;

create trigger announce_waiting_work after update on public.memberships
for each row when (old.status = 'invited' and new.status = 'active') execute function private.announce_waiting_work();
