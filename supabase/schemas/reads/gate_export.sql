-- Every save of a gate, whole and newest first, with what was set aside on its evidence.
create function private.whole_history(gate public.milestones) returns json
language plpgsql stable set search_path = '' as $$
declare
  set_aside constant bigint[] := array(
    select entry ->> 'id' from json_array_elements(private.set_aside(gate.program_id, 'milestone', gate.id)) entry);
begin
  return (
    select coalesce(json_agg(save), '[]') from (
      select save_no::text as id, membership_id, at, json_agg(change order by l.id) as changes, 0 as more
      from (
        select * from public.change_logs where milestone_id = gate.id and program_id = gate.program_id
        union all select * from public.change_logs where id = any (set_aside) and milestone_id is distinct from gate.id) l,
        lateral (select item_type, item_id, title, seat_id, field, old_value, new_value,
          detail - '{guidance, section}'::text[] as detail, null as names) change
      group by save_no, membership_id, at order by save_no desc) save);
end $$;

create function public.read_gate_export(target uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope((
    select json_build_object(
      'program', private.program_frame(m.program_id),
      'now', now(),
      'gate', private.whole_gate(m),
      'people', private.address_book(m.program_id),
      'history', private.whole_history(m))
    from public.milestones m where id = target));
end $$;
