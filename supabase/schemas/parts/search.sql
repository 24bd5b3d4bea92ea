-- Each word of a search as a lower-case pattern that matches it literally.
create function private.search_patterns(search text) returns text[]
language plpgsql immutable set search_path = '' as $$
begin
  return array(
    select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    from regexp_split_to_table(lower(left(search, 200)), '\s+') word where word <> '');
end $$;
