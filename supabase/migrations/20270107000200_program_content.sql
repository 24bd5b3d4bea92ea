-- Every reference includes program_id, so no row can point into another program.

create table public.milestones (
  id uuid primary key,
  program_id uuid not null references public.programs on delete cascade,
  name text not null check (char_length(name) between 1 and 200),
  gate_date date not null,
  sort_order integer not null default 0,
  state text not null default 'Open' check (state in ('Open', 'Ready', 'NotReady', 'Passed')),
  readiness_pct integer check (readiness_pct between 0 and 100),
  breakdown jsonb not null default '{"Ready": 0, "Concerns": 0, "NotReady": 0, "Unrated": 0}',
  version integer not null default 1,
  -- The stored score is stale while scored_revision is behind seats_revision.
  seats_revision integer not null default 0,
  scored_revision integer not null default 0,
  seats_changed_by uuid,
  created_at timestamptz not null default now(),
  unique (program_id, id)
);
create index milestones_stale on public.milestones (program_id) where scored_revision < seats_revision;

create table public.gate_records (
  id uuid primary key,
  program_id uuid not null,
  milestone_id uuid not null,
  action text not null check (action in ('passed', 'reopened')),
  membership_id uuid not null,
  reason text not null check (char_length(reason) <= 4000),
  state text not null check (state in ('Open', 'Ready', 'NotReady')),
  readiness_pct integer,
  breakdown jsonb not null,
  answers jsonb not null,
  at timestamptz not null default clock_timestamp(),
  foreign key (program_id, milestone_id) references public.milestones (program_id, id) on delete cascade,
  foreign key (program_id, membership_id) references public.memberships (program_id, id)
);
create index gate_records_by_milestone on public.gate_records (milestone_id, at);

create table public.assertions (
  id uuid primary key,
  program_id uuid not null,
  milestone_id uuid not null,
  parent_assertion_id uuid,
  statement text not null check (char_length(statement) between 1 and 500),
  guidance text not null default '' check (char_length(guidance) <= 4000),
  position bigint generated always as identity,
  statement_version integer not null default 1,
  version integer not null default 1,
  -- With the last foreign key, these two keep sub-assertions one level deep and in their parent's milestone.
  is_top boolean generated always as (parent_assertion_id is null) stored,
  parent_is_top boolean generated always as (true) stored,
  unique (id, program_id),
  unique (milestone_id, id, is_top) include (program_id),
  foreign key (program_id, milestone_id) references public.milestones (program_id, id) on delete cascade,
  foreign key (milestone_id, parent_assertion_id, parent_is_top)
    references public.assertions (milestone_id, id, is_top) on delete cascade
);
create index assertions_by_parent on public.assertions (parent_assertion_id);

-- One row per seat: an assertion's assignees are its rows here, and value is null until they answer.
create table public.assessments (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null,
  milestone_id uuid not null,
  assertion_id uuid not null,
  membership_id uuid not null,
  user_id uuid,
  value text check (value in ('Ready', 'Concerns', 'NotReady')),
  comment text check (char_length(comment) between 1 and 2000),
  seen jsonb,
  updated_at timestamptz,
  version integer not null default 0,
  unique (assertion_id, membership_id) include (program_id),
  check (value not in ('Concerns', 'NotReady') or comment is not null),
  foreign key (program_id, milestone_id) references public.milestones (program_id, id) on delete cascade,
  foreign key (program_id, assertion_id) references public.assertions (program_id, id) on delete cascade,
  foreign key (program_id, membership_id) references public.memberships (program_id, id)
);
create index assessments_by_milestone on public.assessments (milestone_id);
create index assessments_by_member on public.assessments (membership_id, value);

create table public.deliverables (
  id uuid primary key,
  program_id uuid not null references public.programs on delete cascade,
  milestone_id uuid,
  title text not null check (char_length(title) between 1 and 200),
  description text not null default '' check (char_length(description) <= 4000),
  owner_id uuid,
  approval_guidance text not null default '' check (char_length(approval_guidance) <= 4000),
  baseline_date date not null,
  target_date date not null,
  planned_effort_h numeric(6, 1) not null default 0 check (planned_effort_h between 0 and 10000),
  actual_effort_h numeric(6, 1) not null default 0 check (actual_effort_h between 0 and 10000),
  result text not null default '' check (char_length(result) <= 4000),
  working_status text not null default 'NotStarted'
    check (working_status in ('NotStarted', 'InProgress', 'AtRisk', 'Complete')),
  status text not null default 'NotStarted' check (status in (working_status, 'Approved', 'Rejected')),
  pct_complete integer not null default 0 check (pct_complete between 0 and 100),
  -- How often, and when last, it slipped or became AtRisk or Rejected. Ratings record the count that they saw.
  setbacks integer not null default 0,
  setback_at timestamptz,
  version integer not null default 1,
  -- Raised by verdicts too, which leave version alone.
  revision integer not null default 1,
  unique (program_id, id),
  check (working_status <> 'Complete' or pct_complete = 100),
  foreign key (program_id, milestone_id) references public.milestones (program_id, id),
  foreign key (program_id, owner_id) references public.memberships (program_id, id)
);
create index deliverables_by_target on public.deliverables (program_id, target_date, id) include (status);
create index deliverables_by_status on public.deliverables (program_id, status);
create index deliverables_by_owner on public.deliverables (owner_id, program_id);
create index deliverables_by_milestone on public.deliverables (milestone_id);

create table public.activities (
  id uuid primary key,
  program_id uuid not null,
  deliverable_id uuid not null,
  name text not null check (char_length(name) between 1 and 200),
  responsible_id uuid,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  status text not null default 'NotStarted' check (status in ('NotStarted', 'InProgress', 'Done')),
  version integer not null default 1,
  foreign key (program_id, deliverable_id) references public.deliverables (program_id, id) on delete cascade,
  foreign key (program_id, responsible_id) references public.memberships (program_id, id)
);
create index activities_by_deliverable on public.activities (deliverable_id);
create index activities_by_responsible on public.activities (responsible_id, program_id);
create index activities_unfinished on public.activities (program_id, end_date) where status <> 'Done';

create table public.decisions (
  id uuid primary key,
  program_id uuid not null references public.programs on delete cascade,
  milestone_id uuid,
  question text not null check (char_length(question) between 1 and 500),
  options text[] not null default '{}' check (cardinality(options) <= 20),
  chosen_option text check (chosen_option is null or chosen_option = any (options)),
  rationale text not null default '' check (char_length(rationale) <= 4000),
  decision_date date,
  approval_guidance text not null default '' check (char_length(approval_guidance) <= 4000),
  status text not null default 'Open' check (status in ('Open', 'Proposed', 'Approved', 'Rejected')),
  created_at timestamptz not null default now(),
  version integer not null default 1,
  revision integer not null default 1,
  unique (program_id, id),
  check ((status = 'Open') = (chosen_option is null)),
  foreign key (program_id, milestone_id) references public.milestones (program_id, id)
);
create index decisions_by_milestone on public.decisions (milestone_id);
create index decisions_open on public.decisions (program_id, id) where status = 'Open';

create table public.assertion_links (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null,
  assertion_id uuid not null,
  deliverable_id uuid,
  decision_id uuid,
  check (num_nonnulls(deliverable_id, decision_id) = 1),
  unique (deliverable_id, assertion_id),
  unique (decision_id, assertion_id),
  foreign key (program_id, assertion_id) references public.assertions (program_id, id) on delete cascade,
  foreign key (program_id, deliverable_id) references public.deliverables (program_id, id) on delete cascade,
  foreign key (program_id, decision_id) references public.decisions (program_id, id) on delete cascade
);
create index assertion_links_by_assertion on public.assertion_links (assertion_id);

-- One row per seat: an item's approvers are its rows here.
create table public.approvals (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null,
  deliverable_id uuid,
  decision_id uuid,
  item_type text generated always as (case when deliverable_id is null then 'decision' else 'deliverable' end) stored,
  item_id uuid generated always as (coalesce(deliverable_id, decision_id)) stored,
  approver_id uuid not null,
  verdict text not null default 'Pending' check (verdict in ('Pending', 'Approved', 'Rejected')),
  comment text check (char_length(comment) between 1 and 2000),
  decided_at timestamptz,
  -- The approver's latest verdict and the item's fields at that moment. A reset leaves it.
  seen jsonb,
  reset_at timestamptz,
  reset_cause text check (reset_cause in ('edit', 'rejecter_dropped')),
  check (num_nonnulls(deliverable_id, decision_id) = 1),
  check (verdict <> 'Rejected' or comment is not null),
  unique (item_id, approver_id),
  foreign key (program_id, deliverable_id) references public.deliverables (program_id, id) on delete cascade,
  foreign key (program_id, decision_id) references public.decisions (program_id, id) on delete cascade,
  foreign key (program_id, approver_id) references public.memberships (program_id, id)
);
create index approvals_by_deliverable on public.approvals (deliverable_id);
create index approvals_by_decision on public.approvals (decision_id);
create index approvals_by_approver on public.approvals (approver_id, verdict);
create index approvals_pending on public.approvals (program_id, item_id) where verdict = 'Pending';

create table public.comments (
  id uuid primary key,
  program_id uuid not null,
  assertion_id uuid,
  deliverable_id uuid,
  decision_id uuid,
  parent_type text generated always as (
    case when assertion_id is not null then 'assertion' when deliverable_id is not null then 'deliverable' else 'decision' end
  ) stored,
  parent_id uuid generated always as (coalesce(assertion_id, deliverable_id, decision_id)) stored,
  user_id uuid not null default auth.uid(),
  membership_id uuid not null,
  body text not null check (char_length(body) <= 2000 and body ~ '\S'),
  position bigint generated always as identity,
  created_at timestamptz not null default now(),
  check (num_nonnulls(assertion_id, deliverable_id, decision_id) = 1),
  foreign key (program_id, assertion_id) references public.assertions (program_id, id) on delete cascade,
  foreign key (program_id, deliverable_id) references public.deliverables (program_id, id) on delete cascade,
  foreign key (program_id, decision_id) references public.decisions (program_id, id) on delete cascade,
  foreign key (program_id, membership_id) references public.memberships (program_id, id)
);
create index comments_by_parent on public.comments (parent_id, position desc);
create index comments_by_assertion on public.comments (assertion_id) where assertion_id is not null;
create index comments_by_deliverable on public.comments (deliverable_id) where deliverable_id is not null;
create index comments_by_decision on public.comments (decision_id) where decision_id is not null;
