DROP FUNCTION fold_for_search;
