DROP TABLE essay_collection_chapters, essay_collections;
