create function public.read_record_report(target uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((
    select json_build_object(
      'program', private.program_frame(r.program_id),
      'now', now(),
      -- A reopening keeps no answers, because they are those of the record before it.
      'answers', (
        select kept.answers from public.gate_records kept
        where kept.milestone_id = r.milestone_id and kept.at <= r.at and kept.action <> 'reopened' order by kept.at desc limit 1),
      'details', r.details,
      'records', private.record_summaries(r.milestone_id, r.at))
    from public.gate_records r where id = target));
end $$;
