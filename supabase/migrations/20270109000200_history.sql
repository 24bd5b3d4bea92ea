-- The change log learns the gate and the seat of each row, and what its item was called.
alter table public.change_logs rename column subject to title;
alter table public.change_logs
  add column milestone_id uuid,
  add column seat_id uuid,
  add column detail jsonb;

create index change_logs_by_item on public.change_logs (item_id, field, save_no);

-- A field's value as the log had it after a save.
create function private.logged(entry public.change_logs, wanted text) returns text
language sql stable as $$
  select new_value from public.change_logs
  where (item_id, field, item_type, program_id) = (entry.item_id, wanted, entry.item_type, entry.program_id)
    and save_no <= entry.save_no
  order by save_no desc limit 1
$$;

update public.change_logs set seat_id = title::uuid, title = null where item_type <> 'activity' and title is not null;

update public.change_logs l
set title = private.logged(l, case item_type
      when 'assertion' then 'statement' when 'deliverable' then 'title' when 'decision' then 'question' else 'name' end),
    -- An assertion had the id of the command that made it, whose receipt names the gate even after a deletion.
    milestone_id = case item_type
      when 'milestone' then item_id
      when 'assertion' then (select a.milestone_id from public.assertions a where a.id = l.item_id and a.program_id = l.program_id) end,
    history_id = coalesce(
      (select a.parent_assertion_id from public.assertions a
       where l.item_type = 'assertion' and a.id = l.item_id and a.program_id = l.program_id), history_id)
where item_type in ('milestone', 'assertion') or (item_type in ('deliverable', 'decision') and seat_id is not null);

update public.change_logs l set milestone_id = r.rescored_milestone_id
from public.command_receipts r
where l.item_type = 'assertion' and l.milestone_id is null and r.id = l.item_id and r.program_id = l.program_id;

alter table public.command_receipts drop column rescored_milestone_id;

-- A rating logged only what it changed. Each now has its value, and its comment where it had one.
insert into public.change_logs
  (program_id, save_no, item_type, item_id, history_id, milestone_id, seat_id, title, user_id, membership_id, is_edit, at,
   field, old_value, new_value)
select l.program_id, l.save_no, l.item_type, l.item_id, l.history_id, l.milestone_id, l.seat_id, l.title, l.user_id,
  l.membership_id, l.is_edit, l.at, kept.field, kept.new_value, kept.new_value
from public.change_logs l, lateral (
  select k.field, k.new_value, k.save_no from public.change_logs k
  where (k.item_id, k.item_type, k.seat_id) = (l.item_id, l.item_type, l.seat_id) and k.save_no <= l.save_no
    and k.field = case l.field when 'value' then 'comment' else 'value' end
  order by k.save_no desc limit 1) kept
where l.item_type = 'assertion' and l.field in ('value', 'comment') and kept.save_no < l.save_no and kept.new_value is not null
  -- A seat that was given again starts without its earlier comment.
  and not exists (
    select from public.change_logs f
    where (f.item_id, f.field, f.seat_id) = (l.item_id, 'value', l.seat_id) and f.old_value is null
      and f.save_no > kept.save_no and f.save_no <= l.save_no);

update public.change_logs l
set detail = jsonb_build_object('guidance', coalesce(private.logged(l, 'guidance'), ''), 'section', (
  select p.new_value from public.change_logs p
  where (p.item_id, p.field, p.program_id) = (l.history_id, 'statement', l.program_id) and p.item_id <> l.item_id
    and p.save_no <= l.save_no
  order by p.save_no desc limit 1))
where item_type = 'assertion' and field = 'value';

-- Objections, concerns and rejections that someone else removed were set aside, though no reason was asked for.
with removals as (
  select l.*, lag(l.save_no) over (partition by a.item_type, a.item_id, a.seat_id order by l.save_no) as since, a.seat_id as holder
  from (select distinct program_id, item_type, item_id, seat_id from public.change_logs where field in ('value', 'verdict')) a
  join public.change_logs l using (program_id, item_type, item_id)
  where l.field = 'deleted'
    or (l.field = 'approver' and l.old_value = a.seat_id::text)
    or (l.field = 'assignee_ids' and strpos(l.old_value, a.seat_id::text) > 0 and strpos(l.new_value, a.seat_id::text) = 0))
insert into public.change_logs
  (program_id, save_no, item_type, item_id, history_id, milestone_id, seat_id, title, user_id, membership_id, is_edit, at,
   field, old_value, new_value, detail)
select r.program_id, r.save_no, r.item_type, r.item_id, r.history_id,
  coalesce(r.milestone_id, (select private.logged(l, 'milestone_id') from public.change_logs l where l.id = r.id)::uuid),
  r.holder, answer.title, r.user_id, r.membership_id, r.is_edit, r.at, 'set_aside', answer.new_value, '',
  jsonb_build_object('given_at', answer.at, 'comment', (
    select c.new_value from public.change_logs c
    where c.item_id = r.item_id and c.field in ('comment', 'verdict_comment') and c.save_no = answer.save_no))
from removals r, lateral (
  select * from public.change_logs a
  where (a.item_id, a.item_type, a.seat_id) = (r.item_id, r.item_type, r.holder) and a.field in ('value', 'verdict')
    and a.new_value <> 'Pending' and a.save_no < r.save_no and a.save_no > coalesce(r.since, 0)
  order by a.save_no desc limit 1) answer
where answer.new_value in ('NotReady', 'Concerns', 'Rejected') and r.membership_id <> r.holder;

-- An approver's last verdict keeps its comment through a reset.
alter table public.approvals rename column seen to last_verdict;
update public.approvals a
set last_verdict = last_verdict || jsonb_build_object('comment', coalesce(a.comment, (
  select c.new_value from public.change_logs c
  where (c.item_id, c.field, c.seat_id) = (a.item_id, 'verdict_comment', a.approver_id) and c.save_no = (
    select max(v.save_no) from public.change_logs v
    where (v.item_id, v.field, v.item_type, v.seat_id) = (a.item_id, 'verdict', a.item_type, a.approver_id) and v.new_value <> 'Pending'))))
where last_verdict is not null;

alter table public.decisions add column dated_by_approval boolean not null default false;
update public.decisions d set dated_by_approval = true
where decision_date is not null and exists (
  select from public.change_logs s
  where (s.item_id, s.field, s.new_value) = (d.id, 'status', 'Approved') and s.save_no = (
    select max(l.save_no) from public.change_logs l where (l.item_id, l.field, l.program_id) = (d.id, 'decision_date', d.program_id)));

-- A record holds all that it shows, so that nothing done later changes it.
alter table public.gate_records
  drop constraint gate_records_action_check,
  add check (action in ('passed', 'reopened', 'deleted', 'no_go', 'rehearsal')),
  add column by text,
  add column details jsonb;

with numbered_logs as (
  select l, item_id, row_number() over (partition by item_id order by save_no) as n
  from public.change_logs l
  where item_type = 'milestone' and field = 'state' and (program_id, item_id) in (select program_id, id from public.milestones)
), numbered_records as (
  select *, row_number() over (partition by milestone_id order by at) as n from public.gate_records
), paired as (
  select r.*, s.l from numbered_records r left join numbered_logs s on (s.item_id, s.n) = (r.milestone_id, r.n)
), logged as (
  insert into public.change_logs
    (program_id, save_no, item_type, item_id, history_id, milestone_id, title, user_id, membership_id, at, field, new_value, detail)
  select program_id, (l).save_no, 'milestone', milestone_id, milestone_id, milestone_id, (l).title, (l).user_id, membership_id, (l).at,
    'record', action, jsonb_build_object('record_id', id, 'comment', reason, 'readiness_pct', readiness_pct)
  from paired where (l).id is not null)
update public.gate_records r
set by = (select name from public.memberships m where m.id = r.membership_id),
    details = jsonb_build_object(
      'program_name', p.name, 'time_zone', p.time_zone,
      'name', coalesce(private.logged(paired.l, 'name'), m.name),
      'gate_date', coalesce(private.logged(paired.l, 'gate_date')::date, m.gate_date),
      'confirm_asked_at', null, 'trend', '[]'::jsonb, 'set_aside', '[]'::jsonb, 'follow_ups', '[]'::jsonb, 'evidence', null)
from paired, public.milestones m, public.programs p
where paired.id = r.id and m.id = r.milestone_id and p.id = r.program_id;

-- Where a statement was reworded between a rating and its record, the record learns the words that were rated.
update public.gate_records r set answers = (
  select jsonb_agg(assertion || jsonb_build_object('seats', array(
    select seat || coalesce((
      select case when l.title <> assertion ->> 'statement' then jsonb_build_object('rated_on', l.detail || jsonb_build_object('statement', l.title)) end
      from public.change_logs l
      where (l.item_id, l.field, l.seat_id) = ((assertion ->> 'id')::uuid, 'value', (seat ->> 'membership_id')::uuid)
        and l.at <= r.at and seat ->> 'value' is not null
      order by l.save_no desc limit 1), '{}')
    from jsonb_array_elements(assertion -> 'seats') seat)) order by place)
  from jsonb_array_elements(r.answers) with ordinality a (assertion, place))
where answers <> '[]';

alter table public.gate_records alter column by set not null, alter column details set not null;

-- A rating's basis is its wording and its evidence. One count covers both, and each step of it is a row here.
create table public.basis_changes (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null,
  assertion_id uuid not null,
  revision integer not null,
  cause text not null,
  title text,
  old_value text,
  new_value text,
  -- Only for the rows made below: by it, a rating that 0.1.0 queued is placed among them.
  counted jsonb,
  at timestamptz not null default now(),
  unique (assertion_id, revision),
  foreign key (program_id, assertion_id) references public.assertions (program_id, id) on delete cascade
);

-- Rewordings come first, so that a statement's version is also its revision.
insert into public.basis_changes (program_id, assertion_id, revision, cause, title, old_value, new_value, counted, at)
select a.program_id, a.id, 1 + row_number() over (partition by a.id order by c.cause <> 'statement', c.at), c.*
from public.assertions a, lateral (
  select case when l.item_id = a.id then l.field else 'section' end as cause, null as title, l.old_value, l.new_value,
    case when (l.item_id, l.field) <> (a.id, 'statement') then '{}'::jsonb end as counted, l.at
  from public.change_logs l
  where (l.item_id, l.field) in ((a.id, 'statement'), (a.id, 'guidance'), (a.parent_assertion_id, 'statement'))
    and l.program_id = a.program_id and l.old_value is not null
  union all
  select 'setback', d.title, null, null, jsonb_build_object(d.id, d.setbacks), d.setback_at
  from public.deliverables d
  where d.setbacks > 0
    and d.id in (select deliverable_id from public.assertion_links where assertion_id in (a.id, a.parent_assertion_id))) c;

alter table public.assertions rename column statement_version to basis_revision;
update public.assertions a set basis_revision = c.revision
from (select assertion_id, max(revision) as revision from public.basis_changes group by assertion_id) c where c.assertion_id = a.id;

alter table public.assessments add column basis_revision integer not null default 0;
update public.assessments s
set basis_revision = coalesce((
  select min(c.revision) - 1
  from public.basis_changes c left join lateral jsonb_each(c.counted) n on true
  where c.assertion_id = s.assertion_id and (
    c.at > s.updated_at
    or (c.cause = 'statement' and to_jsonb(c.revision) > s.seen -> 'statement')
    or n.value > s.seen -> 'evidence' -> n.key)),
  (select a.basis_revision from public.assertions a where a.id = s.assertion_id))
where value is not null;

alter table public.assessments drop column seen;
alter table public.deliverables drop column setbacks, drop column setback_at;

drop function private.logged;
drop index public.change_logs_by_item, public.change_logs_by_history;
create index change_logs_by_history on public.change_logs (history_id, save_no desc, id);
create index change_logs_by_gate on public.change_logs (milestone_id, save_no desc, id) where milestone_id is not null;
create index change_logs_set_aside on public.change_logs (program_id) where field = 'set_aside';
create index change_logs_reminded on public.change_logs (milestone_id) where field = 'reminded';

alter table public.basis_changes enable row level security;
