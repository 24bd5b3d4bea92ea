-- The gates whose stored score is behind, each with its ratings pooled per top-level assertion.
create function private.stale_gates(program uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select jsonb_build_object('milestone_id', m.id, 'revision', m.seats_revision, 'actor', m.seats_changed_by, 'seats', array(
      select coalesce(jsonb_agg(s.value) filter (where s.id is not null), '[]')
      from public.assertions a
      -- "offset 0" keeps this a lookup. Just after a large import, a join is planned as one pass over the gate per assertion.
      left join lateral (select id, value from public.assessments where assertion_id = a.id offset 0) s on true
      where a.milestone_id = m.id group by coalesce(a.parent_assertion_id, a.id)))
    from public.milestones m where m.program_id = program and m.scored_revision < m.seats_revision order by m.id));
end $$;

-- Stores each score unless its gate has a newer one, and tells the leads of a gate that turns NotReady.
-- scoring: { program, scores }
create function public.store_scores(scoring jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  program constant uuid := scoring ->> 'program';
  score record;
  gate public.milestones;
  pushes jsonb := '[]';
begin
  perform from public.programs where id = program for share;
  for score in
    select * from jsonb_to_recordset(scoring -> 'scores')
      s (milestone_id uuid, revision integer, actor uuid, state text, readiness_pct integer, breakdown jsonb)
  loop
    select * into gate from public.milestones
    where id = score.milestone_id and program_id = program and scored_revision < score.revision for no key update;
    continue when not found or gate.state = 'Passed';

    update public.milestones
    set state = score.state, readiness_pct = score.readiness_pct, breakdown = score.breakdown, scored_revision = score.revision
    where id = gate.id;

    continue when gate.state = 'NotReady' or score.state <> 'NotReady' or not gate.is_open;
    pushes := pushes || private.notify(program, score.actor, to_jsonb(array(
      select jsonb_build_object(
        'membership_id', id, 'kind', 'not_ready', 'item_type', 'milestone', 'item_id', gate.id, 'milestone_id', gate.id, 'title', gate.name)
      from public.memberships where program_id = program and role = 'lead')));
  end loop;
  return jsonb_build_object('pushes', pushes);
end $$;

-- Runs under the gate's lock, so the last point is always its score. The day never goes back, even when the program
-- moves to an earlier time zone.
create function private.extend_trend() returns trigger
language plpgsql set search_path = '' as $$
begin
  insert into public.trend_points (program_id, milestone_id, day, readiness_pct)
  select new.program_id, new.id,
    greatest((clock_timestamp() at time zone time_zone)::date, (select max(day) from public.trend_points where milestone_id = new.id)),
    new.readiness_pct
  from public.programs where id = new.program_id
  on conflict (milestone_id, day) do update set readiness_pct = excluded.readiness_pct;
  return null;
end $$;

create trigger extend_trend after update on public.milestones
for each row when (old.readiness_pct is distinct from new.readiness_pct or (new.is_open and not old.is_open))
execute function private.extend_trend();
