-- Stores notices for the active members who want them, never for the actor, and returns what to push.
create function private.notify(program uuid, actor uuid, notices jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  stored jsonb;
begin
  if notices = '[]' then return notices; end if;
  with inserted as (
    insert into public.notifications (program_id, user_id, kind, item_type, item_id, title, once_key)
    select program, m.user_id, n.kind, n.item_type, n.item_id, n.title, n.once_key
    from jsonb_to_recordset(notices) n (membership_id uuid, kind text, item_type text, item_id uuid, title text, once_key text)
    join public.memberships m on m.id = n.membership_id and m.status = 'active' and m.id is distinct from actor
    join public.profiles p on p.user_id = m.user_id and p.push_enabled
    join public.programs g on g.id = program and g.id = m.program_id and not g.archived
    on conflict do nothing
    returning user_id, kind, item_type, item_id, title)
  select coalesce(jsonb_agg(inserted), '[]') into stored from inserted;
  return stored;
end $$;
