-- The families of a gate in which a member holds a seat, as many as a device has room for. Those that wait for the
-- member come first, then those in which they raised something.
create function private.held_families(gate uuid, member uuid) returns uuid[]
language plpgsql stable set search_path = '' as $$
declare
  room constant integer := 2000000;
  awaited constant uuid[] := array(select assertion_id from private.awaited_ratings where membership_id = member and milestone_id = gate);
begin
  return array(
    select top from (
      select coalesce(a.parent_assertion_id, a.id) as top,
        sum(sum(500 + octet_length(a.statement) + octet_length(a.guidance) + s.bytes)) over (
          order by bool_or(a.id in (select unnest(awaited))) desc, bool_or(s.raised) is true desc,
            min(a.position) filter (where a.is_top)) as bytes
      from public.assertions a, lateral (
        select count(*) * 30 + coalesce(sum(octet_length(comment)), 0) as bytes, bool_or(membership_id = member) as held,
          bool_or(membership_id = member and value <> 'Ready') as raised
        from public.assessments where assertion_id = a.id) s
      where a.milestone_id = gate group by 1 having bool_or(s.held)) sized
    where bytes <= room);
end $$;

-- The caller's families in a gate, with all that read_assertion gives but its history.
create function public.read_my_gate(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  milestone public.milestones;
  frame json;
  me uuid;
  tops uuid[];
  families uuid[];
  raters uuid[];
begin
  select * into milestone from public.milestones where id = target;
  if not found then return private.envelope(null); end if;
  frame := private.program_frame(milestone.program_id);
  me := frame -> 'me' ->> 'id';
  tops := private.held_families(target, me);
  families := tops || array(select id from public.assertions where parent_assertion_id = any (tops));
  raters := array(select distinct membership_id from public.assessments where milestone_id = target);

  return private.envelope(json_build_object(
    'program', frame,
    'milestone', private.milestone_row(milestone),
    'assertions', private.assertion_rows(families),
    'seats', array(select private.seat_row(s) from public.assessments s where membership_id = me and milestone_id = target),
    'packed', private.packed_seats(target, raters, me, families),
    'other_pools', array(
      select coalesce(json_agg(s.value) filter (where s.id is not null), '[]')
      from public.assertions a
      left join lateral (select id, value from public.assessments where assertion_id = a.id offset 0) s on true
      where a.milestone_id = target and a.id not in (select unnest(families)) group by coalesce(a.parent_assertion_id, a.id)),
    'left_out', (
      select count(*) from private.awaited_ratings
      where membership_id = me and milestone_id = target and assertion_id not in (select unnest(families))),
    'people', private.people(raters || private.follow_up_people(target)),
    'basis_changes', private.unseen_basis_changes(families),
    'follow_ups', private.follow_ups(target, families),
    'deliverables', private.linked_deliverables(families),
    'decisions', private.linked_decisions(families),
    'set_aside_on', (
      select coalesce(json_object_agg(top, private.set_aside(milestone.program_id, 'assertion', top)), '{}')
      from (select history_id as top from public.change_logs where program_id = milestone.program_id and field = 'set_aside'
            intersect select unnest(tops)) contested),
    'comments_on', (
      select coalesce(json_object_agg(top, private.comments_page('assertion', top, null)), '{}')
      from (select distinct parent_id as top from public.comments where parent_id = any (tops) and parent_type = 'assertion') discussed)));
end $$;
