-- What has been announced once. It is kept apart from notifications, which merge and go.
create table public.notice_keys (
  user_id uuid not null references auth.users (id) on delete cascade,
  program_id uuid not null references public.programs on delete cascade,
  once_key text not null,
  primary key (user_id, program_id, once_key)
);
alter table public.notice_keys enable row level security;
insert into public.notice_keys select user_id, program_id, once_key from public.notifications where once_key is not null;

-- A notification stands for everything unread of its kind on one gate or item. item_id and title are the latest's.
alter table public.notifications
  drop column once_key,
  add column milestone_id uuid,
  add column item_ids uuid[],
  add column pushed boolean not null default true;
alter table public.notifications add column group_id uuid generated always as (coalesce(milestone_id, item_id)) stored;

delete from public.notifications n where (item_type, item_id, program_id) not in (
  select 'milestone', id, program_id from public.milestones
  union all select 'assertion', id, program_id from public.assertions
  union all select 'deliverable', id, program_id from public.deliverables
  union all select 'decision', id, program_id from public.decisions);

update public.notifications n set item_ids = array[item_id], milestone_id = case item_type
  when 'milestone' then item_id when 'assertion' then (select milestone_id from public.assertions a where a.id = n.item_id) end;

with groups as (
  select max(id) as latest, array_agg(id) as ids, array_agg(item_id order by id) as item_ids
  from public.notifications where read_at is null group by user_id, program_id, kind, group_id
), merged as (
  update public.notifications n set item_ids = g.item_ids from groups g where n.id = g.latest)
delete from public.notifications where id in (select unnest(array_remove(ids, latest)) from groups);

alter table public.notifications alter column item_ids set not null;

drop index public.notifications_unread;
create unique index notifications_unread on public.notifications (user_id, program_id, kind, group_id) where read_at is null;
create index notifications_by_group on public.notifications (group_id);
create index notifications_to_push on public.notifications (program_id) where not pushed;
