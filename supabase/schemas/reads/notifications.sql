create function public.read_notifications(after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 30;
  newest constant bigint := coalesce(after::bigint, 9223372036854775807);
  page constant public.notifications[] := array(select n from public.notifications n where id <= newest order by id desc limit 31);
begin
  return private.envelope(json_build_object(
    'rows', array(
      select private.destination(n) || jsonb_build_object(
        'id', n.id::text, 'kind', n.kind, 'count', cardinality(n.item_ids), 'created_at', n.created_at, 'read_at', n.read_at,
        'program_name', (select name from public.programs p where p.id = n.program_id),
        'reason', case n.kind when 'set_aside' then (
          select l.new_value from public.change_logs l join public.memberships m on m.id = l.seat_id and m.user_id = n.user_id
          where l.program_id = n.program_id and l.field = 'set_aside' and l.at = n.created_at limit 1) end)
      from unnest(page[:size]) n),
    'people', '{}'::json,
    'next', (page[size + 1]).id::text));
end $$;
