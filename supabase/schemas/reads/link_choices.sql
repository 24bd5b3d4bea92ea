-- Candidates for an assertion's links.
create function public.read_link_choices(target uuid, kind text, search text default '') returns json
language plpgsql stable set search_path = '' as $$
declare
  frame constant json := private.program_frame(target);
  patterns constant text[] := private.search_patterns(search);
begin
  if frame is null then return private.envelope(null); end if;
  return private.envelope(json_build_object('program', frame, 'rows', array(
    select r from (
      (select id, title from public.deliverables
       where kind = 'deliverable' and program_id = target and lower(title) like all (patterns) order by target_date desc limit 30)
      union all
      (select id, question from public.decisions
       where kind = 'decision' and program_id = target and lower(question) like all (patterns) order by created_at desc limit 30)) r)));
end $$;
