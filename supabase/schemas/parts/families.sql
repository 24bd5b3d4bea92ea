-- What the Assertion screen shows besides assertions and their seats.

-- Only those that some rating has not seen.
create function private.unseen_basis_changes(assertions uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select c from (
      select assertion_id, revision, cause, title, old_value, new_value from public.basis_changes c
      where assertion_id = any (assertions) and revision > (
        select min(s.basis_revision) from public.assessments s where s.assertion_id = c.assertion_id and s.value is not null)
      order by revision, assertion_id) c));
end $$;

create function private.linked_deliverables(assertions uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select private.deliverable_summary(d) from public.deliverables d
    where id = any (array(select deliverable_id from public.assertion_links where assertion_id = any (assertions)))
    order by target_date, title));
end $$;

create function private.linked_decisions(assertions uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return to_json(array(
    select d from (
      select id, question, chosen_option, status, version, private.votes('decision', id) as votes from public.decisions
      where id = any (array(select decision_id from public.assertion_links where assertion_id = any (assertions)))
      order by created_at) d));
end $$;
