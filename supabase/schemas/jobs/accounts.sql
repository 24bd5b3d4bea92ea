-- What follows when Auth changes an account, whoever asked it to.

-- The account leaves every program, as member.remove would have it. Records and history stay as written.
create function private.close_account(account uuid) returns void
language plpgsql set search_path = '' as $$
declare
  member public.memberships;
begin
  for member in select * from public.memberships where user_id = account and email is not null order by program_id loop
    update public.programs set revision = revision + 1 where id = member.program_id;
    update public.memberships set status = 'removed', email = null, version = version + 1 where id = member.id;
    perform private.write_log(member.program_id, member.id, account,
      jsonb_build_array(jsonb_build_object(
        'item_type', 'membership', 'item_id', member.id, 'history_id', member.id, 'is_edit', true,
        'changes', jsonb_build_array(array['status', member.status, 'removed'])))
      || private.unlink(member.program_id, 'deliverable', 'owner_id', member.id)
      || private.unlink(member.program_id, 'activity', 'responsible_id', member.id));
  end loop;
  delete from public.profiles where user_id = account;
  delete from public.push_devices where user_id = account;
  delete from public.notifications where user_id = account;
  delete from public.notice_keys where user_id = account;
end $$;

create function private.readdress(account uuid, address text) returns void
language sql set search_path = '' as $$
  update public.profiles set email = address where user_id = account and email <> address;
  update public.memberships set email = address, version = version + 1 where user_id = account and email <> address;
$$;

create function private.follow_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Auth's soft deletion keeps the row.
  if tg_op = 'DELETE' or new.deleted_at is not null then
    perform private.close_account(old.id);
  else
    perform private.readdress(new.id, nullif(lower(btrim(new.email)), ''));
  end if;
  return null;
end $$;

create trigger account_deleted after delete on auth.users
for each row execute function private.follow_account();

create trigger account_changed after update on auth.users
for each row when ((old.email, old.deleted_at) is distinct from (new.email, new.deleted_at))
execute function private.follow_account();

-- Anyone can register someone else's address with a password. It must not survive the owner's first code.
create function private.clear_unproven_password() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := '';
  return new;
end $$;

-- Registering sends a mail. An account that the operator makes is confirmed without one, and keeps its password.
create trigger clear_unproven_password before update on auth.users
for each row when (old.email_confirmed_at is null and new.email_confirmed_at is not null
  and coalesce(old.confirmation_sent_at, old.recovery_sent_at) is not null)
execute function private.clear_unproven_password();
