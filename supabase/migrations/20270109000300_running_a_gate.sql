alter table public.milestones
  add column confirm_asked_at timestamptz,
  add column deleted_at timestamptz,
  add column seats_changed_at timestamptz not null default '-infinity';
alter table public.milestones add column is_open boolean generated always as (state <> 'Passed' and deleted_at is null) stored;

alter table public.assessments add column asked_again text check (asked_again in ('confirm', 'follow_up'));

-- No foreign key to the assertion: a follow-up outlives the point that it answers.
create table public.follow_ups (
  id uuid primary key,
  program_id uuid not null,
  milestone_id uuid not null,
  deliverable_id uuid not null unique,
  assertion_id uuid not null,
  membership_id uuid not null,
  condition jsonb,
  foreign key (program_id, milestone_id) references public.milestones (program_id, id) on delete cascade,
  foreign key (program_id, deliverable_id) references public.deliverables (program_id, id) on delete cascade,
  foreign key (program_id, membership_id) references public.memberships (program_id, id)
);
create index follow_ups_by_milestone on public.follow_ups (milestone_id);

create table public.trend_points (
  program_id uuid not null,
  milestone_id uuid not null,
  day date not null,
  readiness_pct integer,
  primary key (milestone_id, day),
  foreign key (program_id, milestone_id) references public.milestones (program_id, id) on delete cascade
);

insert into public.trend_points
select m.program_id, m.id, (now() at time zone p.time_zone)::date, m.readiness_pct
from public.milestones m join public.programs p on p.id = m.program_id
where m.is_open and m.readiness_pct is not null;

alter table public.follow_ups enable row level security;
alter table public.trend_points enable row level security;
