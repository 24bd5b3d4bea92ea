create function public.read_notifications(after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 30;
  newest constant bigint := coalesce(after::bigint, 9223372036854775807);
begin
  return private.envelope((
    select json_build_object(
      'rows', coalesce(json_agg(to_jsonb(r) - 'n' order by n) filter (where n <= size), '[]'),
      'people', '{}'::json,
      'next', min(id) filter (where n > size))
    from (
      select t.id::text, kind, item_type, item_id, title, created_at, read_at, row_number() over (order by t.id desc) as n,
        (select name from public.programs p where p.id = program_id) as program_name
      from public.notifications t where t.id <= newest order by t.id desc limit size + 1) r));
end $$;
