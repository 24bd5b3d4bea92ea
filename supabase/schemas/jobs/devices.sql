-- A token belongs to one account, so registering it takes it over. An account keeps its ten newest.
create function public.register_device(token text, platform text, secret uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if private.confirmed_email() is null then raise insufficient_privilege; end if;
  delete from public.push_devices d where d.token = $1 or d.secret = $3;
  insert into public.push_devices (token, platform, secret, user_id) values ($1, $2, $3, auth.uid());
  delete from public.push_devices d where d.token in (
    select o.token from public.push_devices o where o.user_id = auth.uid() order by o.registered_at desc offset 10);
end $$;

-- Needs no session, so that a device that signed out offline can still call it.
create function public.revoke_device(secret uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.push_devices d where d.secret = $1;
$$;
