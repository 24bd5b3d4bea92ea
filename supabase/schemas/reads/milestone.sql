create function public.read_milestone(target uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  milestone public.milestones;
  seats json;
  raters uuid[];
begin
  select * into milestone from public.milestones where id = target;
  if not found then return private.envelope(null); end if;

  select coalesce(json_agg(private.seat_row(s) order by membership_id), '[]'), array_agg(membership_id) into seats, raters
  from public.assessments s where milestone_id = target;

  return private.envelope(json_build_object(
    'program', private.program_frame(milestone.program_id),
    'milestone', private.milestone_row(milestone),
    'assertions', private.assertion_rows(array(select id from public.assertions where milestone_id = target)),
    'seats', seats,
    'people', private.people(raters || private.follow_up_people(target)),
    'set_aside', private.set_aside(milestone.program_id, 'milestone', target),
    'follow_ups', private.follow_ups(target),
    'records', private.record_summaries(target, 'infinity'),
    'trend', private.trend(target),
    'history', private.history_page(milestone.program_id, 'milestone', target, null, 4)));
end $$;
