-- The first of a gate's deliverables, decisions and evidence: those in trouble, then the open, as lib/due.ts tells them.
-- `beyond` counts the rest.
create function private.due(gate public.milestones, today date) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 50;
  evidence constant uuid[] := array(
    select distinct coalesce(deliverable_id, decision_id) from public.assertion_links
    where assertion_id = any (array(select id from public.assertions where milestone_id = gate.id)));
  deliverable_ids constant uuid[] := private.due_ids(gate.id, 'deliverable');
  decision_ids constant uuid[] := private.due_ids(gate.id, 'decision');
begin
  return (
    with items as (
      select 'deliverable' as kind, id, status, target_date, private.is_finished(status, pct_complete) as done
      from public.deliverables where id = any (deliverable_ids)
      union all
      select 'decision', id, status, null, status in ('Proposed', 'Approved') from public.decisions where id = any (decision_ids)
    ), ranked as (
      select kind, id, target_date, case
        when status = 'Rejected' then 1
        when not done and target_date < today then 2
        when status = 'AtRisk' or (not done and target_date > gate.gate_date) then 3
        when not done or exists (
          select from public.approvals a where a.item_id = i.id and a.item_type = i.kind and a.verdict = 'Pending' offset 0) then 4
        end as urgency
      from items i
    )
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(jsonb_build_object('kind', kind, 'is_evidence', id = any (evidence)) || case kind
        when 'deliverable' then (select private.deliverable_summary(d) from public.deliverables d where d.id = r.id)
        else (select to_jsonb(d) from (
          select id, question, chosen_option, status, version, private.votes('decision', id) as votes
          from public.decisions where id = r.id) d) end order by n) filter (where n <= size), '[]'),
      'beyond', jsonb_build_object(
        'all', count(*) filter (where n > size), 'open', count(urgency) filter (where n > size),
        'troubled', count(*) filter (where n > size and urgency < 4)))
    from (select *, row_number() over (order by urgency, target_date, id) as n from ranked) r);
end $$;

-- When each of these members was last reminded of a gate, and for a lead their address.
create function private.contacts(gate uuid, members uuid[], for_lead boolean) returns json
language plpgsql stable set search_path = '' as $$
declare
  reminded constant jsonb := (
    select jsonb_object_agg(seat_id, at) from (
      select seat_id, max(at) as at from public.change_logs where milestone_id = gate and field = 'reminded' group by seat_id) latest);
begin
  return (
    select coalesce(json_object_agg(id, json_build_object('email', case when for_lead then email end, 'reminded_at', reminded -> id::text)), '{}')
    from public.memberships where id = any (members));
end $$;

-- Everyone's seats but one member's, in a gate or on some of its assertions, as lib/reads/packedSeats.ts describes them.
create function private.packed_seats(gate uuid, members uuid[], but uuid, assertions uuid[] default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  places constant jsonb := (select jsonb_object_agg(member, place - 1) from unnest(members) with ordinality m (member, place));
begin
  return json_build_object('members', members, 'seats', (
    select coalesce(json_object_agg(assertion_id, seats), '{}') from (
      select assertion_id, to_json(array_agg(array[
        places -> membership_id::text, to_jsonb(value), to_jsonb(comment), to_jsonb(basis_revision), to_jsonb(asked_again), to_jsonb(version)]
        order by membership_id)) as seats
      from public.assessments where milestone_id = gate and membership_id <> but
        and (assertions is null or assertion_id in (select unnest(assertions)))
      group by assertion_id) packed));
end $$;

create function public.read_milestone(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  milestone public.milestones;
  frame json;
  me uuid;
  raters uuid[];
  is_large boolean;
  due jsonb;
begin
  select * into milestone from public.milestones where id = target;
  if not found then return private.envelope(null); end if;
  frame := private.program_frame(milestone.program_id);
  me := frame -> 'me' ->> 'id';
  due := private.due(milestone, (now() at time zone (frame ->> 'time_zone'))::date);

  select array_agg(membership_id), coalesce(sum(seats), 0) > 500 into raters, is_large
  from (select membership_id, count(*) as seats from public.assessments where milestone_id = target group by membership_id) held;

  return private.envelope(json_build_object(
    'program', frame,
    'milestone', private.milestone_row(milestone),
    'assertions', private.assertion_rows(array(select id from public.assertions where milestone_id = target)),
    'seats', array(
      select private.seat_row(s) from public.assessments s
      where milestone_id = target and (not is_large or membership_id = me) order by membership_id),
    'packed', case when is_large then private.packed_seats(target, raters, me) end,
    'people', private.people(raters || private.follow_up_people(target) || array(
      select (person #>> '{}')::uuid from unnest('{$.rows.owner_id, $.rows.votes.approver_id}'::jsonpath[]) path, jsonb_path_query(due, path) person)),
    'contacts', private.contacts(target, raters, frame -> 'me' ->> 'role' = 'lead'),
    'set_aside', private.set_aside(milestone.program_id, 'milestone', target),
    'follow_ups', private.follow_ups(target),
    'due', due,
    'records', private.record_summaries(target, 'infinity'),
    'trend', private.trend(target),
    'history', private.history_page(milestone.program_id, 'milestone', target, null, 4)));
end $$;
