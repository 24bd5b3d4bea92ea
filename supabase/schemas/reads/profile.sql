-- The envelope already holds the profile.
create function public.read_profile() returns json
language plpgsql stable set search_path = '' as $$
begin
  return private.envelope('{}');
end $$;
