-- Views, functions, policies and triggers come from the newest "routines" migration, which is made from ../schemas.
drop view private.linked_assertions, private.work_rows, private.open_commitments;
drop function public.load_situation, public.store_score;

-- An id is unique only within its table and program, because release 0.1.0 let callers choose ids.
alter table public.approvals
  drop constraint approvals_item_id_approver_id_key,
  add unique (item_id, approver_id, item_type);
alter table public.comments drop constraint comments_pkey, add primary key (id, program_id);
alter table public.notifications
  drop constraint notifications_user_id_once_key_key,
  add unique (user_id, once_key, program_id),
  drop constraint notifications_kind_check;

alter table public.memberships
  -- A deleted account takes its address along.
  alter column email drop not null,
  -- What others call the member. A trigger keeps it.
  add column name text not null default '';
update public.memberships set name = coalesce(display_name, email);
create index memberships_leads on public.memberships (program_id) where role = 'lead';

-- A receipt without a result voids its id.
alter table public.command_receipts
  alter column program_id drop not null,
  alter column result drop not null;

-- Each approval now has a version of its own, by which its item's verdicts are guarded.
alter table public.approvals add column version integer not null default 0;
alter table public.deliverables drop column revision;
alter table public.decisions drop column revision;

delete from public.push_devices where token in (
  select token from (
    select token, row_number() over (partition by user_id order by registered_at desc) as n from public.push_devices) d
  where n > 10);
