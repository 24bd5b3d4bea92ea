create function private.next_milestone(program uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (select private.milestone_row(m) from public.milestones m where program_id = program and is_open
          order by gate_date, sort_order, created_at limit 1);
end $$;

create function private.trend(gate uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(select t from (select day, readiness_pct from public.trend_points where milestone_id = gate order by day) t));
end $$;

-- A gate's own deliverables or decisions, and those that are evidence for it.
create function private.due_ids(gate uuid, kind text) returns uuid[]
language plpgsql stable set search_path = '' as $$
begin
  return array_remove(array(
    select id from public.deliverables where kind = 'deliverable' and milestone_id = gate
    union select id from public.decisions where kind = 'decision' and milestone_id = gate
    union select case kind when 'deliverable' then deliverable_id else decision_id end from public.assertion_links
      where assertion_id = any (array(select id from public.assertions where milestone_id = gate))), null);
end $$;

-- What was set aside on an item, newest first. A gate has that of all its items, and of those that were its own then.
create function private.set_aside(program uuid, kind text, item uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select s from (
      select l.id::text, l.item_type, l.item_id, coalesce(l.title, '') as title,
        (select name from public.memberships where id = l.seat_id) as author, l.old_value as value,
        l.detail ->> 'comment' as comment, l.detail ->> 'given_at' as given_at,
        (select name from public.memberships where id = l.membership_id) as by, l.new_value as reason, l.at
      from public.change_logs l
      where l.program_id = program and l.field = 'set_aside' and case kind
        when 'milestone' then l.milestone_id = item
          or (l.item_type = 'deliverable' and l.item_id in (select unnest(private.due_ids(item, 'deliverable'))))
          or (l.item_type = 'decision' and l.item_id in (select unnest(private.due_ids(item, 'decision'))))
        else l.item_type = kind and l.history_id = item end
      order by l.save_no desc, l.id) s));
end $$;

-- Newest first, and none later than `until`.
create function private.record_summaries(gate uuid, until timestamptz) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select r from (
      select id, action, by, reason, state, readiness_pct, breakdown, at
      from public.gate_records where milestone_id = gate and at <= until order by at desc) r));
end $$;

create function private.follow_ups(gate uuid, assertions uuid[] default null) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select r from (
      select f.deliverable_id, f.assertion_id, f.membership_id, f.condition, private.deliverable_summary(d) as deliverable
      from public.follow_ups f join public.deliverables d on d.id = f.deliverable_id
      where f.milestone_id = gate and coalesce(f.assertion_id = any (assertions), true) order by d.target_date, d.id) r));
end $$;

-- Those who raised a gate's follow-ups, own them, or owned them when it was passed.
create function private.follow_up_people(gate uuid) returns uuid[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select unnest(array[f.membership_id, d.owner_id, (f.condition ->> 'owner_id')::uuid])
    from public.follow_ups f join public.deliverables d on d.id = f.deliverable_id where f.milestone_id = gate);
end $$;
