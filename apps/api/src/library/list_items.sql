-- $1 user id; $2 types; $3 statuses; $4 search text; $5, $6 cursor; $7 limit.
--
-- Each branch has its own ORDER BY and LIMIT, so that it reads one page of its
-- (user_id, updated_at, id) index whatever the size of the library.
SELECT * FROM (
    (
        SELECT 'story' AS item_type, id, title, status, language,
               (SELECT name FROM children WHERE children.id = child_id) AS person_name,
               child_id, cover_thumbnail_key AS cover_key, pdf_key, updated_at
        FROM stories
        WHERE user_id = $1
          AND ($2 IS NULL OR 'story' = ANY ($2))
          AND ($3 IS NULL OR status = ANY ($3))
          AND ($4 = '' OR strpos(fold_for_search(title), fold_for_search($4)) > 0)
          AND ($5 IS NULL OR (updated_at, id) < ($5, $6))
        ORDER BY updated_at DESC, id DESC
        LIMIT $7
    ) UNION ALL (
        SELECT 'essay', id, title, status, language, storyteller_name, NULL, NULL, pdf_key, updated_at
        FROM essays
        WHERE user_id = $1
          AND ($2 IS NULL OR 'essay' = ANY ($2))
          AND ($3 IS NULL OR status = ANY ($3))
          AND ($4 = '' OR strpos(fold_for_search(title), fold_for_search($4)) > 0)
          AND ($5 IS NULL OR (updated_at, id) < ($5, $6))
        ORDER BY updated_at DESC, id DESC
        LIMIT $7
    ) UNION ALL (
        SELECT 'essay_collection', id, title, 'finished', language, storyteller_name, NULL, NULL, pdf_key, updated_at
        FROM essay_collections
        WHERE user_id = $1
          AND ($2 IS NULL OR 'essay_collection' = ANY ($2))
          AND ($3 IS NULL OR 'finished' = ANY ($3))
          AND ($4 = '' OR strpos(fold_for_search(title), fold_for_search($4)) > 0)
          AND ($5 IS NULL OR (updated_at, id) < ($5, $6))
        ORDER BY updated_at DESC, id DESC
        LIMIT $7
    )
) AS items
ORDER BY updated_at DESC, id DESC
LIMIT $7
