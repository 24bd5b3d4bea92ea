do $$
declare
  shared_tables constant text[] := array[
    'memberships', 'milestones', 'gate_records', 'trend_points', 'assertions', 'assessments', 'assertion_links', 'basis_changes',
    'deliverables', 'activities', 'decisions', 'approvals', 'follow_ups', 'comments', 'change_logs'];
  name text;
begin
  foreach name in array shared_tables || array['profiles', 'programs', 'notifications', 'notice_keys', 'command_receipts'] loop
    execute format('alter table public.%I enable row level security', name);
    execute format('revoke all on public.%I from public, anon, authenticated', name);
    execute format('grant select, insert, update, delete on public.%I to service_role', name);
  end loop;

  -- The array is built once per statement. A membership check per row is ten times slower.
  foreach name in array shared_tables loop
    execute format('grant select on public.%I to authenticated', name);
    execute format(
      'create policy members_read on public.%I for select to authenticated
       using (program_id = any (array(select private.my_program_ids())))', name);
  end loop;
end $$;

grant select on public.programs to authenticated;
create policy members_read on public.programs for select to authenticated
using (id = any (array(select private.my_program_ids())));

grant select, insert (display_name, push_enabled), update (display_name, push_enabled) on public.profiles to authenticated;
drop policy if exists own_profile on public.profiles;
create policy own_profile on public.profiles for all to authenticated
using (user_id = (select auth.uid())) with check (user_id = (select auth.uid()));

grant insert (id, program_id, assertion_id, deliverable_id, decision_id, membership_id, body) on public.comments to authenticated;
drop policy if exists members_comment on public.comments;
create policy members_comment on public.comments for insert to authenticated
with check (exists (
  select from public.memberships m join public.programs p on p.id = m.program_id
  where m.id = comments.membership_id and m.program_id = comments.program_id
    and m.user_id = (select auth.uid()) and m.status = 'active' and not p.archived
));

grant select, update (read_at) on public.notifications to authenticated;
create policy own_notifications on public.notifications for all to authenticated
using (user_id = (select auth.uid()) and program_id = any (array(select private.my_program_ids())));
