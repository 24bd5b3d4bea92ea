-- A page is { rows, total, people, next }, where next is what to pass as "after" for the following one.
create function private.comments_page(kind text, parent uuid, after text) returns json
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 20;
begin
  return (
    select json_build_object(
      'rows', coalesce(json_agg(to_jsonb(c) - '{position, n}'::text[] order by n) filter (where n <= size), '[]'),
      'total', (select count(*) from public.comments where parent_id = parent and parent_type = kind),
      'people', private.people(array_agg(membership_id)),
      'next', min(position::text) filter (where n > size))
    from (
      select id, membership_id, body, created_at, position, row_number() over (order by position desc) as n
      from public.comments
      where parent_id = parent and parent_type = kind and position <= (select coalesce(after::bigint, 9223372036854775807))
      order by position desc limit size + 1) c);
end $$;

create function public.read_comments(target uuid, kind text default 'deliverable', after text default null) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope(case when private.program_of(kind, target) is not null then private.comments_page(kind, target, after) end);
end $$;
