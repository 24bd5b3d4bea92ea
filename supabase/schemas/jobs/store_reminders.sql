-- Covers everything due within three days, not only on the third, so a missed run is made up for by the next.
create function public.store_reminders(only_program uuid default null) returns jsonb
language sql set search_path = '' as $$
  select jsonb_build_object('pushes', coalesce(jsonb_agg(push), '[]'))
  from (
    select p.id, jsonb_agg(jsonb_build_object(
      'membership_id', c.person_id, 'kind', 'due_soon', 'item_type', 'deliverable', 'item_id', c.deliverable_id,
      'title', c.title, 'once_key', concat_ws(' ', c.id, to_char(c.due, 'YYYY-MM-DD')))) as notices
    from public.programs p join private.open_commitments c on c.program_id = p.id
    where c.due - (now() at time zone p.time_zone)::date between 0 and 3 and p.id = coalesce(only_program, p.id)
    group by p.id) due,
    jsonb_array_elements(private.notify(due.id, null, due.notices)) push;
$$;
