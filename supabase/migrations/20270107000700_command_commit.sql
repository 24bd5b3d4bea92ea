-- The rules are decided in TypeScript (functions/_shared/domain). These functions carry out the resulting plan.

-- Stores notices for the active members who want them, never for the actor, and returns what to push.
create function private.notify(program uuid, actor uuid, notices jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  stored jsonb;
begin
  if notices = '[]' then return notices; end if;
  with inserted as (
    insert into public.notifications (program_id, user_id, kind, item_type, item_id, title, once_key)
    select program, m.user_id, n.kind, n.item_type, n.item_id, n.title, n.once_key
    from jsonb_to_recordset(notices) n (membership_id uuid, kind text, item_type text, item_id uuid, title text, once_key text)
    join public.memberships m on m.id = n.membership_id and m.status = 'active' and m.id is distinct from actor
    join public.profiles p on p.user_id = m.user_id and p.push_enabled
    join public.programs g on g.id = program and g.id = m.program_id and not g.archived
    on conflict do nothing
    returning user_id, kind, item_type, item_id, title)
  select coalesce(jsonb_agg(inserted), '[]') into stored from inserted;
  return stored;
end $$;

-- Locks a row, and raises RM001 unless it still has the values on which the plan was decided.
create function private.hold(guard jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  current_row jsonb;
begin
  execute format('select to_jsonb(r) from public.%I r where id = $1 for no key update', guard ->> 'table')
  into current_row using (guard ->> 'id')::uuid;
  if current_row is null or not current_row @> (guard -> 'match') then
    raise exception 'stale plan' using errcode = 'RM001';
  end if;
end $$;

-- Carries out one write, and returns the log entries for rows that only the database could list.
create function private.apply_write(write jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  relation constant text := format('public.%I', write ->> 'table');
  ids constant uuid[] := array(select jsonb_array_elements_text(write -> 'ids')::uuid);
  columns constant text := (
    select string_agg(quote_ident(key), ', ') from jsonb_object_keys(coalesce(write -> 'set', write -> 'rows' -> 0)) key);
  entries jsonb;
begin
  case write ->> 'op'
    when 'insert' then
      execute format('insert into %1$s (%2$s) select %2$s from jsonb_populate_recordset(null::%1$s, $1)', relation, columns)
      using write -> 'rows';
    when 'update' then
      execute format('update %1$s set (%2$s) = (select %2$s from jsonb_populate_record(null::%1$s, $1)) where id = any ($2)',
        relation, columns)
      using write -> 'set', ids;
    when 'delete' then
      execute format('delete from %s where id = any ($1)', relation) using ids;
    when 'unlink' then
      execute format(
        'with cleared as (update %1$s r set %2$I = null, version = version + 1 where %2$I = $1 returning to_jsonb(r) as r)
         select jsonb_agg($2 || jsonb_build_object(
           ''item_id'', r -> ''id'', ''history_id'', coalesce(r -> ''deliverable_id'', r -> ''id''), ''subject'', r -> ''name''))
         from cleared', relation, write ->> 'field')
      into entries using (write ->> 'old_value')::uuid, write;
  end case;
  return coalesce(entries, '[]');
end $$;

-- The ratings of a milestone, pooled per top-level assertion, with the revision that they belong to.
create function private.pooled_seats(milestone uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object('milestone_id', m.id, 'revision', m.seats_revision, 'actor', m.seats_changed_by, 'seats', array(
      select coalesce(jsonb_agg(s.value) filter (where s.id is not null), '[]')
      from public.assertions a left join public.assessments s on s.assertion_id = a.id and s.milestone_id = milestone
      where a.milestone_id = milestone group by coalesce(a.parent_assertion_id, a.id)))
    from public.milestones m where m.id = milestone and m.scored_revision < m.seats_revision);
end $$;

-- Commits a plan whole, or answers { stale: true } and changes nothing. Locks go program, milestone, item.
create function public.commit_plan(plan jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  command constant uuid := plan ->> 'command_id';
  program constant uuid := plan -> 'program' ->> 'id';
  actor constant uuid := plan -> 'actor' ->> 'id';
  actor_user constant uuid := plan -> 'actor' ->> 'user_id';
  rescored constant uuid := plan ->> 'rescore';
  entries jsonb := plan -> 'log';
  save bigint;
  receipt public.command_receipts;
  current_revision integer;
  step jsonb;
begin
  perform pg_advisory_xact_lock(hashtextextended(command::text, 0));
  select * into receipt from public.command_receipts where user_id = actor_user and id = command;
  if found then
    return jsonb_build_object('result', receipt.result, 'pushes', '[]'::jsonb, 'gate', private.pooled_seats(receipt.rescored_milestone_id));
  end if;

  if (plan ->> 'exclusive')::boolean then
    update public.programs set revision = revision + 1 where id = program returning revision - 1 into current_revision;
  else
    select revision into current_revision from public.programs where id = program for share;
  end if;
  -- A plan that creates the program has no revision, and passes.
  if coalesce(current_revision, 0) <> (plan -> 'program' ->> 'revision')::integer then
    raise exception 'stale plan' using errcode = 'RM001';
  end if;

  for step in select jsonb_array_elements(plan -> 'guards') loop
    perform private.hold(step);
  end loop;
  for step in select jsonb_array_elements(plan -> 'writes') loop
    entries := entries || private.apply_write(step);
  end loop;
  if rescored is not null and plan -> 'writes' <> '[]' then
    update public.milestones set seats_revision = seats_revision + 1, seats_changed_by = actor where id = rescored;
  end if;

  -- Drawn under the locks, so that an item's saves are numbered in the order in which they happened.
  save := nextval('private.save_numbers');
  insert into public.change_logs
    (program_id, save_no, user_id, membership_id, is_edit, item_type, item_id, history_id, field, old_value, new_value, subject)
  select program, save, actor_user, actor, (plan ->> 'is_edit')::boolean, e.*
  from jsonb_to_recordset(entries)
    e (item_type text, item_id uuid, history_id uuid, field text, old_value text, new_value text, subject text);

  insert into public.command_receipts (user_id, id, program_id, result, rescored_milestone_id)
  values (actor_user, command, program, plan -> 'result', rescored);

  return jsonb_build_object(
    'result', plan -> 'result',
    'pushes', private.notify(program, actor, plan -> 'notices'),
    'gate', case when rescored is not null then private.pooled_seats(rescored) end);
exception
  when sqlstate 'RM001' then return '{"stale": true}';
  when unique_violation then return '{"stale": true, "duplicate": true}';
end $$;

-- Stores a score unless the gate is Passed or has a newer one, and tells the leads when it turns NotReady.
create function public.store_score(score jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  gate public.milestones;
begin
  perform from public.programs
  where id = (select program_id from public.milestones where id = (score ->> 'milestone_id')::uuid) for share;
  select * into gate from public.milestones where id = (score ->> 'milestone_id')::uuid for no key update;
  if not found or gate.state = 'Passed' or gate.scored_revision >= (score ->> 'revision')::integer then
    return '{"pushes": []}';
  end if;

  update public.milestones
  set state = score ->> 'state', readiness_pct = (score ->> 'readiness_pct')::integer, breakdown = score -> 'breakdown',
      scored_revision = (score ->> 'revision')::integer
  where id = gate.id;

  if gate.state = 'NotReady' or score ->> 'state' <> 'NotReady' then return '{"pushes": []}'; end if;
  return jsonb_build_object('pushes', private.notify(gate.program_id, (score ->> 'actor')::uuid, (
    select jsonb_agg(jsonb_build_object(
      'membership_id', id, 'kind', 'not_ready', 'item_type', 'milestone', 'item_id', gate.id, 'title', gate.name))
    from public.memberships where program_id = gate.program_id and role = 'lead')));
end $$;

revoke all on function private.notify, private.hold, private.apply_write, private.pooled_seats, public.commit_plan, public.store_score
from public, anon, authenticated;
grant execute on function private.notify, private.hold, private.apply_write, private.pooled_seats, public.commit_plan, public.store_score
to service_role;
