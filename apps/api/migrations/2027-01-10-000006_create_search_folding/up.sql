-- Makes a search ignore case, character width and spacing, which varies freely in Korean and in spaced kana.
CREATE FUNCTION fold_for_search(value text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(lower(normalize(value, NFKC)), ' ', '');
