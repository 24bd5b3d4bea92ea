-- Helpers live in a schema that the API does not expose.
create schema private;
grant usage on schema private to authenticated, service_role;

create table public.profiles (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique default auth.uid() references auth.users (id) on delete cascade,
  display_name text not null check (char_length(display_name) <= 200 and display_name ~ '\S'),
  email text not null default '',
  push_enabled boolean not null default true,
  created_at timestamptz not null default now()
);

create table public.programs (
  id uuid primary key,
  name text not null check (char_length(name) between 3 and 80),
  description text not null default '' check (char_length(description) <= 4000),
  time_zone text not null check (timezone(time_zone, timestamptz '2000-01-01 00:00+00') is not null),
  archived boolean not null default false,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  version integer not null default 1,
  -- Raised by whatever takes a right or a row away, so commands decided before it are decided again.
  revision integer not null default 1
);

create table public.memberships (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null references public.programs on delete cascade,
  -- No foreign key: the row stays bound to its account, and in history, after the account is deleted.
  user_id uuid,
  email text not null check (email = lower(btrim(email)) and char_length(email) between 3 and 254),
  display_name text,
  role text not null check (role in ('lead', 'stakeholder')),
  status text not null check (status in ('invited', 'active', 'declined', 'removed')),
  invited_by uuid,
  invited_at timestamptz not null default now(),
  version integer not null default 1,
  unique (program_id, id),
  foreign key (program_id, invited_by) references public.memberships (program_id, id),
  check (status <> 'active' or user_id is not null)
);
create unique index memberships_one_invitation on public.memberships (email, program_id) where user_id is null;
create unique index memberships_one_active on public.memberships (user_id, program_id) where status = 'active';
create index memberships_by_user on public.memberships (user_id);

create function private.confirmed_email() returns text
language plpgsql stable security definer set search_path = '' as $$
begin
  return (select lower(btrim(email)) from auth.users where id = auth.uid() and email_confirmed_at is not null);
end $$;

create function private.stamp_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.email := coalesce((select lower(btrim(email)) from auth.users where id = new.user_id), '');
  update public.memberships set display_name = new.display_name
  where user_id = new.user_id and status = 'active' and display_name is distinct from new.display_name;
  return new;
end $$;

create trigger stamp_profile before insert or update on public.profiles
for each row execute function private.stamp_profile();

-- Anyone can register someone else's address with a password. It must not survive the owner's first code.
create function private.clear_unproven_password() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := '';
  return new;
end $$;

create trigger clear_unproven_password before update on auth.users
for each row when (old.email_confirmed_at is null and new.email_confirmed_at is not null)
execute function private.clear_unproven_password();

revoke all on function private.confirmed_email, private.stamp_profile, private.clear_unproven_password
from public, anon, authenticated;
