-- A notification goes when its item does, and an unread one when what it says no longer holds. That an answer was set
-- aside always stays.

-- Takes items out of the notifications that stand for them. One that stood for nothing else goes.
create function private.retract(notification_ids bigint[], items uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  if notification_ids = '{}' then return; end if;
  delete from public.notifications where id = any (notification_ids) and item_ids <@ items;
  update public.notifications n set (item_ids, item_id) = (
    select array_agg(item order by place), (array_agg(item order by place desc))[1]
    from unnest(n.item_ids) with ordinality i (item, place) where item <> all (items))
  where id = any (notification_ids) and item_ids && items;
end $$;

create function private.item_gone() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from public.notifications where group_id = old.id and program_id = old.program_id and kind <> 'set_aside';
  return null;
end $$;

create trigger item_gone after delete on public.milestones for each row execute function private.item_gone();
create trigger item_gone after delete on public.assertions for each row execute function private.item_gone();
create trigger item_gone after delete on public.deliverables for each row execute function private.item_gone();
create trigger item_gone after delete on public.decisions for each row execute function private.item_gone();

-- One notification can stand for a whole gate, so it is rewritten once for all the rows that go together.
create function private.assertions_gone() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.retract(array(
    select n.id from public.notifications n
    where n.group_id = gone.milestone_id and n.program_id = gone.program_id and n.kind <> 'set_aside'), array_agg(id))
  from gone group by program_id, milestone_id;
  return null;
end $$;

create trigger assertions_gone after delete on public.assertions
referencing old table as gone for each statement execute function private.assertions_gone();

create function private.unread_of(member uuid, gate_or_item uuid, kinds text[]) returns bigint[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select n.id from public.memberships m join public.notifications n using (user_id, program_id)
    where m.id = member and n.kind = any (kinds) and n.group_id = gate_or_item and n.read_at is null);
end $$;

-- A seat that is answered or taken away asks nothing more of its holder.
create function private.settle_seats(member uuid, gate uuid, assertion_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
declare
  requests bigint[];
begin
  perform private.retract(private.unread_of(member, gate, '{assignment, rate_again}'), assertion_ids);
  requests := private.unread_of(member, gate, '{reminder, confirm}');
  if requests <> '{}' then
    delete from public.notifications where id = any (requests)
      and not exists (select from private.awaited_ratings where membership_id = member and milestone_id = gate);
  end if;
end $$;

create function private.seat_settled() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_table_name = 'approvals' then
    perform private.retract(private.unread_of(old.approver_id, old.item_id, '{approval, complete}'), array[old.item_id]);
  elsif tg_level = 'ROW' then
    perform private.settle_seats(old.membership_id, old.milestone_id, array[old.assertion_id]);
  else
    perform private.settle_seats(membership_id, milestone_id, array_agg(assertion_id)) from gone group by membership_id, milestone_id;
  end if;
  return null;
end $$;

create trigger seat_settled after delete on public.assessments
referencing old table as gone for each statement execute function private.seat_settled();
create trigger seat_answered after update on public.assessments
for each row when (new.version > old.version) execute function private.seat_settled();
create trigger seat_settled after delete on public.approvals for each row execute function private.seat_settled();
create trigger seat_answered after update on public.approvals
for each row when (new.version > old.version) execute function private.seat_settled();

create function private.gate_moved_on() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from public.notifications
  where group_id = new.id and program_id = new.program_id and read_at is null and case kind
    when 'set_aside' then false
    when 'gate_passed' then new.state <> 'Passed'
    when 'not_ready' then new.state <> 'NotReady' or not new.is_open
    else not new.is_open end;
  return null;
end $$;

create trigger gate_moved_on after update on public.milestones
for each row when ((old.state, old.is_open) is distinct from (new.state, new.is_open)) execute function private.gate_moved_on();
