-- A program's deliverables or decisions to pick from, by title.
create function public.read_link_choices(target uuid, kind text, search text default '', after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  size constant integer := 50;
  patterns constant text[] := private.search_patterns(search);
  from_title constant text := coalesce(private.sort_key(after) ->> 0, '');
  from_id constant uuid := coalesce(private.sort_key(after) ->> 1, '00000000-0000-0000-0000-000000000000');
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope((
    select json_build_object(
      'program', frame,
      'rows', coalesce(json_agg(json_build_object('id', id, 'title', title) order by n) filter (where n <= size), '[]'),
      'next', min(jsonb_build_array(title, id)::text) filter (where n > size))
    from (
      select id, title, row_number() over (order by title, id) as n from (
        select 'deliverable' as type, id, program_id, title, folded_title from public.deliverables
        union all select 'decision', id, program_id, question, folded_title from public.decisions) item
      where type = kind and program_id = target and folded_title like all (patterns) and (title, id) >= (from_title, from_id)
      order by title, id limit size + 1) r));
end $$;
