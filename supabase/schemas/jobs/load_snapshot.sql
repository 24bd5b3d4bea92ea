create function private.ids_in(list jsonb) returns uuid[]
language sql immutable return coalesce(translate(list::text, '[]', '{}'), '{}')::uuid[];

-- The rows that a command needs, by table, as domain/decide/snapshot.ts describes them. Each id that the caller named
-- is looked up within the program. Every other row is reached from those by a foreign key that includes the program.
create function private.snapshot_rows(program public.programs, me uuid, gate uuid, needs jsonb) returns json
language plpgsql stable set search_path = '' as $$
declare
  with_family constant boolean := needs ->> 'family';
  activities public.activities[];
  deliverable_ids uuid[] := private.ids_in(needs -> 'deliverables');
  decision_ids uuid[] := private.ids_in(needs -> 'decisions');
  assertion_ids uuid[] := private.ids_in(needs -> 'assertions');
  deliverables public.deliverables[];
  decisions public.decisions[];
  approvals public.approvals[];
  assertions public.assertions[];
  seats public.assessments[];
  links public.assertion_links[];
  basis_changes public.basis_changes[];
  follow_ups public.follow_ups[];
begin
  if needs ? 'activities' then
    activities := array(
      select a from public.activities a where id = any (private.ids_in(needs -> 'activities')) and program_id = program.id);
    deliverable_ids := deliverable_ids || array(select deliverable_id from unnest(activities));
  end if;

  if gate is not null then
    assertion_ids := array(select id from public.assertions where milestone_id = gate);
    follow_ups := array(select f from public.follow_ups f where milestone_id = gate);
    deliverable_ids := deliverable_ids || array(select deliverable_id from unnest(follow_ups));
  elsif (needs ->> 'dependants')::boolean then
    follow_ups := array(select f from public.follow_ups f where deliverable_id = any (deliverable_ids) and program_id = program.id);
    assertion_ids := assertion_ids || array(
      select assertion_id from public.assertion_links where deliverable_id = any (deliverable_ids)
      union select assertion_id from public.assertion_links where decision_id = any (decision_ids)
      union select assertion_id from unnest(follow_ups));
  end if;

  if assertion_ids <> '{}' then
    if gate is null then
      assertion_ids := assertion_ids || array(
        select parent_assertion_id from public.assertions where id = any (assertion_ids)
        union all select id from public.assertions where parent_assertion_id = any (assertion_ids) and (with_family or needs ? 'dependants'));
    end if;
    assertions := array(select a from public.assertions a where id = any (assertion_ids) and program_id = program.id order by position);
    assertion_ids := array(select id from unnest(assertions));
    seats := array(select s from public.assessments s where assertion_id = any (assertion_ids) order by assertion_id, membership_id);
    links := array(select l from public.assertion_links l where assertion_id = any (assertion_ids));
    basis_changes := array(select c from public.basis_changes c where assertion_id = any (assertion_ids) order by assertion_id, revision);
    if with_family or gate is not null then
      deliverable_ids := deliverable_ids || array(select deliverable_id from unnest(links));
      decision_ids := decision_ids || array(select decision_id from unnest(links));
    end if;
  end if;

  if deliverable_ids || decision_ids <> '{}' then
    deliverables := array(select d from public.deliverables d where id = any (deliverable_ids) and program_id = program.id);
    decisions := array(select d from public.decisions d where id = any (decision_ids) and program_id = program.id);
    approvals := array(
      select a from public.approvals a where deliverable_id = any (array(select id from unnest(deliverables)))
      union all select a from public.approvals a where decision_id = any (array(select id from unnest(decisions))));
  end if;

  return json_build_object(
    'programs', array[program],
    'memberships', array(
      select m from public.memberships m where program_id = program.id and id = any (
        me || private.ids_in(needs -> 'memberships') || array(
          select id from public.memberships where program_id = program.id and role = 'lead'
          union select membership_id from unnest(seats)
          union select approver_id from unnest(approvals)
          union select owner_id from unnest(deliverables)
          union select id from public.memberships where needs ? 'emails' and program_id = program.id and needs -> 'emails' ? email))),
    'milestones', array(
      select m from public.milestones m where program_id = program.id and id = any (
        private.ids_in(needs -> 'milestones') || array(
          select milestone_id from unnest(assertions)
          union select milestone_id from unnest(deliverables)
          union select milestone_id from unnest(decisions)))),
    'deliverables', deliverables, 'decisions', decisions, 'activities', activities, 'approvals', approvals,
    'assertions', assertions, 'assessments', seats, 'assertion_links', links, 'basis_changes', basis_changes,
    'follow_ups', follow_ups);
end $$;

-- Everything that the rules need to decide one command, in one snapshot. It is called with the user's own token,
-- which authenticates them, and tells them nothing of a program in which they are not active.
create function public.load_snapshot(request jsonb) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := (select id from auth.users where id = auth.uid() and deleted_at is null);
  kind constant text := request ->> 'kind';
  target constant uuid := request ->> 'target';
  gate constant uuid := case when kind = 'milestone' and (request -> 'needs' ->> 'gate')::boolean then target end;
  home constant uuid := private.program_of(kind, target);
  me constant uuid := (select id from public.memberships where program_id = home and user_id = caller and status = 'active');
  is_my_invitation constant boolean := kind = 'membership' and exists (select from private.my_invitations() i where i.id = target);
  program public.programs;
  needs jsonb := request -> 'needs';
  holdings jsonb;
begin
  if caller is null then return '{"user": null}'; end if;
  select * into program from public.programs where id = home and (me is not null or is_my_invitation);

  if me is not null and needs ? 'holdings' then
    select coalesce(jsonb_agg(h), '[]'), needs || jsonb_strip_nulls(jsonb_build_object(
      'assertions', array_agg(item_id) filter (where item_type = 'assertion'),
      'deliverables', array_agg(item_id) filter (where item_type = 'deliverable'),
      'decisions', array_agg(item_id) filter (where item_type = 'decision'),
      'activities', array_agg(item_id) filter (where item_type = 'activity')))
    into holdings, needs
    from public.memberships m, private.holdings(m) h where m.id = target and m.program_id = home;
  end if;

  return json_build_object(
    'user', json_build_object(
      'id', caller, 'email', private.confirmed_email(),
      'display_name', (select display_name from public.profiles where user_id = caller)),
    'now', now(),
    'today', (now() at time zone coalesce(program.time_zone, 'UTC'))::date,
    'receipt', (
      select json_build_object('result', r.result, 'stale_gate', (
        select m.id from public.milestones m
        where me is not null and m.program_id = home and m.scored_revision < m.seats_revision limit 1))
      from public.command_receipts r where r.user_id = caller and r.id = (request ->> 'id')::uuid),
    'program', case when program.id is not null then json_build_object('id', program.id, 'revision', program.revision) end,
    'me', me,
    'is_my_invitation', is_my_invitation,
    'rows', case
      when me is not null then private.snapshot_rows(program, me, gate, needs)
      when is_my_invitation then json_build_object('memberships', array(select m from public.memberships m where id = target))
      else '{}' end,
    'holdings', holdings,
    'last_save', case when me is not null then (
      select json_build_object(
        'by', (select name from public.memberships m where m.id = l.membership_id), 'at', l.at, 'is_mine', l.membership_id = me)
      from public.change_logs l
      where l.history_id = coalesce(
          (select deliverable_id from public.activities where kind = 'activity' and id = target),
          (select parent_assertion_id from public.assertions where kind = 'assertion' and id = target), target)
        and (l.program_id, l.item_type, l.item_id) = (home, kind, target) and l.is_edit
      order by l.save_no desc limit 1) end,
    'past', case when me is not null and gate is not null then (
      select json_build_object(
        'set_aside', private.set_aside(home, 'milestone', gate),
        'trend', private.trend(gate),
        'was_rated', exists (select from public.change_logs where milestone_id = gate and field = 'value'),
        'was_contested', exists (select from public.gate_records where milestone_id = gate) or exists (
          select from public.change_logs
          where milestone_id = gate and (field = 'set_aside' or (field = 'value' and new_value <> 'Ready'))))) end);
end $$;
