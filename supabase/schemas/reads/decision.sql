create function public.read_decision(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  item public.decisions;
begin
  select * into item from public.decisions where id = target;
  if not found then return private.envelope(null); end if;
  return private.envelope((
    private.review_of('decision', target, item.program_id, item.milestone_id, '{}')
    || jsonb_build_object('decision', to_jsonb(item) - '{program_id, created_at, folded_title}'::text[]))::json);
end $$;
