-- Says for good whether a command or comment of the caller's was saved. If it was not, its id is voided, so that a
-- copy that is still on its way does nothing.
create function public.settle_command(command uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := auth.uid();
begin
  if private.confirmed_email() is null then raise insufficient_privilege; end if;
  perform private.lock_command(caller, command);
  if exists (select from public.comments where id = command and user_id = caller) then
    return json_build_object('result', json_build_object('id', command, 'version', 1));
  end if;
  insert into public.command_receipts (user_id, id) values (caller, command) on conflict do nothing;
  return json_build_object('result', (select result from public.command_receipts where user_id = caller and id = command));
end $$;

create function private.refuse_voided_comment() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_command(new.user_id, new.id);
  if exists (select from public.command_receipts where user_id = new.user_id and id = new.id and result is null) then
    raise exception 'voided' using errcode = 'RM002';
  end if;
  return new;
end $$;

create trigger refuse_voided_comment before insert on public.comments
for each row when (current_user = 'authenticated') execute function private.refuse_voided_comment();
