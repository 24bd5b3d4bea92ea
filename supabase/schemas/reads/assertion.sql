-- The next seats of a gate that wait for a member, going round from the family after `top`, as aheadOf in
-- lib/reads/gateCopy.ts tells them. `beyond` counts the rest.
create function private.ahead(gate uuid, member uuid, top uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 10;
  here constant bigint := (select position from public.assertions where id = top);
begin
  return (
    select json_build_object(
      'rows', coalesce(json_agg(json_build_object('id', pool, 'focus', id) order by n) filter (where n <= size), '[]'),
      'beyond', count(*) filter (where n > size))
    from (
      select a.id, a.pool, row_number() over (order by a.place < here, a.place, a.id <> a.pool, a.position) as n
      -- "offset 0" keeps this a lookup. Just after a large import, a join is planned as one pass over the gate per seat.
      from private.awaited_ratings s, lateral (
        select id, position, coalesce(parent_assertion_id, id) as pool,
          case when is_top then position else (select p.position from public.assertions p where p.id = a.parent_assertion_id) end as place
        from public.assertions a where id = s.assertion_id offset 0) a
      where s.membership_id = member and s.milestone_id = gate and a.pool <> top) awaited);
end $$;

-- Takes a top-level assertion or one of its sub-assertions, and answers with the whole family.
create function public.read_assertion(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  top uuid;
  gate uuid;
  program uuid;
  frame json;
  family uuid[];
  seats json;
  raters uuid[];
begin
  select coalesce(parent_assertion_id, id), milestone_id, program_id, private.program_frame(program_id) into top, gate, program, frame
  from public.assertions where id = target;
  if not found then return private.envelope(null); end if;
  family := top || array(select id from public.assertions where parent_assertion_id = top);

  select coalesce(json_agg(private.seat_row(s) order by membership_id), '[]'), array_agg(membership_id) into seats, raters
  from public.assessments s where assertion_id = any (family);

  return private.envelope(json_build_object(
    'program', frame,
    'milestone', (select private.milestone_row(m) from public.milestones m where id = gate),
    'top_id', top,
    'assertions', private.assertion_rows(family),
    'seats', seats,
    'people', private.people(raters || private.follow_up_people(gate)),
    'basis_changes', private.unseen_basis_changes(family),
    'set_aside', private.set_aside(program, 'assertion', top),
    'follow_ups', private.follow_ups(gate, family),
    'ahead', private.ahead(gate, (frame -> 'me' ->> 'id')::uuid, top),
    'deliverables', private.linked_deliverables(family),
    'decisions', private.linked_decisions(family),
    'comments', private.comments_page('assertion', top, null),
    'history', private.history_page(program, 'assertion', top, null)));
end $$;
