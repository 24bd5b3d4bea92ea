create function private.my_page(list text, after text) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  mine constant uuid[] := array(
    select m.id from public.memberships m join public.programs p on p.id = m.program_id
    where m.user_id = (select auth.uid()) and m.status = 'active' and not p.archived);
  items private.item[];
begin
  case list
    when 'commitments' then
      items := array(select (kind, id)::private.item from private.open_commitments where person_id = any (mine));
    when 'assessments' then
      items := array(select ('assertion', assertion_id)::private.item from private.awaited_ratings where membership_id = any (mine));
    when 'raised' then
      items := array(
        select ('assertion', assertion_id)::private.item from public.assessments s
        where membership_id = any (mine) and value in ('NotReady', 'Concerns')
          and (select is_open from public.milestones m where m.id = s.milestone_id)
        except select ('assertion', assertion_id)::private.item from private.awaited_ratings
        where membership_id = any (mine) and value in ('NotReady', 'Concerns'));
    when 'approvals' then
      items := array(select (item_type, item_id)::private.item from private.awaited_verdicts where approver_id = any (mine));
    else raise exception 'There is no such list' using errcode = 'invalid_parameter_value';
  end case;
  return private.work_page(items, list, after, mine);
end $$;

create function public.read_my_list(list text, after text default null) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((private.my_page(list, after) || jsonb_build_object('list', list))::json);
end $$;
