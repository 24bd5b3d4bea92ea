create function private.program_of(kind text, item uuid) returns uuid
language plpgsql stable set search_path = '' as $$
begin
  case kind
    when 'program' then return (select id from public.programs where id = item);
    when 'membership' then return (select program_id from public.memberships where id = item);
    when 'milestone' then return (select program_id from public.milestones where id = item);
    when 'assertion' then return (select program_id from public.assertions where id = item);
    when 'deliverable' then return (select program_id from public.deliverables where id = item);
    when 'decision' then return (select program_id from public.decisions where id = item);
    when 'activity' then return (select program_id from public.activities where id = item);
    else return null;
  end case;
end $$;
