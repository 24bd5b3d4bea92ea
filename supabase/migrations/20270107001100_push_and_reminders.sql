create table public.push_devices (
  token text primary key check (char_length(token) between 1 and 2000),
  platform text not null check (platform in ('ios', 'android')),
  user_id uuid not null references auth.users (id) on delete cascade,
  secret uuid not null unique,
  registered_at timestamptz not null default now()
);
create index push_devices_by_user on public.push_devices (user_id);

alter table public.push_devices enable row level security;
revoke all on public.push_devices from public, anon, authenticated;
grant select, delete on public.push_devices to service_role;

-- A token belongs to one account, so registering it takes it over.
create function public.register_device(token text, platform text, secret uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.push_devices d where d.token = $1 or d.secret = $3;
  insert into public.push_devices (token, platform, secret, user_id) values ($1, $2, $3, auth.uid());
$$;

-- Needs no session, so that a device that signed out offline can still call it.
create function public.revoke_device(secret uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.push_devices d where d.secret = $1;
$$;

create function public.read_notifications(after text default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  size constant integer := 30;
  newest constant bigint := coalesce(after::bigint, 9223372036854775807);
begin
  return private.envelope((
    select json_build_object(
      'rows', coalesce(json_agg(r order by n) filter (where n <= size), '[]'),
      'people', '{}'::json,
      'next', min(id) filter (where n > size))
    from (
      select t.id::text, kind, item_type, item_id, title, created_at, read_at, row_number() over (order by t.id desc) as n,
        (select name from public.programs p where p.id = program_id) as program_name
      from public.notifications t where t.id <= newest order by t.id desc limit size + 1) r));
end $$;

-- Covers everything due within three days, not only on the third, so a missed run is made up for by the next.
create function public.store_reminders(only_program uuid default null) returns jsonb
language sql set search_path = '' as $$
  select jsonb_build_object('pushes', coalesce(jsonb_agg(push), '[]'))
  from (
    select p.id, jsonb_agg(jsonb_build_object(
      'membership_id', c.person_id, 'kind', 'due_soon', 'item_type', 'deliverable', 'item_id', c.deliverable_id,
      'title', c.title, 'once_key', concat_ws(' ', c.id, to_char(c.due, 'YYYY-MM-DD')))) as notices
    from public.programs p join private.open_commitments c on c.program_id = p.id
    where c.due - (now() at time zone p.time_zone)::date between 0 and 3 and p.id = coalesce(only_program, p.id)
    group by p.id) due,
    jsonb_array_elements(private.notify(due.id, null, due.notices)) push;
$$;

revoke all on function public.register_device, public.revoke_device, public.read_notifications, public.store_reminders
from public, anon, authenticated;
grant execute on function public.register_device, public.read_notifications to authenticated;
grant execute on function public.revoke_device to anon, authenticated;
grant execute on function public.store_reminders, private.is_finished to service_role;
