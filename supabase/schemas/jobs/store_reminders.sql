-- Commitments that are due within three days, and awaited answers 7 and 3 days before their gate. Each covers its whole
-- span, not only its first day, so a missed run is made up for by the next.
create function public.store_reminders(only_program uuid default null) returns jsonb
language plpgsql set search_path = '' as $$
declare
  program record;
  pushes jsonb := '[]';
begin
  for program in
    select id, (now() at time zone time_zone)::date as today from public.programs where id = coalesce(only_program, id) and not archived
  loop
    pushes := pushes || private.notify(program.id, null, to_jsonb(array(
      select to_jsonb(notice) from (
        select person_id as membership_id, 'due_soon' as kind, 'deliverable' as item_type, deliverable_id as item_id,
          null::uuid as milestone_id, title, concat_ws(' ', id, to_char(due, 'YYYY-MM-DD')) as once_key
        from private.open_commitments where program_id = program.id and due between program.today and program.today + 3
        union
        select s.membership_id, 'reminder', 'milestone', m.id, m.id, m.name,
          concat_ws(' ', 'gate', m.id, to_char(m.gate_date, 'YYYY-MM-DD'), m.gate_date <= program.today + 3)
        from public.milestones m join private.awaited_ratings s on s.milestone_id = m.id
        where m.program_id = program.id and m.gate_date between program.today and program.today + 7) notice)));
  end loop;
  return jsonb_build_object('pushes', pushes);
end $$;
