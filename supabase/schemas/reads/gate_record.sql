-- A page holds about 200 answers, and never splits an assertion. `after` is the place of its first assertion.
create function public.read_gate_record(target uuid, after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  record public.gate_records;
begin
  select * into record from public.gate_records where id = target;
  if not found then return private.envelope(null); end if;
  return private.envelope((
    select json_build_object(
      'program', private.program_frame(record.program_id),
      'details', record.details,
      'unconfirmed', jsonb_array_length(jsonb_path_query_array(record.answers, '$[*].seats[*].unconfirmed')),
      'answers', coalesce(json_agg(assertion order by place) filter (where earlier < 200), '[]'),
      'next', (min(place) filter (where earlier >= 200))::text)
    from (
      select assertion, place, sum(size) over (order by place) - size as earlier
      from jsonb_array_elements(record.answers) with ordinality a (assertion, place),
        lateral (select 1 + jsonb_array_length(assertion -> 'seats') as size) sized
      where place >= coalesce(after::integer, 1)) sized));
end $$;
