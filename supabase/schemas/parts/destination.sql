-- What a notification opens, and is called: its item, or its gate when it stands for several items or its item is
-- gone. With neither, it opens nothing.
create function private.destination(n public.notifications) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  is_one constant boolean := n.item_id = all (n.item_ids);
begin
  if is_one and private.program_of(n.item_type, n.item_id) = n.program_id then
    return jsonb_build_object('item_type', n.item_type, 'item_id', n.item_id, 'title', case n.item_type
      when 'assertion' then (select statement from public.assertions where id = n.item_id) else n.title end);
  end if;
  return coalesce(
    (select jsonb_build_object('item_type', 'milestone', 'item_id', id, 'title', case when is_one then n.title else name end)
     from public.milestones where id = n.milestone_id),
    jsonb_build_object('item_type', null, 'item_id', null, 'title', n.title));
end $$;
