create function public.read_deliverable(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  item public.deliverables;
  activities constant public.activities[] := array(
    select a from public.activities a where deliverable_id = target order by start_date, end_date, name);
begin
  select * into item from public.deliverables where id = target;
  if not found then return private.envelope(null); end if;
  return private.envelope((
    private.review_of('deliverable', target, item.program_id, item.milestone_id,
      item.owner_id || array(select responsible_id from unnest(activities)))
    || jsonb_build_object(
      'deliverable', to_jsonb(item) - '{program_id, folded_title}'::text[],
      'activities', array(select to_jsonb(a) - 'program_id' from unnest(activities) a)))::json);
end $$;
