-- The rules are decided in TypeScript (functions/_shared/domain). These functions carry out the resulting plan.
-- Every statement here is confined to the plan's program, so no rule can reach a row of another.

create function private.write_log(program uuid, actor uuid, account uuid, entries jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  -- Drawn under the locks, so that an item's saves are numbered in the order in which they happened.
  save constant bigint := nextval('private.save_numbers');
begin
  insert into public.change_logs (
    program_id, save_no, user_id, membership_id, item_type, item_id, history_id, milestone_id, seat_id, title, detail, is_edit,
    field, old_value, new_value)
  select program, save, account, actor, e.item_type, e.item_id, e.history_id, e.milestone_id, e.seat_id, e.title, e.detail, e.is_edit,
    change ->> 0, change ->> 1, change ->> 2
  from jsonb_to_recordset(entries) e (
      item_type text, item_id uuid, history_id uuid, milestone_id uuid, seat_id uuid, title text, detail jsonb, is_edit boolean, changes jsonb),
    jsonb_array_elements(e.changes) change;
end $$;

-- Clears a reference wherever it stands, and returns the log entries for those rows.
create function private.unlink(program uuid, kind text, field text, target uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  entries jsonb;
begin
  execute format($sql$
    with cleared as (
      update public.%1$I r set %2$I = null, version = version + 1 where %2$I = $1 and program_id = $2 returning to_jsonb(r) as r)
    select jsonb_agg(jsonb_build_object(
      'item_type', $3, 'item_id', r -> 'id', 'history_id', coalesce(r -> 'deliverable_id', r -> 'id'),
      'title', coalesce(r -> 'title', r -> 'question', r -> 'name'), 'is_edit', true,
      'changes', jsonb_build_array(array[%2$L, $1::text, null])))
    from cleared$sql$, case kind when 'activity' then 'activities' else kind || 's' end, field)
  into entries using target, program, kind;
  return coalesce(entries, '[]');
end $$;

-- Carries out one kind of work on one table. Guards lock their rows, and raise RM001 unless each still has the values
-- on which the plan was decided.
create function private.apply(program uuid, step jsonb, work text) returns void
language plpgsql set search_path = '' as $$
declare
  rows constant jsonb := step -> work;
  relation constant text := format('public.%I', step ->> 'table');
  owner constant text := case step ->> 'table' when 'programs' then 'id' else 'program_id' end;
  ids constant uuid[] := array(select coalesce(r ->> 'id', r #>> '{}')::uuid from jsonb_array_elements(rows) r where work <> 'inserts');
  columns text;
  matching bigint;
begin
  if work in ('inserts', 'updates') then
    select string_agg(quote_ident(key), ', ') into columns
    from (select distinct jsonb_object_keys(case work when 'updates' then r -> 'changes' else r end) as key from jsonb_array_elements(rows) r) keys
    where key <> owner;
  end if;
  case work
    when 'guards' then
      execute format(
        'select count(*) filter (where held @> ($3 -> id::text)) from (
           select id, to_jsonb(r) as held from %s r where id = any ($1) and %I = $2 order by id for no key update) locked', relation, owner)
      into matching using ids, program, (select jsonb_object_agg(r ->> 'id', r -> 'match') from jsonb_array_elements(rows) r);
      if matching < cardinality(ids) then raise exception 'stale plan' using errcode = 'RM001'; end if;
    when 'inserts' then
      execute format('insert into %1$s (%2$s, %3$I) select %2$s, $2 from jsonb_populate_recordset(null::%1$s, $1)', relation, columns, owner)
      using rows, program;
    when 'updates' then
      execute format(
        'update %1$s r set (%2$s) = (select %2$s from jsonb_populate_record(r, $3 -> r.id::text)) where id = any ($1) and %3$I = $2',
        relation, columns, owner)
      using ids, program, (select jsonb_object_agg(r ->> 'id', r -> 'changes') from jsonb_array_elements(rows) r);
    when 'deletes' then
      execute format('delete from %s where id = any ($1) and %I = $2', relation, owner) using ids, program;
  end case;
end $$;

create function private.is_met(program uuid, condition jsonb) returns boolean
language plpgsql set search_path = '' as $$
declare
  gate constant uuid := condition ->> 'gate';
  held bigint;
begin
  if condition ? 'digest' then return private.import_digest(program, gate) = condition ->> 'digest'; end if;
  execute format('select count(*) from public.%I where milestone_id = $1 and program_id = $2', condition ->> 'table')
  into held using gate, program;
  return held <= (condition ->> 'most')::integer;
end $$;

-- Committing a command and voiding its id exclude each other.
create function private.lock_command(account uuid, command uuid) returns void
language sql return pg_advisory_xact_lock(hashtextextended(account::text || command::text, 0));

-- Commits a plan whole, or answers { stale: true } or { refusal } and changes nothing.
create function public.commit_plan(plan jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  command constant uuid := plan ->> 'command_id';
  program constant uuid := plan -> 'program' ->> 'id';
  actor constant uuid := plan -> 'actor' ->> 'id';
  account constant uuid := plan -> 'actor' ->> 'user_id';
  entries jsonb := plan -> 'log';
  current_revision integer;
  work text;
  condition jsonb;
begin
  perform private.lock_command(account, command);
  if exists (select from public.command_receipts where user_id = account and id = command) then return '{"stale": true}'; end if;

  if (plan ->> 'exclusive')::boolean then
    update public.programs set revision = revision + 1 where id = program returning revision - 1 into current_revision;
  else
    select revision into current_revision from public.programs where id = program for share;
  end if;
  if current_revision is distinct from (plan -> 'program' ->> 'revision')::integer then
    raise exception 'stale plan' using errcode = 'RM001';
  end if;

  foreach work in array '{guards, inserts, updates, deletes}'::text[] loop
    if work = 'inserts' then
      for condition in select jsonb_array_elements(plan -> 'conditions') loop
        if not private.is_met(program, condition) then raise exception 'unmet condition' using errcode = 'RM003'; end if;
      end loop;
    elsif work = 'deletes' then
      entries := entries || to_jsonb(array(
        select jsonb_array_elements(private.unlink(program, u.item_type, u.field, u.id))
        from jsonb_to_recordset(plan -> 'unlinks') u (item_type text, field text, id uuid)));
    end if;
    perform private.apply(program, step, work) from jsonb_array_elements(plan -> 'steps') step where step -> work <> '[]';
  end loop;

  update public.milestones set seats_revision = seats_revision + 1, seats_changed_by = actor, seats_changed_at = now()
  where id = any (private.ids_in(plan -> 'gates')) and program_id = program and is_open;
  perform private.write_log(program, actor, account, entries);
  insert into public.command_receipts (user_id, id, program_id, result) values (account, command, program, plan -> 'result');

  return jsonb_build_object('pushes', private.notify(program, actor, plan -> 'notices'), 'gates', private.stale_gates(program));
exception
  when sqlstate 'RM001' or unique_violation then return '{"stale": true}';
  when sqlstate 'RM003' then return jsonb_build_object('refusal', condition -> 'refusal');
end $$;
