create function public.read_my_work() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(json_build_object(
    'programs', (select coalesce(json_object_agg(id, json_build_object('name', name, 'time_zone', time_zone)), '{}') from public.programs),
    'commitments', private.my_page('commitments', null),
    'assessments', private.my_page('assessments', null),
    'raised', private.my_page('raised', null),
    'approvals', private.my_page('approvals', null)));
end $$;
