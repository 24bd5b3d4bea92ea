-- Takes a top-level assertion or one of its sub-assertions, and answers with the whole family.
create function public.read_assertion(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  top uuid;
  gate uuid;
  program uuid;
  frame json;
  me uuid;
  family uuid[];
  seats json;
  raters uuid[];
begin
  select coalesce(parent_assertion_id, id), milestone_id, program_id, private.program_frame(program_id) into top, gate, program, frame
  from public.assertions where id = target;
  if not found then return private.envelope(null); end if;
  me := frame -> 'me' ->> 'id';
  family := top || array(select id from public.assertions where parent_assertion_id = top);

  select coalesce(json_agg(s order by (s).membership_id), '[]'), array_agg((s).membership_id) into seats, raters
  from (select private.seat_row(s) as s from public.assessments s where assertion_id = any (family)
        union all
        select private.seat_row(s) from public.assessments s where membership_id = me and milestone_id = gate and assertion_id <> all (family)) held;

  return private.envelope(json_build_object(
    'program', frame,
    'milestone', (select private.milestone_row(m) from public.milestones m where id = gate),
    'top_id', top,
    'assertions', private.assertion_rows(family),
    'seats', seats,
    'people', private.people(raters || private.follow_up_people(gate)),
    'moved_on', (
      select coalesce(json_object_agg(a.id, a.basis_revision), '{}')
      from public.assessments s join public.assertions a on a.id = s.assertion_id
      where s.membership_id = me and s.milestone_id = gate and s.value is not null and s.basis_revision < a.basis_revision),
    -- Only those that some rating here has not seen.
    'basis_changes', array(
      select c from (
        select assertion_id, revision, cause, title, old_value, new_value from public.basis_changes c
        where assertion_id = any (family) and revision > (
          select min(s.basis_revision) from public.assessments s where s.assertion_id = c.assertion_id and s.value is not null)
        order by revision, assertion_id) c),
    'set_aside', private.set_aside(program, 'assertion', top),
    'follow_ups', private.follow_ups(gate, family),
    'pools', array(
      select p from (
        select pool as id,
          coalesce(json_agg(assertion order by assertion <> pool, position) filter (where mine), '[]') as held,
          coalesce(json_agg(value) filter (where not mine and pool <> top), '[]') as others
        from (select coalesce(a.parent_assertion_id, a.id) as pool, a.id as assertion, a.position, s.value, s.membership_id = me as mine
              from public.assertions a left join public.assessments s on s.assertion_id = a.id and s.milestone_id = gate
              where a.milestone_id = gate) seat
        group by pool order by min(position) filter (where assertion = pool)) p),
    'deliverables', array(
      select private.deliverable_summary(d) from public.deliverables d
      where id = any (array(select deliverable_id from public.assertion_links where assertion_id = any (family)))
      order by target_date, title),
    'decisions', array(
      select d from (
        select id, question, chosen_option, status, version, private.votes('decision', id) as votes from public.decisions
        where id = any (array(select decision_id from public.assertion_links where assertion_id = any (family)))
        order by created_at) d),
    'comments', private.comments_page('assertion', top, null),
    'history', private.history_page(program, 'assertion', top, null)));
end $$;
