DROP TABLE essay_versions, essay_sections, memory_clips, essays;
