-- Wraps a screen's data in what the app's frame shows everywhere, so that the frame needs no request of its own.
create function private.envelope(data json) returns json
language plpgsql stable set search_path = '' as $$
declare
  caller constant uuid := auth.uid();
  program_ids uuid[];
  mine uuid[];
begin
  select coalesce(array_agg(m.program_id), '{}'), array_agg(m.id) filter (where not p.archived) into program_ids, mine
  from public.memberships m join public.programs p on p.id = m.program_id
  where m.user_id = caller and m.status = 'active';

  return json_build_object(
    'data', data,
    'program_ids', program_ids,
    'stale_milestone_ids', array(
      -- A score that is only moments behind is still being worked out.
      select id from public.milestones where scored_revision < seats_revision and seats_changed_at < now() - interval '15 seconds'),
    'account', json_build_object(
      'profile', (select json_build_object('display_name', display_name, 'email', email, 'push_enabled', push_enabled)
                  from public.profiles where user_id = caller),
      -- All of them, whatever was asked for, so that a reply does not tell which program an id belongs to.
      'invitations', private.shown_invitations(),
      'unread', (select count(*) from public.notifications where user_id = caller and read_at is null),
      'work_count', (
        select coalesce(sum(
          (select count(*) from private.open_commitments where person_id = me)
          + (select count(*) from private.awaited_ratings where membership_id = me)
          + (select count(*) from private.awaited_verdicts where approver_id = me)), 0)
        from unnest(mine) me)));
end $$;

-- The program that a screen belongs to, with the caller's place in it.
create function private.program_frame(program uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'id', p.id, 'name', p.name, 'time_zone', p.time_zone, 'archived', p.archived,
      'me', json_build_object('id', m.id, 'role', m.role, 'name', m.name))
    from public.programs p
    join public.memberships m on m.program_id = p.id and m.user_id = (select auth.uid()) and m.status = 'active'
    where p.id = program);
end $$;

create function private.today(program uuid) returns date
language plpgsql stable set search_path = '' as $$
begin
  return (select (now() at time zone time_zone)::date from public.programs where id = program);
end $$;

create function private.people(ids uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_object_agg(id, json_build_object('name', name, 'status', status)), '{}')
    from public.memberships where id in (select unnest(ids)));
end $$;
