-- What waits for someone. Each rule here has its twin in the domain, and tests/api/twins.test.ts holds them equal.

create function private.is_finished(status text, pct_complete integer) returns boolean
language sql immutable return status = 'Complete' or (status = 'Approved' and pct_complete = 100);

create view private.open_commitments with (security_invoker = true) as
select 'deliverable' as kind, id, id as deliverable_id, program_id, title, owner_id as person_id, target_date as due
from public.deliverables where not private.is_finished(status, pct_complete)
union all
select 'activity', id, deliverable_id, program_id, name, responsible_id, end_date
from public.activities where status <> 'Done';

-- Seats whose verdict can be given now. An Open decision takes none yet.
create view private.awaited_verdicts with (security_invoker = true) as
select program_id, item_type, item_id, approver_id from public.approvals
where verdict = 'Pending' and (decision_id is null or decision_id not in (select id from public.decisions where status = 'Open'));

-- Seats that are unanswered, or whose answer is to be confirmed.
create view private.awaited_ratings with (security_invoker = true) as
select s.program_id, s.milestone_id, s.assertion_id, s.membership_id, s.value
from public.assessments s join public.milestones m on m.id = s.milestone_id
where m.is_open and (s.value is null or s.asked_again is not null
  or s.basis_revision < (select a.basis_revision from public.assertions a where a.id = s.assertion_id));
