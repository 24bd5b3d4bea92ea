-- Several of a program's deliverables and decisions by id, each as its own read gives it, or null when it is gone.
create function public.read_details(target uuid, deliverable uuid[] default '{}', decision uuid[] default '{}') returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
begin
  if cardinality(deliverable || decision) > 25 then
    raise exception 'Ask for at most 25 items at a time' using errcode = 'invalid_parameter_value';
  end if;
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object(
    'program', frame,
    'deliverable', (
      select coalesce(json_object_agg(id,
        case when private.program_of('deliverable', id) = target then public.read_deliverable(id) -> 'data' end), '{}')
      from unnest(deliverable) id),
    'decision', (
      select coalesce(json_object_agg(id,
        case when private.program_of('decision', id) = target then public.read_decision(id) -> 'data' end), '{}')
      from unnest(decision) id)));
end $$;
