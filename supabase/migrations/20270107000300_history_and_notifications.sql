create sequence private.save_numbers;

-- No foreign key to the item: the log outlives it.
create table public.change_logs (
  id bigint generated always as identity primary key,
  program_id uuid not null references public.programs on delete cascade,
  save_no bigint not null,
  item_type text not null
    check (item_type in ('program', 'membership', 'milestone', 'assertion', 'deliverable', 'decision', 'activity')),
  item_id uuid not null,
  -- The item whose history shows the row: an activity's deliverable, otherwise the item itself.
  history_id uuid not null,
  user_id uuid not null,
  membership_id uuid not null,
  field text not null,
  old_value text,
  new_value text,
  -- Whose seat (a membership id) or which activity (its name) the row is about.
  subject text,
  -- Whether the save raised the item's version. Ratings and verdicts do not.
  is_edit boolean not null default true,
  at timestamptz not null default now()
);
create index change_logs_by_history on public.change_logs (history_id, save_no desc);
create index change_logs_by_program on public.change_logs (program_id);

create table public.notifications (
  id bigint generated always as identity primary key,
  program_id uuid not null references public.programs on delete cascade,
  user_id uuid not null references auth.users (id) on delete cascade,
  kind text not null check (kind in ('assignment', 'approval', 'due_soon', 'not_ready')),
  item_type text not null check (item_type in ('milestone', 'assertion', 'deliverable', 'decision')),
  item_id uuid not null,
  title text not null,
  -- Set where a notification may go out only once, however often its cause is looked at.
  once_key text,
  created_at timestamptz not null default now(),
  read_at timestamptz,
  unique (user_id, once_key)
);
create index notifications_by_user on public.notifications (user_id, id desc);
create index notifications_unread on public.notifications (user_id, program_id) where read_at is null;

create table public.command_receipts (
  user_id uuid not null,
  id uuid not null,
  program_id uuid not null references public.programs on delete cascade,
  result jsonb not null,
  rescored_milestone_id uuid,
  at timestamptz not null default now(),
  primary key (user_id, id)
);
