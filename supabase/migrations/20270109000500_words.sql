create extension if not exists unaccent with schema extensions;

-- The order of domain/words.ts: Step 2 comes before Step 10, and accents and case do not move a word.
create collation private.words (provider = icu, locale = 'en-u-kn-true');

-- With it, a plain "order by" on any of these is in that order.
alter table public.programs alter column name type text collate private.words;
alter table public.memberships alter column name type text collate private.words;
alter table public.milestones alter column name type text collate private.words;
alter table public.assertions alter column statement type text collate private.words;
alter table public.deliverables alter column title type text collate private.words;
alter table public.activities alter column name type text collate private.words;
alter table public.decisions alter column question type text collate private.words;

-- Text as it is compared and searched. Triggers keep these, because folding thousands of rows for each search is slow.
alter table public.memberships add column folded_name text;
alter table public.deliverables add column folded_title text not null default '';
alter table public.decisions add column folded_title text not null default '';

create index memberships_namesakes on public.memberships (program_id, folded_name);
create index deliverables_by_title on public.deliverables (program_id, title, id);
