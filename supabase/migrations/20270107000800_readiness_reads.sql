create function private.next_milestone(program uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (select to_json(m) from public.milestones m where program_id = program and state <> 'Passed'
          order by gate_date, sort_order, created_at limit 1);
end $$;

create function public.read_programs() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(json_build_object(
    'invitations', array(select i from private.my_invitations() i),
    'programs', array(
      select r from (
        select p.*, m.role, private.next_milestone(p.id) as next_milestone
        from public.memberships m join public.programs p on p.id = m.program_id
        where m.user_id = (select auth.uid()) and m.status = 'active'
        order by p.archived, lower(p.name), p.created_at) r)));
end $$;

create function public.read_milestone(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  milestone public.milestones;
  seats json;
  raters uuid[];
begin
  select * into milestone from public.milestones where id = target;
  if not found then return private.envelope(null); end if;

  select coalesce(json_agg(s), '[]'), array_agg(membership_id) into seats, raters
  from (select assertion_id, membership_id, value, comment, seen, updated_at, version
        from public.assessments where milestone_id = target order by membership_id) s;

  return private.envelope(json_build_object(
    'program', private.program_frame(milestone.program_id),
    'milestone', milestone,
    'assertions', array(select a from private.linked_assertions a where milestone_id = target order by position),
    'seats', seats,
    'evidence', array(
      select d from (
        select id, setbacks, setback_at from public.deliverables
        where setbacks > 0 and id = any (array(
          select l.deliverable_id from public.assertion_links l
          where l.assertion_id = any (array(select id from public.assertions where milestone_id = target))))) d),
    'records', array(
      select r from (
        select id, action, membership_id, reason, state, readiness_pct, breakdown, at
        from public.gate_records where milestone_id = target order by at desc) r),
    'people', private.people(raters || array(select membership_id from public.gate_records where milestone_id = target))));
end $$;

create function public.read_gate_record(target uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((
    select json_build_object('program', private.program_frame(program_id), 'answers', answers)
    from public.gate_records where id = target));
end $$;

-- Takes a top-level assertion or one of its sub-assertions, and answers with the whole family.
create function public.read_assertion(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  top uuid;
  gate uuid;
  frame json;
  me uuid;
  family uuid[];
  seats json;
  raters uuid[];
begin
  select coalesce(parent_assertion_id, id), milestone_id, private.program_frame(program_id) into top, gate, frame
  from public.assertions where id = target;
  if not found then return private.envelope(null); end if;
  me := frame -> 'me' ->> 'id';
  family := top || array(select id from public.assertions where parent_assertion_id = top);

  select coalesce(json_agg(s), '[]'), array_agg(membership_id) into seats, raters
  from (select assertion_id, membership_id, value, comment, seen, updated_at, version from (
          select * from public.assessments where assertion_id = any (family)
          union all select * from public.assessments where membership_id = me and milestone_id = gate and assertion_id <> all (family)) s
        order by membership_id) s;

  return private.envelope(json_build_object(
    'program', frame,
    'milestone', (select m from public.milestones m where id = gate),
    'top_id', top,
    'assertions', array(select a from private.linked_assertions a where id = any (family) order by position),
    'seats', seats,
    'people', private.people(raters),
    'pools', array(
      select p from (
        select pool as id,
          coalesce(json_agg(assertion order by position) filter (where mine), '[]') as held,
          coalesce(json_agg(value) filter (where not mine and pool <> top), '[]') as others
        from (select coalesce(a.parent_assertion_id, a.id) as pool, a.id as assertion, a.position, s.value, s.membership_id = me as mine
              from public.assertions a left join public.assessments s on s.assertion_id = a.id and s.milestone_id = gate
              where a.milestone_id = gate) seat
        group by pool order by min(position)) p),
    'deliverables', array(
      select d from (
        select id, title, owner_id, status, working_status, pct_complete, baseline_date, target_date, setbacks, setback_at, version
        from public.deliverables
        where id = any (array(select deliverable_id from public.assertion_links where assertion_id = any (family)))
        order by target_date, title) d),
    'decisions', array(
      select d from (
        select id, question, chosen_option, status, version from public.decisions
        where id = any (array(select decision_id from public.assertion_links where assertion_id = any (family)))
        order by created_at) d),
    'comments', private.comments_page(top, null)));
end $$;

create function public.read_members(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object('program', frame, 'members', array(
    select m from (
      select id, email, display_name, role, status from public.memberships
      where program_id = target and status <> 'removed'
      order by status, role, lower(coalesce(display_name, email))) m)));
end $$;

-- The envelope already holds the profile.
create function public.read_profile() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope('{}');
end $$;

revoke all on function private.next_milestone, public.read_programs, public.read_milestone, public.read_gate_record,
  public.read_assertion, public.read_members, public.read_profile from public, anon, authenticated;
grant execute on function private.next_milestone, public.read_programs, public.read_milestone, public.read_gate_record,
  public.read_assertion, public.read_members, public.read_profile to authenticated;
