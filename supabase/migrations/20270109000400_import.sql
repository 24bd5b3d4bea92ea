-- Where an item stands in the lead's own spreadsheet, so that a later import finds it again.
alter table public.assertions add column reference text not null default '' check (char_length(reference) <= 100);
alter table public.deliverables
  add column reference text not null default '' check (char_length(reference) <= 100),
  add column section text not null default '' check (char_length(section) <= 500);
