-- Accounts that were deleted or changed their address while no trigger was there to follow them.
do $$
begin
  perform private.close_account(user_id) from (
    select user_id from public.memberships where user_id is not null and email is not null
    union select user_id from public.profiles
    except select id from auth.users where deleted_at is null) gone;
  perform private.readdress(id, lower(btrim(email))) from auth.users where email <> '';
end $$;
