ALTER TABLE mood_entries DROP CONSTRAINT mood_entries_story_id_fkey;
DROP TABLE reference_images, translated_passages, story_translations, story_changes,
    story_illustrations, story_pages, stories;
DROP DOMAIN story_failure_reason;
