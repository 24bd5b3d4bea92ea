-- Twins of domain/words.ts and domain/input/characters.ts. tests/api/words.test.ts holds them equal.

-- Without Unicode's default ignorable code points and the blank Braille pattern.
create function private.visible(words text) returns text
language sql immutable
return regexp_replace(words,
  '[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164'
  '\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]', '', 'g');

create function private.is_blank(words text) returns boolean
language sql immutable return private.visible(words) collate private.words !~ '\S';

-- Text without its case, accents, typography and extra spaces.
create function private.folded(words text) returns text
language plpgsql stable strict set search_path = '' as $$
declare
  apart constant text := lower(normalize(private.visible(words), nfkd) collate private.words);
  -- Only Latin and Greek letters: in other scripts a mark makes another letter.
  bare constant text := normalize(regexp_replace(apart, '([a-zæøα-ω])[\u0300-\u036f]+', '\1', 'g'), nfc);
  plain constant text := replace(extensions.unaccent('extensions.unaccent', bare), 'ς', 'σ');
begin
  return btrim(regexp_replace(plain collate private.words, '\s+', ' ', 'g'));
end $$;

-- Each word of a search as a pattern that matches it literally in folded text.
create function private.search_patterns(search text) returns text[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    from string_to_table(private.folded(left(search, 200)), ' ') word);
end $$;
