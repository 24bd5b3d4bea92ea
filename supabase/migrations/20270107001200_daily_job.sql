-- Calls the remind function once a day. It does nothing until the two Vault secrets exist (docs/deployment.md).
do $migration$
begin
  if (select count(*) from pg_available_extensions where name in ('pg_cron', 'pg_net', 'supabase_vault')) < 3 then
    return;
  end if;

  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;

  perform cron.schedule('readymile-reminders', '0 6 * * *', $job$
    select net.http_post(
      url := address.decrypted_secret || '/functions/v1/remind',
      headers := jsonb_build_object('Content-Type', 'application/json', 'X-Reminder-Secret', secret.decrypted_secret),
      timeout_milliseconds := 60000)
    from vault.decrypted_secrets address, vault.decrypted_secrets secret
    where address.name = 'project_url' and secret.name = 'reminder_secret'
  $job$);
end $migration$;
